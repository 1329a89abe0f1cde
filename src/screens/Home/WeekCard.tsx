import {sumBy} from 'lodash';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {type Bar, BarChart} from '../../components/charts/BarChart';
import {RingCard} from '../../components/RingCard';
import {WeeklyGoalSheet} from '../../components/WeeklyGoalSheet';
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

function sumMetric(workouts: Workout[], metric: 'distanceM' | 'movingS' | 'calories'): number {
  return sumBy(workouts, workout => workout[metric] ?? 0);
}

/** This week's totals. The ring fills towards the plan's volume, or else the weekly goal. */
export function WeekCard() {
  const {t} = useTranslation();
  const {units, weeklyGoalM} = useAthlete();
  const today = useToday();
  const weekDates = listWeekDates(today);
  const {data: workouts = [], isPending} = useWorkoutsBetweenQuery(weekDates[0]!, weekDates[6]!);
  const isLoading = (useIsInitialDownload() && workouts.length === 0) || isPending;
  const plannedWeek = usePlannedWeek();
  const isShortWindow = useIsShortWindow();
  const [isGoalSheetOpen, setIsGoalSheetOpen] = useState(false);

  const distanceM = sumMetric(workouts, 'distanceM');
  const distance = formatDistance(distanceM, units, 1);
  const targetM = plannedWeek?.targetDistanceM ?? weeklyGoalM;
  const goalAction = {label: t('weeklyGoal.open'), onPress: () => setIsGoalSheetOpen(true)};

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
      value={isLoading ? MISSING_VALUE : distance.value}
      caption={
        targetM
          ? t('home.ofTarget', {target: formatShortDistance(targetM, units).text})
          : t('home.thisWeek', {unit: distance.unit})
      }
      leftStat={{
        label: t('metrics.time'),
        value: isLoading ? MISSING_VALUE : formatHoursAndMinutes(sumMetric(workouts, 'movingS')),
      }}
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
      {!targetM && distanceM > 0 && !isShortWindow && (
        <Button {...goalAction} icon="flag-checkered" variant="secondary" isCompact />
      )}
      <WeeklyGoalSheet isVisible={isGoalSheetOpen} onClose={() => setIsGoalSheetOpen(false)} />
    </RingCard>
  );
}
