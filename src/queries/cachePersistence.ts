/** Keeps the server's responses and the request queue in SQLite, for offline use. */
import {
  dehydrate,
  type DehydratedState,
  hydrate,
  type Mutation,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import {throttle} from 'lodash';

import {combineSubscriptions, type Unsubscribe} from '../platform/subscription';
import type {Database} from '../services/database/database';
import {readJsonValue, writeJsonValue} from '../services/database/keyValueQueries';
import {CACHE_TIME_MS, isServerQuery} from './queryClient';
import {REQUEST_QUEUE_KEY} from './requestQueue';

const STORAGE_KEY = 'queryCache';
const WRITE_THROTTLE_MS = 500;
/**
 * Increment this when the app can no longer use a stored response. The next launch then drops all
 * responses, the profile included, so it needs a connection; queued requests are always kept.
 */
const CACHE_VERSION = 1;

interface StoredCache extends DehydratedState {
  /** Absent in version 1 as release 1.0.0 wrote it. */
  version?: number;
}

function isKeptOffline(query: Query): boolean {
  return query.meta?.isKeptOffline === true;
}

function isQueuedRequest(mutation: Mutation | undefined): boolean {
  return mutation?.options.mutationKey?.[0] === REQUEST_QUEUE_KEY;
}

/** Unlike the library's default, this keeps a query's data after a failed refetch. */
function shouldDehydrateQuery(query: Query): boolean {
  const isExpired = Date.now() - query.state.dataUpdatedAt > CACHE_TIME_MS && !isKeptOffline(query);
  return isServerQuery(query) && query.state.data !== undefined && !isExpired;
}

/** Unlike the library's default, this also keeps a request that is in flight or being retried. */
function shouldDehydrateMutation(mutation: Mutation): boolean {
  return isQueuedRequest(mutation) && mutation.state.status === 'pending';
}

/** A request's error holds its access token, and does not survive JSON as an error. */
function dehydrateWithoutErrors(queryClient: QueryClient): StoredCache {
  const {queries, mutations} = dehydrate(queryClient, {
    shouldDehydrateQuery,
    shouldDehydrateMutation,
  });
  return {
    version: CACHE_VERSION,
    queries: queries.map(query => ({
      ...query,
      state: {...query.state, status: 'success', error: null, fetchFailureReason: null},
    })),
    mutations: mutations.map(mutation => ({
      ...mutation,
      state: {...mutation.state, failureReason: null},
    })),
  };
}

export async function restoreQueryCache(
  queryClient: QueryClient,
  database: Database,
): Promise<void> {
  const storedCache = await readJsonValue<StoredCache>(database, STORAGE_KEY);
  if (storedCache) {
    const {version = 1, queries, mutations} = storedCache;
    hydrate(queryClient, {queries: version === CACHE_VERSION ? queries : [], mutations});
  }
  // The cache is shown at once and refreshed, however recently it was stored.
  await queryClient.invalidateQueries({refetchType: 'none'});
}

/** Queued requests and data kept for offline use are written at once, and the rest is throttled. */
export function startCachePersistence(queryClient: QueryClient, database: Database): Unsubscribe {
  const scheduleWrite = throttle(writeCache, WRITE_THROTTLE_MS, {leading: false});

  function writeCache(): void {
    scheduleWrite.cancel();
    writeJsonValue(database, STORAGE_KEY, dehydrateWithoutErrors(queryClient)).catch(() => {
      // Storage is full. The cache stays in memory, and the next change writes all of it.
    });
  }

  return combineSubscriptions([
    queryClient.getQueryCache().subscribe(event => {
      if (
        event.type === 'updated' &&
        event.action.type === 'success' &&
        isServerQuery(event.query)
      ) {
        if (isKeptOffline(event.query)) {
          writeCache();
        } else {
          scheduleWrite();
        }
      }
    }),
    queryClient.getMutationCache().subscribe(({type, mutation}) => {
      if (type === 'updated' && isQueuedRequest(mutation)) {
        writeCache();
      }
    }),
    writeCache,
  ]);
}
