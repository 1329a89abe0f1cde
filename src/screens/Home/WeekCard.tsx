import {sumBy} from 'lodash';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type Bar, BarChart} from '../../components/charts/BarChart';
import {RingCard} from '../../components/RingCard';
import {WeeklyGoalSheet} from '../../components/WeeklyGoalSheet';
import {listWeekDates} from '../../domain/dates';
import type {Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {usePlannedWeek} from '../../hooks/usePlannedWeek';
import {useToday} from '../../hooks/useToday';
import {useWorkoutsBetweenQuery} from '../../hooks/useWorkouts';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {
  formatDistance,
  formatHoursAndMinutes,
  formatNumber,
  formatShortDistance,
} from '../../utils/format';

function sumMetric(workouts: Workout[], metric: 'distanceM' | 'movingS' | 'calories'): number {
  return sumBy(workouts, workout => workout[metric] ?? 0);
}

/** This week's totals. The ring fills towards the plan's volume, or else the weekly goal. */
export function WeekCard() {
  const {t} = useTranslation();
  const {units, weeklyGoalM} = useAthlete();
  const today = useToday();
  const weekDates = listWeekDates(today);
  const workouts = useWorkoutsBetweenQuery(weekDates[0]!, weekDates[6]!).data ?? [];
  const plannedWeek = usePlannedWeek();
  const [isGoalSheetOpen, setIsGoalSheetOpen] = useState(false);

  const distanceM = sumMetric(workouts, 'distanceM');
  const distance = formatDistance(distanceM, units, 1);
  const targetM = plannedWeek?.targetDistanceM ?? weeklyGoalM;

  function buildDayBar(date: string): Bar {
    const doneM = sumMetric(
      workouts.filter(workout => workout.localDate === date),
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
      progress={targetM ? distanceM / targetM : 0}
      value={distance.value}
      caption={
        targetM
          ? t('home.ofTarget', {target: formatShortDistance(targetM, units).text})
          : t('home.thisWeek', {unit: distance.unit})
      }
      leftStat={{
        label: t('metrics.time'),
        value: formatHoursAndMinutes(sumMetric(workouts, 'movingS')),
      }}
      rightStat={{
        label: t('metrics.calories'),
        value: formatNumber(sumMetric(workouts, 'calories')),
      }}
      ringAction={
        plannedWeek
          ? undefined
          : {label: t('weeklyGoal.open'), onPress: () => setIsGoalSheetOpen(true)}
      }>
      <BarChart
        accessibilityLabel={t('home.weekChart', {distance: distance.text})}
        bars={weekDates.map(buildDayBar)}
        height={40}
      />
      <WeeklyGoalSheet isVisible={isGoalSheetOpen} onClose={() => setIsGoalSheetOpen(false)} />
    </RingCard>
  );
}
