import {maxBy} from 'lodash';
import {useTranslation} from 'react-i18next';

import type {WeekTotal} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import {formatWeekTotal} from '../../utils/planText';
import {type Bar, BarChart} from '../charts/BarChart';

const MAX_LABEL_COUNT = 12;

interface VolumeChartProps {
  /** From week 1. */
  totals: WeekTotal[];
  /** Omitted for a plan that has not started. */
  currentWeekNumber?: number;
  /** Past weeks in this list are grey instead of green. */
  missedWeekNumbers?: number[];
}

function getBarColor(
  weekNumber: number,
  currentWeekNumber = weekNumber,
  missedWeekNumbers: number[] = [],
): Bar['color'] {
  if (weekNumber < currentWeekNumber) {
    return missedWeekNumbers.includes(weekNumber) ? 'controlOff' : 'success';
  }
  return weekNumber === currentWeekNumber ? 'primary' : 'border';
}

/** One bar per week, with week numbers below and the total above the biggest. */
export function VolumeChart({totals, currentWeekNumber, missedWeekNumbers}: VolumeChartProps) {
  const {t} = useTranslation();
  const peakTotal = maxBy(totals, 'volumeM')!;
  const peak = formatWeekTotal(peakTotal, useAthlete().units);
  const labelInterval = Math.ceil(totals.length / MAX_LABEL_COUNT);
  const bars = totals.map((total, index) => ({
    value: total.volumeM,
    color: getBarColor(index + 1, currentWeekNumber, missedWeekNumbers),
    label: index % labelInterval === 0 ? String(index + 1) : undefined,
    valueLabel: total === peakTotal ? peak : undefined,
    isCurrent: index + 1 === currentWeekNumber,
  }));
  return (
    <BarChart
      accessibilityLabel={t('plans.volumeChart', {weekCount: totals.length, peak})}
      bars={bars}
      height={48}
    />
  );
}
