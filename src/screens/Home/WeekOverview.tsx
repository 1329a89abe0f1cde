import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DistanceGoalSheet} from '../../components/DistanceGoalSheet';
import {RingCard} from '../../components/RingCard';
import {listWeekDates} from '../../domain/dates';
import {useAthlete} from '../../hooks/useAthlete';
import {useIsInitialDownload} from '../../hooks/useIsInitialDownload';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useToday} from '../../hooks/useToday';
import {useWorkoutsBetweenQuery} from '../../queries/workouts';
import {
  formatDistance,
  formatHoursAndMinutes,
  formatNumber,
  MISSING_VALUE,
} from '../../utils/format';
import {useRingTarget} from './useRingTarget';
import {WeekChart} from './WeekChart';
import {buildRingContent, sumMetric} from './weekTotals';

interface WeekOverviewProps {
  isHistoryEmpty: boolean;
  children: ReactNode;
}

/** This week's ring and chart. In a short window the chart follows `children`, which hold Start. */
export function WeekOverview({isHistoryEmpty, children}: WeekOverviewProps) {
  const {t} = useTranslation();
  const {units, weeklyGoalM} = useAthlete();
  const weekDates = listWeekDates(useToday());
  const {data: workouts = [], isPending} = useWorkoutsBetweenQuery(weekDates[0]!, weekDates[6]!);
  const isLoading = (useIsInitialDownload() && workouts.length === 0) || isPending;
  const target = useRingTarget();
  const isShortWindow = useIsShortWindow();
  const [isGoalSheetOpen, setIsGoalSheetOpen] = useState(false);

  const distanceM = sumMetric(workouts, 'distanceM');
  const ring = buildRingContent(target, workouts, units);
  const leftStat =
    'distanceM' in target
      ? {label: t('metrics.time'), value: formatHoursAndMinutes(sumMetric(workouts, 'movingS'))}
      : {label: t('metrics.distance'), ...formatDistance(distanceM, units, 1)};
  const rightStat = {
    label: t('metrics.calories'),
    value: formatNumber(sumMetric(workouts, 'calories')),
  };
  const placeholder = isLoading && {value: MISSING_VALUE};
  const hasPlan = target.sessions.length > 0;
  const goalAction = {label: t('distanceGoal.week.open'), onPress: () => setIsGoalSheetOpen(true)};
  const chart = (hasPlan || !isHistoryEmpty) && (
    <>
      <WeekChart workouts={workouts} target={target} />
      {!hasPlan && !weeklyGoalM && !isLoading && (
        <Button
          {...goalAction}
          icon="flag-checkered"
          variant="text"
          isCompact
          style={styles.goal}
        />
      )}
    </>
  );
  return (
    <>
      <RingCard
        {...ring}
        {...placeholder}
        leftStat={{...leftStat, ...placeholder}}
        rightStat={{...rightStat, ...placeholder}}
        ringAction={hasPlan ? undefined : goalAction}>
        {!isShortWindow && chart}
      </RingCard>
      {children}
      {isShortWindow && chart && <Card title={t('weekRing.chartTitle')}>{chart}</Card>}
      <DistanceGoalSheet
        period="week"
        isVisible={isGoalSheetOpen}
        onClose={() => setIsGoalSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  goal: {marginVertical: -10},
});
