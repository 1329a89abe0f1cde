import {StyleSheet, View} from 'react-native';

import {GoalProgressBar} from '../../components/goals/GoalProgressBar';
import {PaceGap} from '../../components/goals/PaceGap';
import {calculateGoalPercent, calculateSecondsAhead} from '../../domain/goals';
import type {RunGoal} from '../../domain/workout';
import {useRecording} from '../../hooks/useRecording';

function PaceProgress({goal}: {goal: RunGoal}) {
  const aheadS = useRecording(snapshot => calculateSecondsAhead(goal.value, snapshot));
  return (
    <View style={styles.gap}>
      <PaceGap goal={goal} aheadS={aheadS ?? 0} />
    </View>
  );
}

function TotalProgress({goal}: {goal: RunGoal}) {
  const percent = useRecording(snapshot => calculateGoalPercent(goal, snapshot));
  return (
    <View style={styles.bar}>
      <GoalProgressBar goal={goal} percent={percent ?? 0} />
    </View>
  );
}

export function GoalProgress() {
  const goal = useRecording(snapshot => snapshot.options.goal);
  if (!goal) {
    return null;
  }
  return goal.kind === 'pace' ? <PaceProgress goal={goal} /> : <TotalProgress goal={goal} />;
}

const styles = StyleSheet.create({
  gap: {alignSelf: 'center'},
  bar: {paddingHorizontal: 16},
});
