import {max, sumBy} from 'lodash';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column} from '../../components/Layout';
import {VolumeChart} from '../../components/plans/VolumeChart';
import {RingCard} from '../../components/RingCard';
import {StatGrid} from '../../components/StatValue';
import {i18n} from '../../core/i18n';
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

const MIN_COMPLETION_FOR_PRAISE = 0.7;

function describeOutcome(plan: Plan): {title: string; message: string} {
  const counts = {doneCount: countDoneSessions(plan), sessionCount: plan.sessions.length};
  const isRaceDone = plan.sessions.some(
    ({kind, date, status}) => kind === 'race' && date === plan.targetDate && status === 'done',
  );
  if (counts.doneCount >= counts.sessionCount * MIN_COMPLETION_FOR_PRAISE) {
    return {title: i18n.t('planCompletion.title'), message: i18n.t('planCompletion.message')};
  }
  if (isRaceDone) {
    return {title: i18n.t('planCompletion.title'), message: i18n.t('planCompletion.raceMessage')};
  }
  return {
    title: i18n.t('planCompletion.endedTitle'),
    message:
      counts.doneCount > 0
        ? i18n.t('planCompletion.partialMessage', counts)
        : i18n.t('planCompletion.noSessionsMessage'),
  };
}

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
  const totalM = sumBy(workouts, workout => workout.distanceM ?? 0);
  const outcome = describeOutcome(plan);
  return (
    <>
      <RingCard
        progress={doneCount / plan.sessions.length}
        value={formatNumber(doneCount)}
        caption={t('planCompletion.ofSessions', {sessionCount: plan.sessions.length})}
        leftStat={{label: t('metrics.distance'), ...formatDistance(totalM, units, 0)}}
        rightStat={{
          label: t('metrics.time'),
          value: formatHoursAndMinutes(sumBy(workouts, 'movingS')),
        }}>
        <Column gap={4}>
          <AppText role="heading" variant="metric" align="center">
            {outcome.title}
          </AppText>
          <AppText color="textMuted" align="center">
            {outcome.message}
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
          <VolumeChart
            totals={weekDistancesM.map(volumeM => ({volumeM, durationS: null}))}
            currentWeekNumber={Infinity}
          />
        </Card>
      )}
      {plan.goalType === 'weight' && <WeightCard plan={plan} />}
    </>
  );
}
