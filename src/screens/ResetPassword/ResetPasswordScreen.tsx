import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {SubmitControls} from '../../components/form/SubmitControls';
import {EMAIL_INPUT_PROPS, TextField} from '../../components/form/TextField';
import {IllustratedHeading} from '../../components/IllustratedHeading';
import {Screen} from '../../components/Screen';
import {useRuntime} from '../../core/contexts';
import {useForm} from '../../hooks/useForm';
import type {RootScreenProps} from '../../navigation/types';
import {emailSchema} from '../../utils/validation';

const resetCodeRequestSchema = object({email: emailSchema});

export function ResetPasswordScreen({navigation, route}: RootScreenProps<'ResetPassword'>) {
  const {t} = useTranslation();
  const {auth} = useRuntime();
  const form = useForm({
    initialValues: {email: route.params.email},
    validationSchema: resetCodeRequestSchema,
    onSubmit: async ({email}) => {
      await auth.requestResetCode(email);
      navigation.navigate('NewPassword', {email: email.trim()});
    },
  });

  function enterExistingCode(): void {
    const email = form.values.email.trim();
    if (emailSchema.isValidSync(email)) {
      navigation.navigate('NewPassword', {email});
    } else {
      // An invalid form sends nothing, and shows the field's error.
      form.submitForm();
    }
  }

  return (
    <Screen title={t('resetPassword.title')}>
      <Card>
        <IllustratedHeading
          illustration="password"
          title={t('resetPassword.emailHeading')}
          message={t('resetPassword.emailMessage')}
        />
        <TextField
          {...form.bindTextField('email')}
          {...EMAIL_INPUT_PROPS}
          label={t('welcome.email')}
        />
        <SubmitControls form={form} label={t('resetPassword.sendCode')} />
        <Button
          label={t('resetPassword.haveCode')}
          variant="text"
          isCompact
          onPress={enterExistingCode}
        />
      </Card>
    </Screen>
  );
}
