import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';

import {FormError} from '../../components/form/FormError';
import {EMAIL_INPUT_PROPS, TextField} from '../../components/form/TextField';
import type {Form} from '../../hooks/useForm';
import type {Credentials} from '../../services/api/auth.api';

export function CredentialFields({
  form,
  isNewAccount,
}: {
  form: Form<Credentials>;
  isNewAccount?: boolean;
}) {
  const {t} = useTranslation();
  const passwordRef = useRef<TextInput>(null);
  return (
    <>
      <TextField
        {...form.bindTextField('email')}
        {...EMAIL_INPUT_PROPS}
        label={t('welcome.email')}
        isLabelHidden={!isNewAccount}
        enterKeyHint="next"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        {...form.bindTextField('password')}
        ref={passwordRef}
        label={t('welcome.password')}
        isLabelHidden={!isNewAccount}
        hint={isNewAccount ? t('welcome.passwordHint') : undefined}
        isPassword
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        enterKeyHint="done"
        onSubmitEditing={() => !form.isSubmitting && form.submitForm()}
      />
      <FormError message={form.formError} />
    </>
  );
}
