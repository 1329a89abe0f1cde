import moment from 'moment';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {List, ListRow} from '../../components/ListRow';
import {EmailReminder} from '../../components/profile/EmailReminder';
import {Screen} from '../../components/Screen';
import {useAthlete} from '../../hooks/useAthlete';
import {usePremium} from '../../hooks/usePremium';
import {useRefreshAll} from '../../hooks/useRefreshAll';
import {useSignOut} from '../../hooks/useSignOut';
import type {RootScreenProps} from '../../navigation/types';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {ProfileCard} from './ProfileCard';

const DATA_LINKS = [
  {screen: 'Connections', icon: 'watch-variant'},
  {screen: 'Nutrition', icon: 'food-apple-outline'},
  {screen: 'ImportFiles', icon: 'tray-arrow-down'},
  {screen: 'ExportData', icon: 'tray-arrow-up'},
] as const;

export function AccountScreen({navigation}: RootScreenProps<'Account'>) {
  const {t} = useTranslation();
  const {id: userId, premiumUntil} = useAthlete();
  const {isPremium} = usePremium();
  const refreshAll = useRefreshAll();
  const signOut = useSignOut();
  const premiumStatus = isPremium
    ? t('account.premiumUntil', {date: moment(premiumUntil).format(DATE_FORMATS.fullDate)})
    : t('account.premiumHint');
  return (
    <Screen title={t('common.account')} onRefresh={refreshAll}>
      <ProfileCard />
      <EmailReminder />
      <Card>
        <List>
          <ListRow
            icon="account-circle-outline"
            title={t('personProfile.own')}
            subtitle={t('account.profileHint')}
            onPress={() => navigation.navigate('PersonProfile', {personId: userId})}
          />
          <ListRow
            icon="crown-outline"
            title={t('account.premium')}
            subtitle={premiumStatus}
            onPress={() => navigation.navigate('Premium')}
          />
          <ListRow
            icon="cog-outline"
            title={t('settings.title')}
            subtitle={t('account.settingsHint')}
            onPress={() => navigation.navigate('Settings')}
          />
        </List>
      </Card>
      <Card title={t('account.dataTitle')}>
        <List>
          {DATA_LINKS.map(({screen, icon}) => (
            <ListRow
              key={screen}
              icon={icon}
              title={t(`account.links.${screen}.title`)}
              subtitle={t(`account.links.${screen}.hint`)}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </List>
      </Card>
      <Card>
        <List>
          <ListRow
            icon="lifebuoy"
            title={t('help.title')}
            onPress={() => navigation.navigate('Help')}
          />
          <ListRow icon="logout" title={t('signOut.action')} trailing={null} onPress={signOut} />
        </List>
      </Card>
    </Screen>
  );
}
