import type {Audience, SharedWorkout} from '../../domain/community';
import type {ApiClient} from './apiClient';
import {
  type ApiRequest,
  buildRequest,
  type Page,
  type PageCursor,
  resolveNotFoundAsNull,
  sendRequest,
} from './requests';

/** The workouts of `personId`, or the feed when that is null. */
export function fetchSharedWorkouts(
  api: ApiClient,
  personId: string | null,
  cursor: PageCursor,
): Promise<Page<SharedWorkout>> {
  const query = {cursor};
  return personId
    ? sendRequest(api, 'GET /people/{person_id}/workouts', {path: {person_id: personId}, query})
    : sendRequest(api, 'GET /feed', {query});
}

export function fetchSharedWorkout(
  api: ApiClient,
  workoutId: string,
  audience?: Audience,
): Promise<SharedWorkout | null> {
  return resolveNotFoundAsNull(
    sendRequest(api, 'GET /shared-workouts/{workout_id}', {
      path: {workout_id: workoutId},
      query: {audience},
    }),
  );
}

export function buildLikeRequest(workoutId: string, isLiked: boolean): ApiRequest {
  return buildRequest(`${isLiked ? 'PUT' : 'DELETE'} /shared-workouts/{workout_id}/like`, {
    path: {workout_id: workoutId},
  });
}
