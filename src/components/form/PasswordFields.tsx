import {useTranslation} from 'react-i18next';

import {TextField, type TextFieldProps} from './TextField';

type PasswordFieldProps = Pick<TextFieldProps, 'value' | 'error' | 'onChangeText'>;

export function CurrentPasswordField(props: PasswordFieldProps) {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('password.current')}
      isPassword
      autoComplete="current-password"
      {...props}
    />
  );
}

export function NewPasswordField(props: PasswordFieldProps) {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('password.new')}
      hint={t('welcome.passwordHint')}
      isPassword
      autoComplete="new-password"
      {...props}
    />
  );
}
