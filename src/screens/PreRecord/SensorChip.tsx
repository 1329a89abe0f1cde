import {useNavigation} from '@react-navigation/native';
import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';

import {Tag} from '../../components/Tag';
import {Touchable} from '../../components/Touchable';
import {SIZES} from '../../theme/sizes';

interface SensorChipProps extends ComponentProps<typeof Tag> {
  accessibilityLabel?: string;
  onPress?(): void;
}

/** Opens Connections unless it has its own `onPress`. */
export function SensorChip({accessibilityLabel, onPress, ...tagProps}: SensorChipProps) {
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

const styles = StyleSheet.create({
  chip: {maxWidth: '100%', minHeight: SIZES.minTouchTarget, justifyContent: 'center'},
});
