import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {List, ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import type {RootScreenProps} from '../../navigation/types';
import {TrainingSettingsCard} from './TrainingSettingsCard';

export function SettingsScreen({navigation}: RootScreenProps<'Settings'>) {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <TrainingSettingsCard />
      <Card title={t('settings.privacyTitle')}>
        <List>
          <ListRow
            icon="shield-home-outline"
            title={t('settings.privacyZones')}
            subtitle={t('settings.privacyZonesHint')}
            onPress={() => navigation.navigate('PrivacyZones')}
          />
          <ListRow
            icon="account-cancel-outline"
            title={t('settings.blockedPeople')}
            onPress={() => navigation.navigate('BlockedPeople')}
          />
          <ListRow
            icon="cellphone-cog"
            title={t('permissions.title')}
            onPress={() => navigation.navigate('Permissions')}
          />
        </List>
      </Card>
      <Card title={t('common.account')}>
        <List>
          <ListRow
            icon="email-outline"
            title={t('email.changeTitle')}
            onPress={() => navigation.navigate('ChangeEmail')}
          />
          <ListRow
            icon="lock-outline"
            title={t('changePassword.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            icon="lifebuoy"
            title={t('help.title')}
            onPress={() => navigation.navigate('Help')}
          />
          <ListRow
            icon="delete-outline"
            title={t('deleteAccount.title')}
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </List>
      </Card>
    </Screen>
  );
}
