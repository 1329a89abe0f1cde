import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {List, ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ShoesCard} from '../../components/shoes/ShoesCard';
import {ListSkeleton} from '../../components/Skeleton';
import {useServices} from '../../core/contexts';
import {useRefreshAll} from '../../hooks/useRefreshAll';
import type {RootScreenProps} from '../../navigation/types';
import {usePermission} from '../../queries/permissions';
import {useShoesQuery} from '../../queries/shoes';
import {HealthRow, HealthStoreRow, WatchAccountRow} from './HealthRows';
import {SensorRow} from './SensorRow';
import {WatchRow} from './WatchRow';

function PhoneSensorsNotice() {
  const {t} = useTranslation();
  const {status, requestPermission} = usePermission('motion');
  const isDenied = status === 'denied' || status === 'blocked';
  if (status === 'unavailable') {
    return null;
  }
  return (
    <Notice
      icon="cellphone"
      tone="neutral"
      message={t(isDenied ? 'connections.phoneSensorsDenied' : 'connections.phoneSensors')}
      action={
        isDenied ? {label: t('connections.allowMotion'), onPress: requestPermission} : undefined
      }
    />
  );
}

export function ConnectionsScreen({navigation}: RootScreenProps<'Connections'>) {
  const {t} = useTranslation();
  const {connections} = useServices();
  const shoesQuery = useShoesQuery();
  const refreshAll = useRefreshAll();
  return (
    <Screen
      title={t('connections.title')}
      onRefresh={() => connections.syncAllConnections().then(refreshAll)}>
      <Card title={t('connections.appsTitle')}>
        <List>
          <HealthStoreRow />
          <WatchRow />
          <WatchAccountRow />
          <HealthRow id="nutrition" />
          <ListRow
            icon="file-import-outline"
            title={t('connections.files.title')}
            subtitle={t('connections.files.hint')}
            onPress={() => navigation.navigate('ImportFiles')}
          />
        </List>
      </Card>
      <Card title={t('connections.sensorsTitle')}>
        <List>
          <SensorRow id="hrSensor" />
          <SensorRow id="shoeSensor" />
        </List>
        <PhoneSensorsNotice />
      </Card>
      <QueryBoundary query={shoesQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {shoes => <ShoesCard shoes={shoes} />}
      </QueryBoundary>
    </Screen>
  );
}
