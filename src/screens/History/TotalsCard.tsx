import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {Row} from '../../components/Layout';
import {QueryBoundary} from '../../components/QueryBoundary';
import {SegmentedControl} from '../../components/SegmentedControl';
import {CardSkeleton} from '../../components/Skeleton';
import {StatValue} from '../../components/StatValue';
import {
  getPeriodRange,
  HISTORY_PERIODS,
  type HistoryPeriod,
  sumTotals,
  type Totals,
  type WorkoutFilter,
} from '../../domain/history';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {useRangeTotalsQuery} from '../../queries/history';
import {formatDistance, formatHoursAndMinutes, formatNumber} from '../../utils/format';
import {TotalsChart} from './TotalsChart';

/** From this distance on, a decimal would not fit the column. */
const MIN_WHOLE_DISTANCE_M = 100_000;

interface TotalsCardProps {
  filter: WorkoutFilter;
  period: HistoryPeriod;
  onPeriodChange(period: HistoryPeriod): void;
}

function TotalStats({distanceM, movingS, workoutCount}: Totals) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const fractionDigits = distanceM < MIN_WHOLE_DISTANCE_M ? 1 : 0;
  return (
    <Row isWrapping gap={12} justify="space-between">
      <StatValue
        label={t('metrics.distance')}
        {...formatDistance(distanceM, units, fractionDigits)}
      />
      <StatValue label={t('metrics.time')} value={formatHoursAndMinutes(movingS)} />
      <StatValue label={t('history.workouts')} value={formatNumber(workoutCount)} />
    </Row>
  );
}

/** The totals of the filter's date range, or else of the chosen period. */
export function TotalsCard({filter, period, onPeriodChange}: TotalsCardProps) {
  const {t} = useTranslation();
  const today = useToday();
  const dateRange = filter.dateRange ?? getPeriodRange(period, today);
  const totalsQuery = useRangeTotalsQuery({...filter, dateRange});
  return (
    <QueryBoundary query={totalsQuery} skeleton={<CardSkeleton />}>
      {totals => (
        <Card>
          {!filter.dateRange && (
            <SegmentedControl
              label={t('history.period')}
              options={HISTORY_PERIODS.map(value => ({
                value,
                label: t(`history.periods.${value}`),
              }))}
              value={period}
              onChange={onPeriodChange}
            />
          )}
          <TotalStats {...sumTotals(totals.days)} />
          <TotalsChart {...totals} />
        </Card>
      )}
    </QueryBoundary>
  );
}
