import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {CurrentPasswordField} from '../../components/form/PasswordFields';
import {SubmitControls} from '../../components/form/SubmitControls';
import {List, ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {usePremium} from '../../hooks/usePremium';
import type {RootScreenProps} from '../../navigation/types';
import {useDeleteAccountForm} from './useDeleteAccountForm';

export function DeleteAccountScreen({navigation}: RootScreenProps<'DeleteAccount'>) {
  const {t} = useTranslation();
  const {isPremium} = usePremium();
  const form = useDeleteAccountForm();
  return (
    <Screen title={t('deleteAccount.title')}>
      <Card title={t('deleteAccount.heading')}>
        <List>
          <ListRow
            icon="eye-off-outline"
            title={t('deleteAccount.hiddenTitle')}
            subtitle={t('deleteAccount.hiddenMessage')}
          />
          <ListRow
            icon="delete-clock-outline"
            title={t('deleteAccount.erasedTitle')}
            subtitle={t('deleteAccount.erasedMessage')}
          />
        </List>
        <Notice
          icon="tray-arrow-up"
          message={t('deleteAccount.exportMessage')}
          action={{
            label: t('account.links.ExportData.title'),
            onPress: () => navigation.navigate('ExportData'),
          }}
        />
        {isPremium && (
          <Notice icon="crown-outline" tone="warning" message={t('deleteAccount.subscription')} />
        )}
      </Card>
      <Card>
        <CurrentPasswordField {...form.bindTextField('currentPassword')} />
        <SubmitControls form={form} label={t('deleteAccount.submit')} variant="danger" />
      </Card>
    </Screen>
  );
}
