import {type QueryClient, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useServices} from '../core/contexts';
import {applyLike, type Audience, type SharedWorkout} from '../domain/community';
import {buildLikeRequest, fetchSharedWorkout, fetchSharedWorkouts} from '../services/api/feed.api';
import {
  type CachedPages,
  listPageItems,
  type PagedList,
  updatePagedItem,
  usePagedQuery,
} from './paging';
import {enqueueRequest} from './requestQueue';

export const SHARED_WORKOUTS_QUERY_KEY = ['sharedWorkouts'];
const LISTS_QUERY_KEY = [...SHARED_WORKOUTS_QUERY_KEY, 'lists'];

function getSharedWorkoutKey(workoutId: string): string[] {
  return [...SHARED_WORKOUTS_QUERY_KEY, 'details', workoutId];
}

/** The workouts of `personId`, or the feed when that is null. */
export function useSharedWorkoutList(personId: string | null): PagedList<SharedWorkout> {
  const {api} = useServices();
  return usePagedQuery([...LISTS_QUERY_KEY, personId], cursor =>
    fetchSharedWorkouts(api, personId, cursor),
  );
}

/** A workout from a cached list opens at once, also offline, and the lists follow its changes. */
export function useSharedWorkoutQuery(workoutId: string): UseQueryResult<SharedWorkout | null> {
  const {api, queryClient} = useServices();
  const query = useQuery({
    queryKey: getSharedWorkoutKey(workoutId),
    queryFn: () => fetchSharedWorkout(api, workoutId),
    initialData: () =>
      queryClient
        .getQueriesData<CachedPages<SharedWorkout>>({queryKey: LISTS_QUERY_KEY})
        .flatMap(([, data]) => listPageItems(data))
        .find(({id}) => id === workoutId),
    staleTime: 0,
  });
  const fetchedWorkout = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined;

  useEffect(() => {
    if (fetchedWorkout !== undefined) {
      updatePagedItem(queryClient, LISTS_QUERY_KEY, workoutId, () => fetchedWorkout);
    }
  }, [queryClient, workoutId, fetchedWorkout]);

  return query;
}

export function useSharedPreviewQuery(
  workoutId: string,
  audience: Audience,
): UseQueryResult<SharedWorkout | null> {
  const {api} = useServices();
  return useQuery({
    queryKey: [...getSharedWorkoutKey(workoutId), audience],
    queryFn: () => fetchSharedWorkout(api, workoutId, audience),
    staleTime: 0,
  });
}

export function updateCachedWorkout(
  queryClient: QueryClient,
  workoutId: string,
  updateWorkout: (workout: SharedWorkout) => SharedWorkout,
): void {
  updatePagedItem(queryClient, LISTS_QUERY_KEY, workoutId, updateWorkout);
  queryClient.setQueriesData<SharedWorkout | null>(
    {queryKey: getSharedWorkoutKey(workoutId)},
    workout => workout && updateWorkout(workout),
  );
}

/** The change shows at once, and is sent when the server can be reached. */
export function useToggleLike({id, isLiked}: SharedWorkout): () => void {
  const {queryClient} = useServices();
  return () => {
    enqueueRequest(queryClient, buildLikeRequest(id, !isLiked), [SHARED_WORKOUTS_QUERY_KEY]);
    updateCachedWorkout(queryClient, id, workout => applyLike(workout, !isLiked));
  };
}
