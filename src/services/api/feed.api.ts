import type {SharedWorkout, WorkoutComment} from '../../domain/community';
import type {ApiClient} from './apiClient';
import {fetchOrNull, fetchPage, type Page, type PageCursor} from './fetching';
import type {QueuedRequest} from './requestQueue';
import type {Schemas} from './schemas';

/** The workouts of `personId`, or the feed when that is null. */
export function fetchSharedWorkouts(
  api: ApiClient,
  personId: string | null,
  cursor: PageCursor,
): Promise<Page<SharedWorkout>> {
  return fetchPage(api, personId ? `/people/${personId}/workouts` : '/feed', {cursor});
}

export function fetchSharedWorkout(
  api: ApiClient,
  workoutId: string,
): Promise<SharedWorkout | null> {
  return fetchOrNull(api, `/shared-workouts/${workoutId}`);
}

export function fetchComments(
  api: ApiClient,
  workoutId: string,
  cursor: PageCursor,
): Promise<Page<WorkoutComment>> {
  return fetchPage(api, `/shared-workouts/${workoutId}/comments`, {cursor});
}

export function buildLikeRequest(workoutId: string, isLiked: boolean): QueuedRequest {
  return {method: isLiked ? 'PUT' : 'DELETE', url: `/shared-workouts/${workoutId}/like`};
}

export function buildCommentRequest(
  workoutId: string,
  data: Schemas['CommentCreate'],
): QueuedRequest {
  return {method: 'POST', url: `/shared-workouts/${workoutId}/comments`, data};
}

export function buildCommentDeletionRequest(commentId: string): QueuedRequest {
  return {method: 'DELETE', url: `/comments/${commentId}`};
}
