import {StyleSheet, View} from 'react-native';

import {estimateStep} from '../../domain/steps/blocks';
import {isRepeatStep, type WorkoutStep} from '../../domain/steps/step';
import {useTheme} from '../../theme/useTheme';
import {Row} from '../Layout';

/** Only the proportions matter. */
const NOMINAL_SPEED_MPS = 3;
const MAX_SPACED_STEP_COUNT = 30;

interface StepProfileProps {
  steps: WorkoutStep[];
  height: number;
  /** During a recording: earlier steps are filled, and later ones are faint. */
  currentIndex?: number;
}

/** The shape of a workout: repeats are tall, and the rest is low. */
export function StepProfile({steps, height, currentIndex}: StepProfileProps) {
  const {colors} = useTheme();

  function getColor(index: number): string {
    if (currentIndex === undefined || index < currentIndex) {
      return colors.violet;
    }
    return index === currentIndex ? colors.text : colors.border;
  }

  return (
    <Row aria-hidden gap={steps.length > MAX_SPACED_STEP_COUNT ? 0 : 3} align="flex-end">
      {steps.map((step, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            !isRepeatStep(step) && currentIndex === undefined && styles.pale,
            {
              // The root keeps a short step visible beside a long one.
              flex: Math.sqrt(estimateStep(step, NOMINAL_SPEED_MPS).durationS),
              height: isRepeatStep(step) ? height : height / 3,
              backgroundColor: getColor(index),
            },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {borderRadius: 5},
  pale: {opacity: 0.35},
});
