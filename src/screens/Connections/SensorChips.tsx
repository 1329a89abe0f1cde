import {useNavigation} from '@react-navigation/native';
import {type ComponentProps, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';

import {BottomSheet} from '../../components/BottomSheet';
import {Row} from '../../components/Layout';
import {List, RadioRow} from '../../components/ListRow';
import {Tag} from '../../components/Tag';
import {Touchable} from '../../components/Touchable';
import {useServices} from '../../core/contexts';
import {useAthlete} from '../../hooks/useAthlete';
import {useClockValue} from '../../hooks/useClockValue';
import {useShoeChoices} from '../../hooks/useShoes';
import {isWatchConnected} from '../../services/watch/WatchService';
import {SIZES} from '../../theme/sizes';
import {formatHeartRate} from '../../utils/format';
import type {RecordingOptionProps} from '../PreRecord/optionProps';
import {formatShoeTotal} from './ShoeRow';

const READING_INTERVAL_MS = 1000;

interface SensorChipProps extends ComponentProps<typeof Tag> {
  accessibilityLabel?: string;
  onPress?(): void;
}

/** Opens Connections unless it has its own `onPress`. */
function SensorChip({accessibilityLabel, onPress, ...tagProps}: SensorChipProps) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={accessibilityLabel ?? tagProps.label}
      onPress={onPress ?? (() => navigation.navigate('Connections'))}
      style={styles.chip}>
      <Tag {...tagProps} />
    </Touchable>
  );
}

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

/** Until the user chooses, it selects the pair that was used or added last. */
function ShoeChip({options, onChange}: RecordingOptionProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const shoes = useShoeChoices(options.activityTypeId);
  const [chosenId, setChosenId] = useState<string | null>();
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedShoe = chosenId === undefined ? shoes[0] : shoes.find(({id}) => id === chosenId);
  const shoeId = selectedShoe?.id ?? null;
  const name = selectedShoe?.name ?? t('shoes.none');

  useEffect(() => {
    if (options.shoeId !== shoeId) {
      onChange({shoeId});
    }
  }, [onChange, options.shoeId, shoeId]);

  function chooseShoe(id: string | null): void {
    setChosenId(id);
    setIsChoosing(false);
  }

  if (shoes.length === 0) {
    return null;
  }
  return (
    <>
      <SensorChip
        icon="shoe-sneaker"
        tone={selectedShoe ? 'info' : 'neutral'}
        label={name}
        accessibilityLabel={t('shoes.chipLabel', {name})}
        onPress={() => setIsChoosing(true)}
      />
      <BottomSheet
        title={t('shoes.label')}
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}>
        <List>
          {shoes.map(shoe => (
            <RadioRow
              key={shoe.id}
              icon="shoe-sneaker"
              title={shoe.name}
              subtitle={formatShoeTotal(shoe, units)}
              isSelected={shoe.id === shoeId}
              onPress={() => chooseShoe(shoe.id)}
            />
          ))}
          <RadioRow
            icon="minus"
            title={t('shoes.none')}
            isSelected={shoeId === null}
            onPress={() => chooseShoe(null)}
          />
        </List>
      </BottomSheet>
    </>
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
  chips: {columnGap: 8, marginVertical: -8},
  chip: {maxWidth: '100%', minHeight: SIZES.minTouchTarget, justifyContent: 'center'},
});
