import {sumBy} from 'lodash';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {type Bar, BarChart} from '../../components/charts/BarChart';
import {DistanceGoalSheet} from '../../components/DistanceGoalSheet';
import {RingCard} from '../../components/RingCard';
import {isRun} from '../../domain/activityCatalog';
import {listWeekDates} from '../../domain/dates';
import type {Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {useIsInitialDownload} from '../../hooks/useIsInitialDownload';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useToday} from '../../hooks/useToday';
import {useWorkoutsBetweenQuery} from '../../queries/workouts';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {
  formatDistance,
  formatHoursAndMinutes,
  formatNumber,
  formatShortDistance,
  MISSING_VALUE,
} from '../../utils/format';
import {usePlannedWeek} from './usePlannedWeek';
import {useRingTarget} from './useRingTarget';

/** The World Health Organization's minimum for adults. */
const WEEKLY_ACTIVE_MINUTES = 150;

function sumMetric(workouts: Workout[], metric: 'distanceM' | 'movingS' | 'calories'): number {
  return sumBy(workouts, workout => workout[metric] ?? 0);
}

/** This week's totals. Runs fill the ring towards its target; without one, active minutes do. */
export function WeekCard() {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const today = useToday();
  const weekDates = listWeekDates(today);
  const {data: workouts = [], isPending} = useWorkoutsBetweenQuery(weekDates[0]!, weekDates[6]!);
  const isLoading = (useIsInitialDownload() && workouts.length === 0) || isPending;
  const plannedWeek = usePlannedWeek();
  const target = useRingTarget();
  const isShortWindow = useIsShortWindow();
  const [isGoalSheetOpen, setIsGoalSheetOpen] = useState(false);

  const ringWorkouts = workouts.filter(({activityTypeId}) => !target || isRun(activityTypeId));
  const distanceM = sumMetric(ringWorkouts, 'distanceM');
  const otherDistanceM = sumMetric(workouts, 'distanceM') - distanceM;
  const activeMinutes = Math.round(sumMetric(workouts, 'movingS') / 60);
  const distance = formatDistance(distanceM, units, 1);
  const hasOwnTarget = target !== null && target.kind !== 'usual';
  const note = [
    !target &&
      activeMinutes > 0 &&
      t('weekRing.minutes', {minutes: activeMinutes, target: WEEKLY_ACTIVE_MINUTES}),
    otherDistanceM > 0 &&
      t('weekRing.otherDistance', {distance: formatDistance(otherDistanceM, units, 1).text}),
  ].find(Boolean);
  const goalAction = {label: t('distanceGoal.week.open'), onPress: () => setIsGoalSheetOpen(true)};

  function buildDayBar(date: string): Bar {
    const doneM = sumMetric(
      ringWorkouts.filter(workout => workout.localDate === date),
      'distanceM',
    );
    const plannedM = date >= today ? (plannedWeek?.distanceMByDate[date] ?? 0) : 0;
    const value = doneM || plannedM;
    return {
      value,
      color: doneM > 0 ? 'primary' : 'chartMuted',
      label: moment(date).format(DATE_FORMATS.shortWeekday).charAt(0),
      valueLabel: value > 0 ? formatShortDistance(value, units).value : undefined,
      isCurrent: date === today,
    };
  }

  return (
    <RingCard
      progress={target ? distanceM / target.distanceM : activeMinutes / WEEKLY_ACTIVE_MINUTES}
      value={isLoading ? MISSING_VALUE : distance.value}
      caption={
        target
          ? t(hasOwnTarget ? 'home.ofTarget' : 'weekRing.ofUsual', {
              target: (hasOwnTarget
                ? formatShortDistance(target.distanceM, units)
                : formatDistance(target.distanceM, units, 0)
              ).text,
            })
          : t('home.thisWeek', {unit: distance.unit})
      }
      leftStat={{
        label: t('metrics.time'),
        value: isLoading ? MISSING_VALUE : formatHoursAndMinutes(sumMetric(workouts, 'movingS')),
      }}
      {...plannedWeek?.sessionRing}
      rightStat={{
        label: t('metrics.calories'),
        value: isLoading ? MISSING_VALUE : formatNumber(sumMetric(workouts, 'calories')),
      }}
      ringAction={plannedWeek ? undefined : goalAction}>
      <BarChart
        accessibilityLabel={t('home.weekChart', {distance: distance.text})}
        bars={weekDates.map(buildDayBar)}
        height={40}
      />
      {note && (
        <AppText variant="caption" color="textMuted" align="center">
          {note}
        </AppText>
      )}
      {!hasOwnTarget && distanceM > 0 && !isShortWindow && (
        <Button {...goalAction} icon="flag-checkered" variant="secondary" isCompact />
      )}
      <DistanceGoalSheet
        period="week"
        isVisible={isGoalSheetOpen}
        onClose={() => setIsGoalSheetOpen(false)}
      />
    </RingCard>
  );
}
