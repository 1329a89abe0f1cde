import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {List, ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {useServices} from '../../core/contexts';
import {showErrorToast} from '../../core/toast';
import {
  getConnectionStatus,
  type HealthConnectionId,
  MANUFACTURER_APP_NAMES,
  WATCH_MANUFACTURERS,
  type WatchManufacturer,
} from '../../domain/connections/connection';
import {ConnectionRow} from './ConnectionRow';

interface HealthRowProps {
  id: HealthConnectionId;
  children?: ReactNode;
  onConnect?(): void;
}

export function HealthRow({id, ...overrides}: HealthRowProps) {
  const service = useServices().connections;
  const {connections, syncingIds} = useStore(service.registry.store);
  return (
    <ConnectionRow
      id={id}
      connection={connections[id]}
      isSyncing={syncingIds.includes(id)}
      onConnect={() => service.addConnection(id).catch(showErrorToast)}
      onSync={() => service.syncConnection(id)}
      onDisconnect={() => service.removeConnection(id)}
      {...overrides}
    />
  );
}

export function HealthStoreRow() {
  const {t} = useTranslation();
  const {healthStore} = useStore(useServices().connections.registry.store).connections;
  const apps = healthStore?.excludedManufacturers
    ?.map(manufacturer => MANUFACTURER_APP_NAMES[manufacturer])
    .join(', ');
  return (
    <HealthRow id="healthStore">
      {apps ? (
        <Notice
          icon="link-off"
          tone="neutral"
          message={t('connections.healthStore.excluded', {apps})}
        />
      ) : null}
    </HealthRow>
  );
}

export function WatchAccountRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {adapters, connections} = useServices();
  const {healthStore, watchAccount} = useStore(connections.registry.store).connections;
  const store = adapters.healthStore.name;
  const isCoveredByHealthStore =
    getConnectionStatus(healthStore) === 'connected' && !healthStore?.excludedManufacturers?.length;
  const [isChoosing, setIsChoosing] = useState(false);

  /** Asks first, because iOS cannot present its permission sheet while ours is closing. */
  function openManufacturerSheet(): void {
    adapters.permissions
      .requestPermission('health')
      .then(() => setIsChoosing(true), showErrorToast);
  }

  function connectManufacturer(manufacturer: WatchManufacturer): void {
    setIsChoosing(false);
    connections.addConnection('watchAccount', manufacturer).catch(showErrorToast);
  }

  return (
    <>
      <HealthRow id="watchAccount" onConnect={openManufacturerSheet}>
        {!watchAccount && isCoveredByHealthStore && (
          <Notice
            icon="check"
            tone="neutral"
            message={t('connections.watchAccount.included', {store})}
          />
        )}
        {watchAccount && (
          <Notice
            icon="map-marker-path"
            message={t('connections.watchAccount.fitHint')}
            action={{
              label: t('connections.watchAccount.importFit'),
              onPress: () => navigation.navigate('ImportFiles'),
            }}
          />
        )}
      </HealthRow>
      <BottomSheet
        title={t('connections.watchAccount.chooseTitle')}
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}>
        <AppText color="textMuted">{t('connections.watchAccount.chooseMessage', {store})}</AppText>
        <List>
          {WATCH_MANUFACTURERS.map(manufacturer => (
            <ListRow
              key={manufacturer}
              icon="watch"
              title={MANUFACTURER_APP_NAMES[manufacturer]}
              onPress={() => connectManufacturer(manufacturer)}
            />
          ))}
        </List>
      </BottomSheet>
    </>
  );
}
