import {isEqual} from 'lodash';

import {fetchChanges, fetchNewestWorkouts, type WorkoutChanges} from '../api/workouts.api';
import {applyServerTombstone, applyServerWorkout, markEverythingUnsynced} from './serverChanges';
import {retryWorkoutsOverQuota} from './storageQuota';
import {isInitialDownload, readSyncCursor, type SyncCursor, writeSyncCursor} from './syncCursor';
import type {SyncDependencies} from './syncDependencies';

async function pullNewestWorkouts({api, database, cache}: SyncDependencies): Promise<void> {
  const newestWorkouts = await fetchNewestWorkouts(api);
  await database.runTransaction(async transaction => {
    for (const workout of newestWorkouts) {
      await applyServerWorkout(transaction, workout);
    }
  });
  await cache.invalidateWorkouts();
}

function isServerRestored(cursor: SyncCursor, page: WorkoutChanges): boolean {
  return cursor.syncEpoch !== page.syncEpoch || cursor.revision > page.lastRevision;
}

async function restartSync({database}: SyncDependencies, cursor: SyncCursor): Promise<void> {
  await database.runTransaction(async transaction => {
    await markEverythingUnsynced(transaction);
    await writeSyncCursor(transaction, cursor);
  });
}

async function storePage(
  {database, cache}: SyncDependencies,
  page: WorkoutChanges,
  previousCursor: SyncCursor | null,
): Promise<void> {
  const cursor: SyncCursor = {
    syncEpoch: page.syncEpoch,
    revision: page.lastRevision,
    isInitialDownload: isInitialDownload(previousCursor) && page.hasMore,
  };
  if (isEqual(cursor, previousCursor)) {
    return;
  }
  await database.runTransaction(async transaction => {
    for (const workout of page.workouts) {
      await applyServerWorkout(transaction, workout);
    }
    for (const tombstone of page.tombstones) {
      await applyServerTombstone(transaction, tombstone);
    }
    if (page.tombstones.length > 0) {
      await retryWorkoutsOverQuota(transaction);
    }
    await writeSyncCursor(transaction, cursor);
  });
  cache.invalidateWorkouts();
}

/** Stores every page of changes after the cursor. Returns whether there were any. */
export async function pullChanges(dependencies: SyncDependencies): Promise<boolean> {
  let hasChanges = false;
  let hasMore = true;
  while (hasMore) {
    const cursor = await readSyncCursor(dependencies.database);
    if (!cursor) {
      await pullNewestWorkouts(dependencies);
    }
    const afterRevision = cursor?.revision ?? 0;
    const page = await fetchChanges(dependencies.api, afterRevision);
    if (cursor && isServerRestored(cursor, page)) {
      await restartSync(dependencies, {...cursor, syncEpoch: page.syncEpoch, revision: 0});
    } else {
      await storePage(dependencies, page, cursor);
      hasChanges ||= page.lastRevision > afterRevision;
      hasMore = page.hasMore;
    }
  }
  return hasChanges;
}
