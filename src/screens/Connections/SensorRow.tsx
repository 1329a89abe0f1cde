import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {BottomSheet} from '../../components/BottomSheet';
import {useServices} from '../../core/contexts';
import type {SensorId} from '../../domain/connections/connection';
import {usePremium, usePremiumAction} from '../../hooks/usePremium';
import {ConnectionRow} from './ConnectionRow';
import {SensorScan} from './SensorScan';

export function SensorRow({id}: {id: SensorId}) {
  const {t} = useTranslation();
  const {adapters, sensors} = useServices();
  const {connections, syncingIds} = useStore(sensors.registry.store);
  const {isPremium} = usePremium();
  const [isScanning, setIsScanning] = useState(false);
  const connectWithPremium = usePremiumAction('shoes', connectSensor);
  const needsPremium = id === 'shoeSensor';

  async function connectSensor(): Promise<void> {
    // Shoes stay paired after Premium has expired.
    if (connections[id]) {
      sensors.syncSensor(id);
    } else {
      await adapters.permissions.requestPermission('bluetooth');
      setIsScanning(true);
    }
  }

  return (
    <>
      <ConnectionRow
        id={id}
        connection={connections[id]}
        isSyncing={syncingIds.includes(id)}
        isLocked={needsPremium && !isPremium}
        onConnect={needsPremium ? connectWithPremium : connectSensor}
        onSync={() => sensors.syncSensor(id)}
        onDisconnect={() => sensors.unpairSensor(id)}
      />
      <BottomSheet
        title={t(`connections.${id}.title`)}
        isVisible={isScanning}
        onClose={() => setIsScanning(false)}>
        <SensorScan id={id} onPaired={() => setIsScanning(false)} />
      </BottomSheet>
    </>
  );
}
