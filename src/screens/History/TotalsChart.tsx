import {maxBy} from 'lodash';
import moment from 'moment';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {type Bar, BarChart} from '../../components/charts/BarChart';
import {Column} from '../../components/Layout';
import {type BucketUnit, buildBuckets, selectBucketUnit, type Totals} from '../../domain/history';
import {METERS_PER_DISTANCE_UNIT} from '../../domain/units';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import type {RangeTotals} from '../../queries/history';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatNumber} from '../../utils/format';

/** With more bars than this, only some of them have room for a label. */
const MAX_LABELLED_BAR_COUNT = 7;
const SPARSE_LABEL_COUNT = 4;
const LABEL_FORMATS: Record<BucketUnit, string> = {
  day: DATE_FORMATS.dayAndMonth,
  week: DATE_FORMATS.dayAndMonth,
  month: DATE_FORMATS.shortMonth,
  year: 'YYYY',
};

function formatAxisLabel(date: string, unit: BucketUnit, index: number, barCount: number): string {
  if (unit === 'day' && barCount <= MAX_LABELLED_BAR_COUNT) {
    return moment(date).format(DATE_FORMATS.shortWeekday);
  }
  const step = Math.ceil(barCount / SPARSE_LABEL_COUNT);
  return index % step === Math.floor((step - 1) / 2)
    ? moment(date).format(LABEL_FORMATS[unit])
    : '';
}

/** Distance per bucket, or minutes when the workouts have no distance. */
export function TotalsChart({days, dateRange}: RangeTotals) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const today = useToday();
  const bucketUnit = selectBucketUnit(dateRange);
  const buckets = buildBuckets(days, dateRange);
  const isDuration = days.length > 0 && days.every(day => day.distanceM === 0);
  const getValue = ({distanceM, movingS}: Totals): number =>
    isDuration ? movingS / 60 : distanceM / METERS_PER_DISTANCE_UNIT[units];
  const highestBucket = maxBy(buckets, getValue);

  const bars = buckets.map((bucket, index): Bar => {
    const value = getValue(bucket);
    const isCurrent = bucket.firstDate <= today && today <= bucket.lastDate;
    const hasValueLabel = buckets.length <= MAX_LABELLED_BAR_COUNT || bucket === highestBucket;
    const fractionDigits = isDuration || value >= 100 ? 0 : 1;
    return {
      value,
      color: isCurrent ? 'primary' : 'chartMuted',
      label: formatAxisLabel(bucket.firstDate, bucketUnit, index, buckets.length),
      valueLabel: value > 0 && hasValueLabel ? formatNumber(value, fractionDigits) : undefined,
    };
  });
  const description = t(`history.chart.${bucketUnit}`, {
    unit: t(`history.chartUnit.${isDuration ? 'duration' : units}`),
  });

  return (
    <Column gap={2}>
      <BarChart accessibilityLabel={description} bars={bars} height={72} />
      <AppText aria-hidden variant="caption" color="textMuted" align="center">
        {description}
      </AppText>
    </Column>
  );
}
