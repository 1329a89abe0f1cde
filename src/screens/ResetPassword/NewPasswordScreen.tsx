import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {NewPasswordField} from '../../components/form/PasswordFields';
import {SubmitControls} from '../../components/form/SubmitControls';
import {TextField} from '../../components/form/TextField';
import {IllustratedHeading} from '../../components/IllustratedHeading';
import {Screen} from '../../components/Screen';
import {useRuntime} from '../../core/contexts';
import {i18n} from '../../core/i18n';
import {showErrorToast, showSuccessMessage} from '../../core/toast';
import {useForm} from '../../hooks/useForm';
import type {RootScreenProps} from '../../navigation/types';
import {requestResetCode} from '../../services/api/account.api';
import {newPasswordSchema} from '../../utils/validation';

const passwordResetSchema = object({
  code: string()
    .required(() => i18n.t('resetPassword.codeFormat'))
    .matches(/^\s*(\d\s*){6}$/, () => i18n.t('resetPassword.codeFormat')),
  newPassword: newPasswordSchema,
});

function ResendCodeButton({email}: {email: string}) {
  const {t} = useTranslation();
  const {publicApi} = useRuntime();
  const [isSending, setIsSending] = useState(false);

  function resendCode(): void {
    setIsSending(true);
    requestResetCode(publicApi, {email})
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

export function NewPasswordScreen({route}: RootScreenProps<'NewPassword'>) {
  const {t} = useTranslation();
  const {auth} = useRuntime();
  const {email} = route.params;
  const form = useForm({
    initialValues: {code: '', newPassword: ''},
    validationSchema: passwordResetSchema,
    onSubmit: async values => {
      await auth.resetPassword({...values, email});
      showSuccessMessage(t('password.changed'));
    },
  });
  return (
    <Screen title={t('resetPassword.title')}>
      <Card>
        <IllustratedHeading
          icon="email-outline"
          title={t('resetPassword.codeHeading')}
          message={t('resetPassword.codeMessage', {email})}
        />
        <TextField
          {...form.bindTextField('code')}
          label={t('resetPassword.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <NewPasswordField {...form.bindTextField('newPassword')} />
        <SubmitControls form={form} label={t('resetPassword.submit')} />
        <ResendCodeButton email={email} />
      </Card>
    </Screen>
  );
}
