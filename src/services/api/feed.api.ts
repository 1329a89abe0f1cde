import type {Audience, SharedWorkout, WorkoutComment} from '../../domain/community';
import type {ApiClient} from './apiClient';
import {
  type ApiRequest,
  buildRequest,
  type Page,
  type PageCursor,
  resolveNotFoundAsNull,
  sendRequest,
} from './requests';
import type {Schemas} from './schemas';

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

export function fetchComments(
  api: ApiClient,
  workoutId: string,
  cursor: PageCursor,
): Promise<Page<WorkoutComment>> {
  return sendRequest(api, 'GET /shared-workouts/{workout_id}/comments', {
    path: {workout_id: workoutId},
    query: {cursor},
  });
}

export function buildLikeRequest(workoutId: string, isLiked: boolean): ApiRequest {
  return buildRequest(`${isLiked ? 'PUT' : 'DELETE'} /shared-workouts/{workout_id}/like`, {
    path: {workout_id: workoutId},
  });
}

export function buildCommentRequest(workoutId: string, data: Schemas['CommentCreate']): ApiRequest {
  return buildRequest('POST /shared-workouts/{workout_id}/comments', {
    path: {workout_id: workoutId},
    body: data,
  });
}

export function buildCommentDeletionRequest(commentId: string): ApiRequest {
  return buildRequest('DELETE /comments/{comment_id}', {path: {comment_id: commentId}});
}
