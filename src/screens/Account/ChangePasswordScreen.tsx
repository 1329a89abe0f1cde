import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {Card} from '../../components/Card';
import {CurrentPasswordField, NewPasswordField} from '../../components/form/PasswordFields';
import {SubmitControls} from '../../components/form/SubmitControls';
import {IllustratedHeading} from '../../components/IllustratedHeading';
import {Screen} from '../../components/Screen';
import {useRuntime, useServices} from '../../core/contexts';
import {showSuccessMessage} from '../../core/toast';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import type {RootScreenProps} from '../../navigation/types';
import {newPasswordSchema, passwordSchema} from '../../utils/validation';

const changePasswordSchema = object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen({navigation}: RootScreenProps<'ChangePassword'>) {
  const {t} = useTranslation();
  const {auth} = useRuntime();
  const {api} = useServices();
  const form = useForm({
    initialValues: {currentPassword: '', newPassword: ''},
    validationSchema: changePasswordSchema,
    onSubmit: async passwords => {
      await auth.changePassword(api, passwords);
      showSuccessMessage(t('password.changed'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
  useDiscardGuard(form.dirty && !form.isSubmitting);
  return (
    <Screen title={t('changePassword.title')}>
      <Card>
        <IllustratedHeading
          illustration="password"
          title={t('changePassword.heading')}
          message={t('changePassword.message')}
        />
        <CurrentPasswordField {...form.bindTextField('currentPassword')} />
        <NewPasswordField {...form.bindTextField('newPassword')} />
        <SubmitControls form={form} label={t('changePassword.submit')} />
      </Card>
    </Screen>
  );
}
