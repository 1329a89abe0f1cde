import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {type Query, QueryClient} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import type {KeyValueStore} from '../platform/storage';
import type {Unsubscribe} from '../platform/subscription';
import {isTransientError} from '../services/api/apiError';
import {REQUEST_QUEUE_KEY} from '../services/api/requestQueue';

const STALE_TIME_MS = 30_000;
const CACHE_TIME_MS = 14 * 24 * 3600 * 1000;
const MAX_RETRY_COUNT = 2;
const PERSIST_THROTTLE_MS = 250;

/** Queries under this key read the phone itself: they run offline and are not persisted. */
export const LOCAL_QUERY_KEY = 'local';
/** Queries under this key are refetched whenever a workout changes in SQLite. */
export const WORKOUTS_QUERY_KEY = [LOCAL_QUERY_KEY, 'workouts'];

function isServerQuery(query: Query): boolean {
  return query.queryKey[0] !== LOCAL_QUERY_KEY;
}

/** Unlike the library's default, this keeps a query's data after a failed refetch. */
function shouldPersistQuery(query: Query): boolean {
  const ageMs = Date.now() - query.state.dataUpdatedAt;
  const isWithinCacheTime = ageMs < CACHE_TIME_MS || query.meta?.isKeptOffline === true;
  return isServerQuery(query) && query.state.data !== undefined && isWithinCacheTime;
}

/** Spread into the options of a query whose data must stay available offline indefinitely. */
export const KEEP_OFFLINE = {gcTime: Infinity, meta: {isKeptOffline: true}};

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_TIME_MS,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // Offline, a mutation fails at once. A write that can wait uses `enqueueRequest` instead.
      mutations: {networkMode: 'always', gcTime: 0},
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

export async function restoreQueryCache(
  queryClient: QueryClient,
  storage: KeyValueStore,
): Promise<void> {
  const persister = createAsyncStoragePersister({storage});
  await persistQueryClientRestore({queryClient, persister, maxAge: Infinity});
  // The cache is shown at once and refreshed, however recently it was stored.
  await queryClient.invalidateQueries({refetchType: 'none'});
}

/** Persists the cache and the request queue, and reacts to focus and reconnection, until stopped. */
export function startQueryClient(queryClient: QueryClient, storage: KeyValueStore): Unsubscribe {
  queryClient.mount();
  const stopPersisting = persistQueryClientSubscribe({
    queryClient,
    persister: createAsyncStoragePersister({storage, throttleTime: PERSIST_THROTTLE_MS}),
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: ({options, state}) =>
        options.mutationKey?.[0] === REQUEST_QUEUE_KEY && state.status === 'pending',
    },
  });
  return () => {
    stopPersisting();
    queryClient.unmount();
    queryClient.clear();
  };
}

export async function invalidateWorkoutQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone would reuse a first read that started before the change.
  await queryClient.cancelQueries({queryKey: WORKOUTS_QUERY_KEY});
  await queryClient.invalidateQueries({queryKey: WORKOUTS_QUERY_KEY});
}

export function invalidateServerQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({predicate: isServerQuery});
}
