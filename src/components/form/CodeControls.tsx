import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {string} from 'yup';

import {i18n} from '../../core/i18n';
import {showErrorToast, showSuccessMessage} from '../../core/toast';
import {Button} from '../Button';
import {TextField, type TextFieldProps} from './TextField';

/** A code has 6 digits, or 12 once many have been requested for one address. */
export const codeSchema = string()
  .required(() => i18n.t('resetPassword.codeFormat'))
  .matches(/^\s*((\d\s*){6}){1,2}$/, () => i18n.t('resetPassword.codeFormat'));

export function CodeField(props: Pick<TextFieldProps, 'value' | 'error' | 'onChangeText'>) {
  const {t} = useTranslation();
  return (
    <TextField
      {...props}
      label={t('resetPassword.code')}
      inputMode="numeric"
      autoComplete="one-time-code"
    />
  );
}

export function ResendCodeButton({requestCode}: {requestCode(): Promise<void>}) {
  const {t} = useTranslation();
  const [isSending, setIsSending] = useState(false);

  function resendCode(): void {
    setIsSending(true);
    requestCode()
      .then(() => showSuccessMessage(t('resetPassword.codeResent')), showErrorToast)
      .finally(() => setIsSending(false));
  }

  return (
    <Button
      label={t('resetPassword.resendCode')}
      variant="text"
      isCompact
      isLoading={isSending}
      onPress={resendCode}
    />
  );
}
