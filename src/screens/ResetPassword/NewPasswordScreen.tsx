import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {Card} from '../../components/Card';
import {CodeField, codeSchema, ResendCodeButton} from '../../components/form/CodeControls';
import {NewPasswordField} from '../../components/form/PasswordFields';
import {SubmitControls} from '../../components/form/SubmitControls';
import {IllustratedHeading} from '../../components/IllustratedHeading';
import {Screen} from '../../components/Screen';
import {useRuntime} from '../../core/contexts';
import {showSuccessMessage} from '../../core/toast';
import {useForm} from '../../hooks/useForm';
import type {RootScreenProps} from '../../navigation/types';
import {requestClaimCode} from '../../services/api/account.api';
import {newPasswordSchema} from '../../utils/validation';

const codeAndPasswordSchema = object({code: codeSchema, newPassword: newPasswordSchema});

/** Sets a password with a mailed code: of the address's account, or of a new one that claims it. */
export function NewPasswordScreen({
  route,
}: RootScreenProps<'NewPassword'> | RootScreenProps<'ClaimEmail'>) {
  const {t} = useTranslation();
  const {auth, publicApi} = useRuntime();
  const {email} = route.params;
  const isClaim = route.name === 'ClaimEmail';
  const textKey = isClaim ? 'claimEmail' : 'resetPassword';
  const form = useForm({
    initialValues: {code: '', newPassword: ''},
    validationSchema: codeAndPasswordSchema,
    onSubmit: async values => {
      if (isClaim) {
        await auth.claimEmail({...values, email});
      } else {
        await auth.resetPassword({...values, email});
        showSuccessMessage(t('password.changed'));
      }
    },
  });
  return (
    <Screen title={t(`${textKey}.title`)}>
      <Card>
        <IllustratedHeading
          illustration="mail"
          title={t('resetPassword.codeHeading')}
          message={t(`${textKey}.codeMessage`, {email})}
        />
        <CodeField {...form.bindTextField('code')} />
        <NewPasswordField {...form.bindTextField('newPassword')} />
        <SubmitControls form={form} label={t(`${textKey}.submit`)} />
        <ResendCodeButton
          requestCode={() =>
            isClaim ? requestClaimCode(publicApi, email) : auth.requestResetCode(email)
          }
        />
      </Card>
    </Screen>
  );
}
