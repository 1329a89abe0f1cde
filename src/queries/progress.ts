import {keepPreviousData, skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useServices} from '../core/contexts';
import {RUN_ACTIVITY_TYPE_IDS} from '../domain/activityCatalog';
import type {DateRange, DayTotals} from '../domain/history';
import {groupIntoAreas, type RunArea} from '../domain/progress/runMap';
import type {RunTotals} from '../domain/progress/trophies';
import type {Workout} from '../domain/workout';
import {fetchProgress, fetchRunMap, type Progress} from '../services/api/progress.api';
import type {Schemas} from '../services/api/schemas';
import {
  findFirstWorkoutDate,
  listEarlierCourseRuns,
  listRunPolylines,
  listWorkoutWeekIndexes,
  sumRunTotals,
} from '../services/database/progressQueries';
import {listDayTotals} from '../services/database/workoutQueries';
import {KEEP_OFFLINE} from './queryClient';
import {useRecordSourceFilter} from './records';
import {WORKOUTS_QUERY_KEY} from './workouts';

export interface CurrentProgress extends Progress {
  /** `fitness` is null because the run that it rested on no longer counts. */
  isFitnessOutdated: boolean;
}

/** Leaves out what rests on a workout that was deleted or excluded since the server's response. */
export function useProgressQuery(): UseQueryResult<CurrentProgress> {
  const {api} = useServices();
  const options = {queryKey: ['progress'], queryFn: () => fetchProgress(api), ...KEEP_OFFLINE};
  const {fitness, yearBests = []} = useQuery(options).data ?? {};
  const isIncluded = useRecordSourceFilter(fitness ? [fitness, ...yearBests] : yearBests);
  return useQuery({
    ...options,
    select: progress => {
      const isFitnessOutdated = progress.fitness !== null && !isIncluded(progress.fitness);
      return {
        ...progress,
        isFitnessOutdated,
        fitness: isFitnessOutdated ? null : progress.fitness,
        yearBests: progress.yearBests.filter(isIncluded),
      };
    },
  });
}

/** The data is null without any workout. */
export function useFirstWorkoutDateQuery(): UseQueryResult<string | null> {
  const {database} = useServices();
  return useQuery({
    queryKey: [...WORKOUTS_QUERY_KEY, 'firstDate'],
    queryFn: () => findFirstWorkoutDate(database),
  });
}

export function useRunDaysQuery(dateRange: DateRange): UseQueryResult<DayTotals[]> {
  const {database} = useServices();
  return useQuery({
    queryKey: [...WORKOUTS_QUERY_KEY, 'runDays', dateRange],
    queryFn: () => listDayTotals(database, {dateRange, activityTypeIds: RUN_ACTIVITY_TYPE_IDS}),
  });
}

export function useRunTotalsQuery(): UseQueryResult<RunTotals> {
  const {database} = useServices();
  return useQuery({
    queryKey: [...WORKOUTS_QUERY_KEY, 'runTotals'],
    queryFn: () => sumRunTotals(database),
  });
}

export function useWorkoutWeekIndexesQuery(): UseQueryResult<number[]> {
  const {database} = useServices();
  return useQuery({
    queryKey: [...WORKOUTS_QUERY_KEY, 'weekIndexes'],
    queryFn: () => listWorkoutWeekIndexes(database),
  });
}

export function useEarlierCourseRunsQuery(run: Workout): UseQueryResult<Workout[]> {
  const {database} = useServices();
  return useQuery({
    queryKey: [...WORKOUTS_QUERY_KEY, 'course', run.id, run.summaryPolyline, run.distanceM],
    queryFn: () => listEarlierCourseRuns(database, run),
  });
}

export function useRunMapQuery(): UseQueryResult<Schemas['RunMapResponse']> {
  const {api} = useServices();
  return useQuery({queryKey: ['runMap'], queryFn: () => fetchRunMap(api), ...KEEP_OFFLINE});
}

/** The lines come from the summaries in SQLite, so the map downloads no track. */
export function useRunAreasQuery(workoutIds: string[] | undefined): UseQueryResult<RunArea[]> {
  const {database} = useServices();
  return useQuery({
    queryKey: [...WORKOUTS_QUERY_KEY, 'runAreas', workoutIds],
    queryFn: workoutIds
      ? async () => groupIntoAreas(await listRunPolylines(database, workoutIds))
      : skipToken,
    placeholderData: keepPreviousData,
  });
}
