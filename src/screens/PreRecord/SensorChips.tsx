import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';

import {Row} from '../../components/Layout';
import {useServices} from '../../core/contexts';
import {useClockValue} from '../../hooks/useClockValue';
import {isWatchConnected} from '../../services/watch/WatchService';
import {formatHeartRate} from '../../utils/format';
import type {RecordingOptionProps} from './optionProps';
import {SensorChip} from './SensorChip';
import {ShoeChip} from './ShoeChip';

const READING_INTERVAL_MS = 1000;

function HeartRateChip() {
  const {t} = useTranslation();
  const {sensorReadings, sensors} = useServices();
  const sensor = useStore(sensors.registry.store, state => state.connections.hrSensor);
  const hr = useClockValue(() => sensorReadings.getValue('hr'), READING_INTERVAL_MS);
  if (!sensor && hr === null) {
    return (
      <SensorChip icon="heart-pulse" tone="neutral" label={t('connections.chips.addSensor')} />
    );
  }
  const label = hr === null ? t('connections.searching') : formatHeartRate(hr).text;
  return (
    <SensorChip
      icon="heart-pulse"
      tone={hr === null ? 'warning' : 'info'}
      label={label}
      accessibilityLabel={t('connections.chips.heartRate', {value: label})}
    />
  );
}

/** Also runs the sensors, so that they have readings by the time the recording starts. */
export function SensorChips(optionProps: RecordingOptionProps) {
  const {t} = useTranslation();
  const {sensors, watch} = useServices();
  const hasWatch = useStore(watch.store, isWatchConnected);
  useEffect(() => sensors.retainSensors(), [sensors]);
  return (
    <Row isWrapping style={styles.chips}>
      <HeartRateChip />
      <ShoeChip {...optionProps} />
      {hasWatch && (
        <SensorChip
          icon="watch"
          label={t('connections.chips.watch')}
          accessibilityLabel={t('connections.chips.watchLabel')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: {columnGap: 8, marginTop: -8, marginBottom: -4},
});
