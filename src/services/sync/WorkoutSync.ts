import {focusManager, onlineManager, type QueryClient} from '@tanstack/react-query';
import {Mutex} from 'async-mutex';
import {chunk} from 'lodash';
import {createStore} from 'zustand/vanilla';

import {invalidateServerQueries, invalidateWorkoutQueries} from '../../core/queryClient';
import type {Clock} from '../../platform/clock';
import {combineSubscriptions, type Unsubscribe} from '../../platform/subscription';
import type {ApiClient} from '../api/apiClient';
import {getErrorStatus} from '../api/apiError';
import {
  fetchChanges,
  fetchNewestWorkouts,
  type MutationResult,
  pushMutations,
  type WorkoutChanges,
  type WorkoutMutation,
} from '../api/workouts.api';
import type {Database} from '../database/database';
import {readJsonValue, writeJsonValue} from '../database/keyValueQueries';
import {buildNextBatch} from './pendingMutations';
import {
  applyMutationResult,
  applyServerTombstone,
  applyServerWorkout,
  markEverythingUnsynced,
} from './serverChanges';

const RETRY_INTERVAL_MS = 30_000;
const CURSOR_KEY = 'syncCursor';
const TOO_LARGE_RESULT: MutationResult = {
  status: 'rejected',
  fieldErrors: [{field: 'track', code: 'content_too_large', message: 'the upload got status 413'}],
};

interface SyncCursor {
  syncEpoch: string;
  revision: number;
}

export interface SyncState {
  /** A new phone is fetching the account's workouts, so its database holds only some of them. */
  isInitialDownload: boolean;
  /** Why the last attempt failed. */
  error: unknown;
}

interface Dependencies {
  api: ApiClient;
  clock: Clock;
  database: Database;
  queryClient: QueryClient;
}

/** Keeps the workouts in SQLite and on the server equal. docs/sync.md describes the protocol. */
export class WorkoutSync {
  readonly store = createStore<SyncState>(() => ({isInitialDownload: false, error: null}));
  private readonly mutex = new Mutex();
  private queuedSync: Promise<void> | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  /** Syncs now, on reconnection, on return to the foreground, and periodically after a failure. */
  startService(): Unsubscribe {
    this.syncWorkouts();
    return combineSubscriptions([
      onlineManager.subscribe(() => this.syncWorkouts()),
      focusManager.subscribe(isFocused => isFocused && this.syncWorkouts()),
      this.dependencies.clock.startInterval(
        () => this.store.getState().error && this.syncWorkouts(),
        RETRY_INTERVAL_MS,
      ),
    ]);
  }

  /** Never rejects: a failure is put in `store`. Calls made during a sync share the next one. */
  syncWorkouts(): Promise<void> {
    this.queuedSync ??= this.mutex.runExclusive(async () => {
      this.queuedSync = null;
      if (!onlineManager.isOnline()) {
        return;
      }
      try {
        await this.exchangeChanges();
        this.store.setState({error: null});
      } catch (error) {
        this.store.setState({error, isInitialDownload: false});
      }
    });
    return this.queuedSync;
  }

  private async exchangeChanges(): Promise<void> {
    // The first pull detects a restored server before anything is pushed to it.
    let hasChanges = await this.pullChanges();
    this.store.setState({isInitialDownload: false});
    // A later pull can detect a restore too, which makes every workout pending again.
    while (await this.pushChanges()) {
      hasChanges = true;
      await this.pullChanges();
    }
    if (hasChanges) {
      // Records, plans and the feed are derived from workouts.
      invalidateServerQueries(this.dependencies.queryClient);
    }
  }

  private async pushChanges(): Promise<boolean> {
    const {clock, database, queryClient} = this.dependencies;
    const mutations = await buildNextBatch(database, clock.getTimeMs());
    if (mutations.length === 0) {
      return false;
    }
    const results = await this.sendBatch(mutations);
    await database.runTransaction(async transaction => {
      for (const [index, mutation] of mutations.entries()) {
        await applyMutationResult(transaction, mutation, results[index]!);
      }
    });
    invalidateWorkoutQueries(queryClient);
    await this.pushChanges();
    return true;
  }

  /** A proxy's body limit may be below the batch size, and must not block the other workouts. */
  private async sendBatch(mutations: WorkoutMutation[]): Promise<MutationResult[]> {
    try {
      return await pushMutations(this.dependencies.api, mutations);
    } catch (error) {
      if (getErrorStatus(error) !== 413) {
        throw error;
      }
      if (mutations.length === 1) {
        return [TOO_LARGE_RESULT];
      }
      const [firstHalf, secondHalf] = chunk(mutations, Math.ceil(mutations.length / 2));
      return [...(await this.sendBatch(firstHalf!)), ...(await this.sendBatch(secondHalf!))];
    }
  }

  private async pullChanges(): Promise<boolean> {
    const {api, database} = this.dependencies;
    const cursor = await readJsonValue<SyncCursor>(database, CURSOR_KEY);
    if (!cursor) {
      await this.pullNewestWorkouts();
    }
    const changes = await fetchChanges(api, cursor?.revision ?? 0);
    if (
      cursor &&
      (cursor.syncEpoch !== changes.syncEpoch || cursor.revision > changes.lastRevision)
    ) {
      await this.restartFromEpoch(changes.syncEpoch);
      return this.pullChanges();
    }
    if (cursor?.revision === changes.lastRevision) {
      return false;
    }
    await this.storeChanges(changes);
    if (changes.hasMore) {
      await this.pullChanges();
    }
    return changes.lastRevision > 0;
  }

  private async pullNewestWorkouts(): Promise<void> {
    const {api, database, queryClient} = this.dependencies;
    this.store.setState({isInitialDownload: true});
    const newestWorkouts = await fetchNewestWorkouts(api);
    await database.runTransaction(async transaction => {
      for (const workout of newestWorkouts) {
        await applyServerWorkout(transaction, workout);
      }
    });
    await invalidateWorkoutQueries(queryClient);
  }

  private async storeChanges(changes: WorkoutChanges): Promise<void> {
    const cursor: SyncCursor = {syncEpoch: changes.syncEpoch, revision: changes.lastRevision};
    await this.dependencies.database.runTransaction(async transaction => {
      for (const workout of changes.workouts) {
        await applyServerWorkout(transaction, workout);
      }
      for (const tombstone of changes.tombstones) {
        await applyServerTombstone(transaction, tombstone);
      }
      await writeJsonValue(transaction, CURSOR_KEY, cursor);
    });
    invalidateWorkoutQueries(this.dependencies.queryClient);
  }

  private async restartFromEpoch(syncEpoch: string): Promise<void> {
    const cursor: SyncCursor = {syncEpoch, revision: 0};
    await this.dependencies.database.runTransaction(async transaction => {
      await markEverythingUnsynced(transaction);
      await writeJsonValue(transaction, CURSOR_KEY, cursor);
    });
  }
}
