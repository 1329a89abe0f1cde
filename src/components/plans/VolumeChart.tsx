import {max} from 'lodash';
import {useTranslation} from 'react-i18next';

import {useAthlete} from '../../hooks/useAthlete';
import {formatShortDistance} from '../../utils/format';
import {type Bar, BarChart} from '../charts/BarChart';

const MAX_LABEL_COUNT = 12;

interface VolumeChartProps {
  /** From week 1. */
  volumesM: number[];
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

/** One bar per week, with week numbers below and the distance above the biggest. */
export function VolumeChart({volumesM, currentWeekNumber, missedWeekNumbers}: VolumeChartProps) {
  const {t} = useTranslation();
  const peakM = max(volumesM) ?? 0;
  const peak = formatShortDistance(peakM, useAthlete().units).text;
  const labelInterval = Math.ceil(volumesM.length / MAX_LABEL_COUNT);
  const bars = volumesM.map((value, index) => ({
    value,
    color: getBarColor(index + 1, currentWeekNumber, missedWeekNumbers),
    label: index % labelInterval === 0 ? String(index + 1) : undefined,
    valueLabel: index === volumesM.indexOf(peakM) ? peak : undefined,
    isCurrent: index + 1 === currentWeekNumber,
  }));
  return (
    <BarChart
      accessibilityLabel={t('plans.volumeChart', {weekCount: volumesM.length, peak})}
      bars={bars}
      height={48}
    />
  );
}
