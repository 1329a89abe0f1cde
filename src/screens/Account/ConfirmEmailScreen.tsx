import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CodeField, codeSchema, ResendCodeButton} from '../../components/form/CodeControls';
import {SubmitControls} from '../../components/form/SubmitControls';
import {IllustratedHeading} from '../../components/IllustratedHeading';
import {Screen} from '../../components/Screen';
import {useServices} from '../../core/contexts';
import {showSuccessMessage} from '../../core/toast';
import {useForm} from '../../hooks/useForm';
import type {RootScreenProps} from '../../navigation/types';
import {useConfirmEmail} from '../../queries/users';
import {requestConfirmationCode} from '../../services/api/account.api';

const confirmationSchema = object({code: codeSchema});

export function ConfirmEmailScreen({route, navigation}: RootScreenProps<'ConfirmEmail'>) {
  const {t} = useTranslation();
  const {api} = useServices();
  const confirmEmail = useConfirmEmail();
  const {email} = route.params;
  const form = useForm({
    initialValues: {code: ''},
    validationSchema: confirmationSchema,
    onSubmit: async ({code}) => {
      await confirmEmail({email, code});
      showSuccessMessage(t('email.confirmed'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
  return (
    <Screen title={t('email.confirmTitle')}>
      <Card>
        <IllustratedHeading
          illustration="mail"
          title={t('resetPassword.codeHeading')}
          message={t('email.confirmMessage', {email})}
        />
        <CodeField {...form.bindTextField('code')} />
        <SubmitControls form={form} label={t('email.confirm')} />
        <ResendCodeButton requestCode={() => requestConfirmationCode(api, email)} />
        <Button
          label={t('email.correct')}
          variant="text"
          isCompact
          onPress={() => navigation.replace('ChangeEmail')}
        />
      </Card>
    </Screen>
  );
}
