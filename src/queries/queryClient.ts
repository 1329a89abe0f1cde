import {type Query, QueryClient} from '@tanstack/react-query';

import {isTransientError} from '../core/apiError';

const STALE_TIME_MS = 30_000;
export const CACHE_TIME_MS = 14 * 24 * 3600 * 1000;
const MAX_RETRY_COUNT = 2;

/** Queries under this key read the phone itself: they run offline and are not persisted. */
export const LOCAL_QUERY_KEY = 'local';
export function isServerQuery(query: Query): boolean {
  return query.queryKey[0] !== LOCAL_QUERY_KEY;
}

/** Spread into the options of a query whose data must stay available offline indefinitely. */
export const KEEP_OFFLINE = {gcTime: Infinity, meta: {isKeptOffline: true}};

/** For a server query under `LOCAL_QUERY_KEY`, whose result is not worth persisting. */
export const TRANSIENT_QUERY_OPTIONS = {
  networkMode: 'online',
  staleTime: Infinity,
  gcTime: 60_000,
} as const;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_TIME_MS,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // Offline, a mutation fails at once. A write that can wait uses `enqueueRequest` instead.
      mutations: {networkMode: 'always'},
    },
  });
  queryClient.setQueryDefaults([LOCAL_QUERY_KEY], {
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
    retry: false,
  });
  return queryClient;
}

export function invalidateServerQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({predicate: isServerQuery});
}
