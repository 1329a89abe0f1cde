import {StyleSheet, View} from 'react-native';

import {getStepSize} from '../../domain/plans/coachedSession';
import type {ScheduledSession} from '../../domain/plans/plan';
import {isRepeatStep} from '../../domain/steps/step';
import {Row} from '../Layout';
import {useSessionColors} from './useSessionColors';

/** The shape of a session with several steps: repeats are tall, and the rest is low and pale. */
export function StepChart({session}: {session: ScheduledSession}) {
  const backgroundColor = useSessionColors()[session.kind];
  if (session.steps.length === 1) {
    return null;
  }
  return (
    <Row aria-hidden gap={3} align="flex-end">
      {session.steps.map((step, index) => (
        <View
          key={index}
          style={[
            isRepeatStep(step) ? styles.repeat : styles.easy,
            {flex: getStepSize(step), backgroundColor},
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  repeat: {height: 24, borderRadius: 6},
  easy: {height: 10, borderRadius: 5, opacity: 0.35},
});
