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
  type WorkoutFilter,
  type WorkoutWeek,
} from '../domain/history';
import type {Workout} from '../domain/workout';
import {listDayTotals, listWorkouts, type WorkoutCursor} from '../services/database/workoutQueries';
import {WORKOUTS_QUERY_KEY} from './workouts';

const PAGE_SIZE = 30;

export interface RangeTotals {
  dateRange: DateRange;
  days: DayTotals[];
}

function selectWeeks({pages}: InfiniteData<Workout[]>): WorkoutWeek[] {
  return groupWorkoutsByWeek(pages.flat());
}

export function useWorkoutWeeksQuery(filter: WorkoutFilter): UseInfiniteQueryResult<WorkoutWeek[]> {
  const {database} = useServices();
  return useInfiniteQuery({
    queryKey: [...WORKOUTS_QUERY_KEY, 'history', filter],
    queryFn: ({pageParam}) => listWorkouts(database, {limit: PAGE_SIZE, cursor: pageParam, filter}),
    initialPageParam: undefined as WorkoutCursor | undefined,
    getNextPageParam: page => page[PAGE_SIZE - 1],
    select: selectWeeks,
  });
}

export function useRangeTotalsQuery(
  filter: WorkoutFilter & {dateRange: DateRange},
): UseQueryResult<RangeTotals> {
  const {database} = useServices();
  return useQuery({
    queryKey: [...WORKOUTS_QUERY_KEY, 'totals', filter],
    queryFn: async () => ({
      dateRange: filter.dateRange,
      days: await listDayTotals(database, filter),
    }),
    placeholderData: keepPreviousData,
  });
}
