import {MutationObserver, type QueryClient, type QueryKey} from '@tanstack/react-query';

import {getErrorStatus, isTransientError} from '../core/apiError';
import {showErrorToast} from '../core/toast';
import type {ApiClient} from '../services/api/apiClient';
import type {ApiRequest} from '../services/api/requests';

interface QueueEntry {
  request: ApiRequest;
  /** Refetched afterwards, which also rolls back the optimistic update of a refused request. */
  invalidatedKeys: QueryKey[];
}

export const REQUEST_QUEUE_KEY = 'requestQueue';

export function configureRequestQueue(queryClient: QueryClient, api: ApiClient): void {
  const staleKeys: QueryKey[] = [];

  queryClient.setMutationDefaults([REQUEST_QUEUE_KEY], {
    // Mutations that share a scope run one at a time, in order.
    scope: {id: REQUEST_QUEUE_KEY},
    networkMode: 'online',
    mutationFn: async (entry: QueueEntry) => {
      // Sign-out empties the mutation cache but leaves retry timers running, and the next sign-in
      // sends the stored copy of the request.
      if (queryClient.isMutating({predicate: ({state}) => state.variables === entry})) {
        await api.request(entry.request);
      }
    },
    // After a 401 the request stays queued, and is restored when the user signs in again.
    retry: (_, error) => isTransientError(error) || getErrorStatus(error) === 401,
    onError: showErrorToast,
    onSettled: (_data, _error, {invalidatedKeys}) => {
      staleKeys.push(...invalidatedKeys);
      // Refetching earlier would undo the optimistic updates of the requests that still wait.
      if (queryClient.isMutating({mutationKey: [REQUEST_QUEUE_KEY]}) === 1) {
        staleKeys.splice(0).forEach(queryKey => queryClient.invalidateQueries({queryKey}));
      }
    },
  });
}

/**
 * Sends `request` now, or when the server can next be reached, across restarts. It must be safe to
 * send twice. A refusal shows a toast.
 */
export function enqueueRequest(
  queryClient: QueryClient,
  request: ApiRequest,
  invalidatedKeys: QueryKey[],
): void {
  // A refetch that is already in flight would overwrite the caller's optimistic update.
  invalidatedKeys.forEach(queryKey =>
    queryClient.cancelQueries({queryKey, predicate: query => query.state.data !== undefined}),
  );
  new MutationObserver<void, Error, QueueEntry>(queryClient, {mutationKey: [REQUEST_QUEUE_KEY]})
    .mutate({request, invalidatedKeys})
    .catch(() => {
      // `onError` has reported it.
    });
}

/** Continues the restored requests, including one that was in flight when the app was killed. */
export function resumeRequestQueue(queryClient: QueryClient): void {
  const mutations = queryClient.getMutationCache().findAll({mutationKey: [REQUEST_QUEUE_KEY]});
  Promise.allSettled(mutations.map(mutation => mutation.continue()));
}

export function listQueuedRequests(queryClient: QueryClient): ApiRequest[] {
  return queryClient
    .getMutationCache()
    .findAll({mutationKey: [REQUEST_QUEUE_KEY], status: 'pending'})
    .map(mutation => (mutation.state.variables as QueueEntry).request);
}
