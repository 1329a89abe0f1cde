import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IllustratedHeading} from '../../components/IllustratedHeading';
import {Screen} from '../../components/Screen';
import {useRuntime} from '../../core/contexts';
import {useForm} from '../../hooks/useForm';
import type {RootScreenProps} from '../../navigation/types';
import {emailSchema, newPasswordSchema} from '../../utils/validation';
import {CredentialFields} from './CredentialFields';
import {LegalConsent} from './LegalConsent';

const createAccountSchema = object({email: emailSchema, password: newPasswordSchema});

export function CreateAccountScreen({route}: RootScreenProps<'CreateAccount'>) {
  const {t} = useTranslation();
  const {auth} = useRuntime();
  const form = useForm({
    initialValues: {email: route.params.email, password: ''},
    validationSchema: createAccountSchema,
    onSubmit: credentials => auth.createAccount(credentials),
  });
  return (
    <Screen title={t('welcome.createAccount')}>
      <Card>
        <IllustratedHeading
          icon="run-fast"
          title={t('createAccount.title')}
          message={t('createAccount.message')}
        />
        <CredentialFields form={form} isNewAccount />
        <Button
          label={t('createAccount.submit')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
        <LegalConsent />
      </Card>
    </Screen>
  );
}
