import type {CommentThread, WorkoutComment} from '../../domain/community';
import type {ApiClient} from './apiClient';
import {type ApiRequest, buildRequest, type Page, type PageCursor, sendRequest} from './requests';
import type {Schemas} from './schemas';

export function fetchComments(
  api: ApiClient,
  {kind, id}: CommentThread,
  cursor: PageCursor,
): Promise<Page<WorkoutComment>> {
  const query = {cursor};
  return kind === 'workout'
    ? sendRequest(api, 'GET /shared-workouts/{workout_id}/comments', {
        path: {workout_id: id},
        query,
      })
    : sendRequest(api, 'GET /challenges/{challenge_id}/comments', {
        path: {challenge_id: id},
        query,
      });
}

export function buildCommentRequest(
  {kind, id}: CommentThread,
  body: Schemas['CommentCreate'],
): ApiRequest {
  return kind === 'workout'
    ? buildRequest('POST /shared-workouts/{workout_id}/comments', {path: {workout_id: id}, body})
    : buildRequest('POST /challenges/{challenge_id}/comments', {path: {challenge_id: id}, body});
}

export function buildCommentDeletionRequest(
  {kind, id}: CommentThread,
  commentId: string,
): ApiRequest {
  return kind === 'workout'
    ? buildRequest('DELETE /comments/{comment_id}', {path: {comment_id: commentId}})
    : buildRequest('DELETE /challenges/{challenge_id}/comments/{comment_id}', {
        path: {challenge_id: id, comment_id: commentId},
      });
}
