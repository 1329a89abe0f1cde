import {useIsMutating} from '@tanstack/react-query';
import {get} from 'lodash';
import {v4 as generateUuid} from 'uuid';

import {useAdapters, useServices} from '../core/contexts';
import type {CommentThread, PersonSummary, WorkoutComment} from '../domain/community';
import {
  buildCommentDeletionRequest,
  buildCommentRequest,
  fetchComments,
} from '../services/api/comments.api';
import type {ApiRequest} from '../services/api/requests';
import {CHALLENGES_QUERY_KEY} from './challenges';
import {type CachedPages, type PagedList, updatePagedItem, usePagedQuery} from './paging';
import {enqueueRequest} from './requestQueue';
import {SHARED_WORKOUTS_QUERY_KEY, updateCachedWorkout} from './sharedWorkouts';

const EMPTY_PAGES: CachedPages<WorkoutComment> = {
  pages: [{items: [], nextCursor: null}],
  pageParams: [null],
};

interface Comments extends PagedList<WorkoutComment> {
  addComment(text: string): void;
  deleteComment(commentId: string): void;
}

/** Newest first. Changes show at once, and are sent when the server can be reached. */
export function useComments(
  thread: CommentThread,
  {id: userId, displayName, photoId}: PersonSummary,
): Comments {
  const {api, queryClient} = useServices();
  const {clock} = useAdapters();
  const subjectKey = thread.kind === 'workout' ? SHARED_WORKOUTS_QUERY_KEY : CHALLENGES_QUERY_KEY;
  const queryKey = [...subjectKey, 'comments', thread.id];
  const list = usePagedQuery(queryKey, cursor => fetchComments(api, thread, cursor));

  function enqueueChange(request: ApiRequest, countChange: number): void {
    enqueueRequest(queryClient, request, [subjectKey]);
    updateCachedWorkout(queryClient, thread.id, workout => ({
      ...workout,
      commentCount: workout.commentCount + countChange,
    }));
  }

  function addComment(text: string): void {
    const id = generateUuid();
    const createdAt = new Date(clock.getTimeMs()).toISOString();
    const comment = {id, text, createdAt, author: {id: userId, displayName, photoId}};
    queryClient.setQueryData<CachedPages<WorkoutComment>>(queryKey, (data = EMPTY_PAGES) => ({
      ...data,
      pages: data.pages.map((page, index) =>
        index === 0 ? {...page, items: [comment, ...page.items]} : page,
      ),
    }));
    enqueueChange(buildCommentRequest(thread, {id, text}), 1);
  }

  function deleteComment(commentId: string): void {
    enqueueChange(buildCommentDeletionRequest(thread, commentId), -1);
    updatePagedItem(queryClient, queryKey, commentId, () => null);
  }

  return {...list, addComment, deleteComment};
}

export function useIsCommentQueued(commentId: string): boolean {
  return (
    useIsMutating({predicate: ({state}) => get(state.variables, 'request.data.id') === commentId}) >
    0
  );
}
