import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {useServices} from '../core/contexts';
import {
  type DateRange,
  type DayTotals,
  groupWorkoutsByWeek,
  selectBucketUnit,
  type WorkoutFilter,
  type WorkoutWeek,
} from '../domain/history';
import type {Workout} from '../domain/workout';
import {listDayTotals, listWorkouts, type WorkoutCursor} from '../services/database/workoutQueries';
import {prepareSearch} from '../services/database/workoutSearch';
import {WORKOUTS_QUERY_KEY} from './workouts';

const PAGE_SIZE = 30;

export interface RangeTotals {
  dateRange: DateRange;
  days: DayTotals[];
}

interface WorkoutPage {
  workouts: Workout[];
  dateRange: DateRange | undefined;
}

function selectWeeks({pages}: InfiniteData<WorkoutPage>): WorkoutWeek[] {
  return groupWorkoutsByWeek(
    pages.flatMap(page => page.workouts),
    pages[0]?.dateRange,
  );
}

export function useWorkoutWeeksQuery(filter: WorkoutFilter): UseInfiniteQueryResult<WorkoutWeek[]> {
  const {database} = useServices();
  return useInfiniteQuery({
    queryKey: [...WORKOUTS_QUERY_KEY, 'history', filter],
    queryFn: async ({pageParam}) => {
      await prepareSearch(database, filter);
      const workouts = await listWorkouts(database, {limit: PAGE_SIZE, cursor: pageParam, filter});
      return {workouts, dateRange: filter.dateRange};
    },
    initialPageParam: undefined as WorkoutCursor | undefined,
    getNextPageParam: page => page.workouts[PAGE_SIZE - 1],
    select: selectWeeks,
    placeholderData: keepPreviousData,
  });
}

/** The totals of all that `filter` matches, as finely as a chart of `chartRange` needs them. */
export function useRangeTotalsQuery(
  filter: WorkoutFilter,
  chartRange: DateRange,
): UseQueryResult<RangeTotals> {
  const {database} = useServices();
  const isByMonth = ['month', 'year'].includes(selectBucketUnit(chartRange));
  return useQuery({
    queryKey: [...WORKOUTS_QUERY_KEY, 'totals', filter, chartRange],
    queryFn: async () => {
      await prepareSearch(database, filter);
      return {dateRange: chartRange, days: await listDayTotals(database, filter, {isByMonth})};
    },
    placeholderData: keepPreviousData,
  });
}
