import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IllustratedHeading} from '../../components/IllustratedHeading';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {getErrorBody} from '../../core/apiError';
import {useRuntime} from '../../core/contexts';
import {showErrorToast} from '../../core/toast';
import {useForm} from '../../hooks/useForm';
import type {RootScreenProps} from '../../navigation/types';
import {requestClaimCode} from '../../services/api/account.api';
import {emailSchema, newPasswordSchema} from '../../utils/validation';
import {CredentialFields} from './CredentialFields';
import {LegalConsent} from './LegalConsent';

const createAccountSchema = object({email: emailSchema, password: newPasswordSchema});

export function CreateAccountScreen({route, navigation}: RootScreenProps<'CreateAccount'>) {
  const {t} = useTranslation();
  const {auth, publicApi} = useRuntime();
  const [claimableEmail, setClaimableEmail] = useState<string | null>(null);
  const form = useForm({
    initialValues: {email: route.params.email, password: ''},
    validationSchema: createAccountSchema,
    onSubmit: credentials =>
      auth.createAccount(credentials).catch(error => {
        setClaimableEmail(
          getErrorBody(error)?.code === 'email_claimable' ? credentials.email : null,
        );
        throw error;
      }),
  });

  function startClaim(): void {
    const email = form.values.email.trim();
    navigation.navigate('ClaimEmail', {email});
    requestClaimCode(publicApi, email).catch(showErrorToast);
  }

  return (
    <Screen title={t('welcome.createAccount')}>
      <Card>
        <IllustratedHeading
          illustration="workouts"
          title={t('createAccount.title')}
          message={t('createAccount.message')}
        />
        <CredentialFields form={form} isNewAccount />
        {claimableEmail === form.values.email && (
          <Notice
            icon="email-alert-outline"
            message={t('claimEmail.offer')}
            action={{label: t('claimEmail.action'), onPress: startClaim}}
          />
        )}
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
