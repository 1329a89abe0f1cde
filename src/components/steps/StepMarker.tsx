import {StyleSheet, View} from 'react-native';

import {isRecoveryStep, isRepeatStep, type WorkoutStep} from '../../domain/steps/step';
import {useTheme} from '../../theme/useTheme';

/** A vertical stripe in the colour of the step's kind. */
export function StepMarker({step}: {step: WorkoutStep | null}) {
  const {colors} = useTheme();
  const color = step && (isRepeatStep(step) || isRecoveryStep(step) ? colors.violet : colors.sky);
  return (
    <View
      style={[
        styles.marker,
        step && isRecoveryStep(step) && styles.pale,
        {backgroundColor: color ?? undefined},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  marker: {alignSelf: 'stretch', width: 4, borderRadius: 2},
  pale: {opacity: 0.35},
});
