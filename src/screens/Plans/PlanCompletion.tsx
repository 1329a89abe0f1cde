import {max, sum, sumBy} from 'lodash';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column} from '../../components/Layout';
import {VolumeChart} from '../../components/plans/VolumeChart';
import {RingCard} from '../../components/RingCard';
import {StatGrid} from '../../components/StatValue';
import {showErrorToast} from '../../core/toast';
import {countDoneSessions, countWeeks, listWeekSessions, type Plan} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import {usePlanMutation} from '../../queries/plans';
import {useWorkoutsBetweenQuery} from '../../queries/workouts';
import {closePlan} from '../../services/api/plans.api';
import {
  formatDistance,
  formatHoursAndMinutes,
  formatNumber,
  formatShortDistance,
} from '../../utils/format';
import {WeightCard} from './WeightCard';

export function PlanCompletion({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const closeMutation = usePlanMutation(closePlan);
  const linkedIds = new Set(plan.sessions.map(session => session.workoutId));
  const workouts = (useWorkoutsBetweenQuery(plan.startDate, plan.targetDate).data ?? []).filter(
    workout => linkedIds.has(workout.id),
  );
  const distancesM = new Map<string | null, number>(
    workouts.map(workout => [workout.id, workout.distanceM ?? 0]),
  );
  const weekDistancesM = plan.weeks
    .slice(1)
    .map(week =>
      sumBy(listWeekSessions(plan, week.number), ({workoutId}) => distancesM.get(workoutId) ?? 0),
    );
  const doneCount = countDoneSessions(plan);
  return (
    <>
      <RingCard
        progress={doneCount / plan.sessions.length}
        value={formatNumber(doneCount)}
        caption={t('planCompletion.ofSessions', {sessionCount: plan.sessions.length})}
        leftStat={{label: t('metrics.distance'), ...formatDistance(sum(weekDistancesM), units, 0)}}
        rightStat={{
          label: t('metrics.time'),
          value: formatHoursAndMinutes(sumBy(workouts, 'movingS')),
        }}>
        <Column gap={4}>
          <AppText role="heading" variant="metric" align="center">
            {t('planCompletion.title')}
          </AppText>
          <AppText color="textMuted" align="center">
            {t(doneCount > 0 ? 'planCompletion.message' : 'planCompletion.noSessionsMessage')}
          </AppText>
        </Column>
        <Button
          label={t('planCompletion.nextPlan')}
          isLoading={closeMutation.isPending}
          onPress={() => closeMutation.mutate(plan.id, {onError: showErrorToast})}
        />
      </RingCard>
      {doneCount > 0 && (
        <Card title={t('planCompletion.summary')}>
          <StatGrid
            stats={[
              {label: t('planPreview.weeks'), value: formatNumber(countWeeks(plan))},
              {
                label: t('planPreview.peakWeek'),
                ...formatShortDistance(max(weekDistancesM) ?? 0, units),
              },
              {
                label: t('planPreview.peakRun'),
                ...formatShortDistance(Math.max(0, ...distancesM.values()), units),
              },
            ]}
          />
          <VolumeChart volumesM={weekDistancesM} currentWeekNumber={Infinity} />
        </Card>
      )}
      {plan.goalType === 'weight' && <WeightCard plan={plan} />}
    </>
  );
}
