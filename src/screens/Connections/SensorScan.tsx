import {unionBy} from 'lodash';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ConnectionErrorNotice} from '../../components/ConnectionErrorNotice';
import {Row} from '../../components/Layout';
import {List, ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {useAdapters, useServices} from '../../core/contexts';
import type {ConnectionErrorCode, SensorId} from '../../domain/connections/connection';
import type {Peripheral} from '../../platform/bluetooth';
import {useBluetoothErrorQuery} from '../../queries/device';
import {SENSOR_PROFILES} from '../../services/sensors/sensorProfiles';
import {useTheme} from '../../theme/useTheme';

interface Scan {
  peripherals: Peripheral[];
  errorCode: ConnectionErrorCode | null;
  restartScan(): void;
}

/** Scans while mounted, and restarts when the user returns from the system settings. */
function useScan(id: SensorId): Scan {
  const adapters = useAdapters();
  const [peripherals, setPeripherals] = useState<Peripheral[]>([]);
  const [hasFailed, setHasFailed] = useState(false);
  const statusQuery = useBluetoothErrorQuery();
  const canScan = statusQuery.data === null && !statusQuery.isFetching;

  useEffect(() => {
    setHasFailed(false);
    return canScan
      ? adapters.bluetooth.scanPeripherals(SENSOR_PROFILES[id].characteristic.serviceUuid, {
          onDiscover: peripheral => setPeripherals(found => unionBy(found, [peripheral], 'id')),
          onFailure: () => setHasFailed(true),
        })
      : undefined;
  }, [adapters, canScan, id]);

  const errorCode = hasFailed ? 'sensorUnreachable' : (statusQuery.data ?? null);
  return {peripherals, errorCode, restartScan: statusQuery.refetch};
}

export function SensorScan({id, onPaired}: {id: SensorId; onPaired(): void}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {sensors} = useServices();
  const {peripherals, errorCode, restartScan} = useScan(id);
  const getName = ({name}: Peripheral): string => name?.trim() || t(`connections.${id}.title`);

  if (errorCode) {
    return (
      <>
        <ConnectionErrorNotice errorCode={errorCode} />
        <Button label={t('common.retry')} onPress={restartScan} />
      </>
    );
  }
  return (
    <>
      <AppText color="textMuted">{t(`connections.${id}.scanHint`)}</AppText>
      {peripherals.length === 0 ? (
        <Notice icon="bluetooth" message={t('connections.nothingFound')} />
      ) : (
        <List>
          {peripherals.map(peripheral => (
            <ListRow
              key={peripheral.id}
              icon="bluetooth"
              title={getName(peripheral)}
              onPress={() => {
                sensors.pairSensor(id, peripheral.id, getName(peripheral));
                onPaired();
              }}
            />
          ))}
        </List>
      )}
      <Row gap={8} justify="center">
        <ActivityIndicator aria-hidden color={colors.primary} />
        <AppText color="textMuted">{t('connections.searching')}</AppText>
      </Row>
    </>
  );
}
