import {maxBy} from 'lodash';
import {useTranslation} from 'react-i18next';

import type {WeekTotal} from '../../domain/plans/plan';
import {METERS_PER_DISTANCE_UNIT} from '../../domain/units';
import {useAthlete} from '../../hooks/useAthlete';
import {formatNumber} from '../../utils/format';
import {formatWeekTotal} from '../../utils/planText';
import {type AxisBar, AxisBarChart} from '../charts/AxisBarChart';

const MAX_LABEL_COUNT = 8;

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
): AxisBar['color'] {
  if (weekNumber < currentWeekNumber) {
    return missedWeekNumbers.includes(weekNumber) ? 'controlOff' : 'success';
  }
  return weekNumber === currentWeekNumber ? 'primary' : 'chartMuted';
}

/** One bar per week: in minutes if every week with runs is timed, and otherwise by distance. */
export function VolumeChart({totals, currentWeekNumber, missedWeekNumbers}: VolumeChartProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const peakTotal = maxBy(totals, 'volumeM')!;
  const isTimed = peakTotal.volumeM > 0 && totals.every(total => total.durationS || !total.volumeM);
  const labelInterval = Math.ceil(totals.length / MAX_LABEL_COUNT);
  const bars = totals.map((total, index) => ({
    value: isTimed ? (total.durationS ?? 0) / 60 : total.volumeM / METERS_PER_DISTANCE_UNIT[units],
    color: getBarColor(index + 1, currentWeekNumber, missedWeekNumbers),
    label: index % labelInterval === 0 ? String(index + 1) : undefined,
    isCurrent: index + 1 === currentWeekNumber,
    description: t('plans.volumeChart.week', {
      weekNumber: index + 1,
      total: formatWeekTotal(total, units),
    }),
  }));
  const caption = t(`plans.volumeChart.${isTimed ? 'minutes' : units}`);
  return (
    <AxisBarChart
      caption={caption}
      accessibilityLabel={t('plans.volumeChart.label', {
        caption,
        weekCount: totals.length,
        peak: formatWeekTotal(peakTotal, units),
      })}
      bars={bars}
      height={100}
      formatTick={formatNumber}
    />
  );
}
