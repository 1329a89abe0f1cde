import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {Row} from '../../components/Layout';
import {QueryBoundary} from '../../components/QueryBoundary';
import {CardSkeleton} from '../../components/Skeleton';
import {StatValue} from '../../components/StatValue';
import {
  getAllTimeRange,
  type HistoryPeriod,
  sumTotals,
  type Totals,
  type WorkoutFilter,
} from '../../domain/history';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {useRangeTotalsQuery} from '../../queries/history';
import {formatDistance, formatHoursAndMinutes, formatNumber} from '../../utils/format';
import {MonthCalendar} from './MonthCalendar';
import {PeriodControls} from './PeriodControls';
import {TotalsChart} from './TotalsChart';

/** From this distance on, a decimal would not fit the column. */
const MIN_WHOLE_DISTANCE_M = 100_000;

interface TotalsCardProps {
  filter: WorkoutFilter;
  /** Null while the user's own dates apply. */
  period: HistoryPeriod | null;
  firstWorkoutDate: string;
  /** Only the numbers, so that search results stay in view. */
  isCompact: boolean;
  onPeriodChange(period: HistoryPeriod): void;
  onDaySelect(date: string): void;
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

export function TotalsCard({
  filter,
  period,
  firstWorkoutDate,
  isCompact,
  onPeriodChange,
  onDaySelect,
}: TotalsCardProps) {
  const today = useToday();
  const chartRange = filter.dateRange ?? getAllTimeRange(firstWorkoutDate, today);
  const totalsQuery = useRangeTotalsQuery(filter, chartRange);
  const hasChart = !isCompact && chartRange.firstDate !== chartRange.lastDate;
  return (
    <QueryBoundary query={totalsQuery} skeleton={<CardSkeleton />}>
      {totals => (
        <Card>
          {period && !isCompact && (
            <PeriodControls
              period={period}
              firstWorkoutDate={firstWorkoutDate}
              onChange={onPeriodChange}
            />
          )}
          <TotalStats {...sumTotals(totals.days)} />
          {period?.unit === 'month' ? (
            <MonthCalendar days={totals.days} dateRange={chartRange} onDaySelect={onDaySelect} />
          ) : (
            hasChart && <TotalsChart {...totals} />
          )}
        </Card>
      )}
    </QueryBoundary>
  );
}
