import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {GoalProgressBar} from '../../components/goals/GoalProgressBar';
import {PaceGap} from '../../components/goals/PaceGap';
import {StatGrid} from '../../components/StatValue';
import {calculateGoalPercent, calculateSecondsAhead, getAchievedValue} from '../../domain/goals';
import type {Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {formatGoalValue} from '../../utils/goalText';

/** Not gated: the result is part of the workout, which stays after Premium expires. */
export function GoalResultCard({workout}: {workout: Workout}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {goal} = workout;
  if (!goal) {
    return null;
  }
  const result = {...goal, value: getAchievedValue(goal.kind, workout)};
  return (
    <Card title={t('goals.title')} caption={t(`cueStats.${goal.kind}`)}>
      <StatGrid
        stats={[
          {label: t('goals.target'), ...formatGoalValue(goal, units)},
          {label: t('goals.result'), ...formatGoalValue(result, units)},
        ]}
      />
      {goal.kind === 'pace' ? (
        <PaceGap goal={goal} aheadS={calculateSecondsAhead(goal.value, workout)} />
      ) : (
        <GoalProgressBar goal={goal} percent={calculateGoalPercent(goal, workout)} />
      )}
    </Card>
  );
}
