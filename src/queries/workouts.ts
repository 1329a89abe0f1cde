import {type QueryClient, useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useServices} from '../core/contexts';
import type {Track} from '../domain/track/trackPoint';
import type {Workout} from '../domain/workout';
import {
  findWorkout,
  listLoggedActivityTypeIds,
  listWorkouts,
  listWorkoutsBetween,
} from '../services/database/workoutQueries';
import {LOCAL_QUERY_KEY} from './queryClient';

/** Queries under this key are refetched whenever a workout changes in SQLite. */
export const WORKOUTS_QUERY_KEY = [LOCAL_QUERY_KEY, 'workouts'];

export async function invalidateWorkoutQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone would reuse a first read that started before the change.
  await queryClient.cancelQueries({queryKey: WORKOUTS_QUERY_KEY});
  await queryClient.invalidateQueries({queryKey: WORKOUTS_QUERY_KEY});
}

/** The data is null for a workout that was deleted. */
export function useWorkoutQuery(workoutId: string): UseQueryResult<Workout | null> {
  const {database} = useServices();
  return useQuery({
    queryKey: [...WORKOUTS_QUERY_KEY, 'detail', workoutId],
    queryFn: () => findWorkout(database, workoutId),
  });
}

export function useRecentWorkoutsQuery(limit: number): UseQueryResult<Workout[]> {
  const {database} = useServices();
  return useQuery({
    queryKey: [...WORKOUTS_QUERY_KEY, 'recent', limit],
    queryFn: () => listWorkouts(database, {limit}),
  });
}

export function useWorkoutsBetweenQuery(
  firstDate: string,
  lastDate: string,
): UseQueryResult<Workout[]> {
  const {database} = useServices();
  return useQuery({
    queryKey: [...WORKOUTS_QUERY_KEY, 'between', firstDate, lastDate],
    queryFn: () => listWorkoutsBetween(database, firstDate, lastDate),
  });
}

/** The most recently used type first. */
export function useLoggedActivityTypeIds(): number[] {
  const {database} = useServices();
  const query = useQuery({
    queryKey: [...WORKOUTS_QUERY_KEY, 'activityTypeIds'],
    queryFn: () => listLoggedActivityTypeIds(database),
    initialData: [],
  });
  return query.data;
}

/** The untrimmed track. The data is null for a workout without one. */
export function useTrackQuery(workout: Workout): UseQueryResult<Track | null> {
  const {workouts} = useServices();
  const {id, hasTrack, trackVersion} = workout;
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'tracks', id, hasTrack, trackVersion],
    queryFn: () => (hasTrack ? workouts.loadTrack(id) : null),
    // A stored track loads offline. A download that fails offline pauses until reconnection.
    networkMode: 'offlineFirst',
    retry: 1,
    staleTime: Infinity,
    structuralSharing: false,
  });
}
