import moment from 'moment';
import {useTranslation} from 'react-i18next';

import {type AxisBar, AxisBarChart} from '../../components/charts/AxisBarChart';
import {
  type BucketUnit,
  buildBuckets,
  type DateRange,
  selectBucketUnit,
} from '../../domain/history';
import {METERS_PER_DISTANCE_UNIT} from '../../domain/units';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import type {RangeTotals} from '../../queries/history';
import {DATE_FORMATS, formatDateRange} from '../../utils/dateFormats';
import {formatDistance, formatHoursAndMinutes, formatNumber} from '../../utils/format';

const WEEK_DAY_COUNT = 7;
const YEAR_MONTH_COUNT = 12;
const BUCKET_FORMATS = {month: DATE_FORMATS.shortMonthAndYear, year: 'YYYY'};

function formatAxisLabel(
  buckets: DateRange[],
  index: number,
  unit: BucketUnit,
  today: string,
): string {
  const date = moment(buckets[index]!.firstDate);
  if (unit === 'day' && buckets.length <= WEEK_DAY_COUNT) {
    return date.format(DATE_FORMATS.shortWeekday);
  }
  const isCalendarYear = buckets.length === YEAR_MONTH_COUNT && date.month() === index;
  if (unit === 'month' && isCalendarYear) {
    return date.format(DATE_FORMATS.shortMonth).charAt(0);
  }
  const lastIndex = buckets.length - 1;
  if (![0, Math.floor(lastIndex / 2), lastIndex].includes(index)) {
    return '';
  }
  if (unit === 'day' || unit === 'week') {
    const isThisYear = moment(buckets[0]!.firstDate).isSame(today, 'year');
    return date.format(isThisYear ? DATE_FORMATS.dayAndMonth : DATE_FORMATS.fullDate);
  }
  return date.format(BUCKET_FORMATS[unit]);
}

/** Distance per bucket, or minutes when the workouts have no distance. */
export function TotalsChart({days, dateRange}: RangeTotals) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const today = useToday();
  const unit = selectBucketUnit(dateRange);
  const buckets = buildBuckets(days, dateRange);
  const isDuration = days.length > 0 && days.every(day => day.distanceM === 0);

  const bars = buckets.map((bucket, index): AxisBar => {
    const {firstDate, distanceM, movingS} = bucket;
    const dates =
      unit === 'day' || unit === 'week'
        ? formatDateRange(bucket, today)
        : moment(firstDate).format(BUCKET_FORMATS[unit]);
    const amount = isDuration
      ? formatHoursAndMinutes(movingS)
      : formatDistance(distanceM, units, 1).text;
    return {
      value: isDuration ? movingS / 60 : distanceM / METERS_PER_DISTANCE_UNIT[units],
      color: 'primary',
      label: formatAxisLabel(buckets, index, unit, today),
      description: `${dates}: ${amount}`,
    };
  });
  const caption = t(`history.chart.${unit}`, {
    unit: t(`history.chartUnit.${isDuration ? 'duration' : units}`),
  });
  return (
    <AxisBarChart
      // A new key clears the selected bar.
      key={dateRange.firstDate + dateRange.lastDate}
      caption={caption}
      bars={bars}
      height={112}
      formatTick={formatNumber}
    />
  );
}
