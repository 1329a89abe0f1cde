import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CurrentPasswordField} from '../../components/form/PasswordFields';
import {SubmitControls} from '../../components/form/SubmitControls';
import {EMAIL_INPUT_PROPS, TextField} from '../../components/form/TextField';
import {IllustratedHeading} from '../../components/IllustratedHeading';
import {Screen} from '../../components/Screen';
import {getErrorBody} from '../../core/apiError';
import {useServices} from '../../core/contexts';
import {useAthlete} from '../../hooks/useAthlete';
import {useForm} from '../../hooks/useForm';
import type {RootScreenProps} from '../../navigation/types';
import {requestEmailChange} from '../../services/api/account.api';
import {emailSchema, passwordSchema} from '../../utils/validation';

const changeEmailSchema = object({email: emailSchema, currentPassword: passwordSchema});

export function ChangeEmailScreen({navigation}: RootScreenProps<'ChangeEmail'>) {
  const {t} = useTranslation();
  const {api} = useServices();
  const {email: currentEmail, emailStatus} = useAthlete();
  const form = useForm({
    initialValues: {email: '', currentPassword: ''},
    validationSchema: changeEmailSchema,
    onSubmit: async (values): Promise<void> => {
      try {
        await requestEmailChange(api, values);
        navigation.replace('ConfirmEmail', {email: values.email.trim()});
      } catch (error) {
        // The general text for this code suggests signing in.
        if (getErrorBody(error)?.fieldErrors[0]?.code !== 'email_taken') {
          throw error;
        }
        form.setFieldError('email', t('email.taken'));
      }
    },
  });
  const email = form.values.email.trim();
  return (
    <Screen title={t('email.changeTitle')}>
      <Card>
        <IllustratedHeading
          illustration="mail"
          title={t('email.changeHeading')}
          message={
            emailStatus === 'claimed'
              ? t('email.addMessage')
              : t('email.changeMessage', {email: currentEmail})
          }
        />
        <TextField {...form.bindTextField('email')} {...EMAIL_INPUT_PROPS} label={t('email.new')} />
        <CurrentPasswordField {...form.bindTextField('currentPassword')} />
        <SubmitControls form={form} label={t('resetPassword.sendCode')} />
        <Button
          label={t('resetPassword.haveCode')}
          variant="text"
          isCompact
          onPress={() =>
            emailSchema.isValidSync(email)
              ? navigation.replace('ConfirmEmail', {email})
              : form.submitForm()
          }
        />
      </Card>
    </Screen>
  );
}
