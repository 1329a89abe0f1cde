import {focusManager, onlineManager} from '@tanstack/react-query';
import {Mutex} from 'async-mutex';
import {createStore} from 'zustand/vanilla';

import {combineSubscriptions, type Unsubscribe} from '../../platform/subscription';
import {pullChanges} from './pullChanges';
import {pushChanges} from './pushChanges';
import {isInitialDownload, readSyncCursor} from './syncCursor';
import type {SyncDependencies} from './syncDependencies';

const RETRY_INTERVAL_MS = 30_000;

interface SyncState {
  /**
   * The database may hold only some of the account's workouts. It stays true through failures,
   * offline periods and restarts, until this phone has stored the last page once.
   */
  isInitialDownload: boolean;
  /** Why the last attempt failed. Offline there is no attempt. */
  error: unknown;
}

/** Keeps the workouts in SQLite and on the server equal. docs/sync.md describes the protocol. */
export class WorkoutSync {
  readonly store = createStore<SyncState>(() => ({isInitialDownload: true, error: null}));
  private readonly mutex = new Mutex();
  private queuedSync: Promise<void> | null = null;

  constructor(private readonly dependencies: SyncDependencies) {}

  async loadState(): Promise<void> {
    const cursor = await readSyncCursor(this.dependencies.database);
    this.store.setState({isInitialDownload: isInitialDownload(cursor)});
  }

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
        this.store.setState({error});
      }
    });
    return this.queuedSync;
  }

  private async exchangeChanges(): Promise<void> {
    // The first pull detects a restored server before anything is pushed to it.
    let hasChanges = await pullChanges(this.dependencies);
    this.store.setState({isInitialDownload: false});
    const failedIds: string[] = [];
    // A later pull can detect a restore too, which makes every workout pending again.
    while (await pushChanges(this.dependencies, failedIds)) {
      hasChanges = true;
      await pullChanges(this.dependencies);
    }
    if (hasChanges) {
      // Records, plans and the feed are derived from workouts.
      this.dependencies.cache.invalidateServerData();
    }
    if (failedIds.length > 0) {
      throw new Error(`the server failed on the mutations of workouts ${failedIds.join(', ')}`);
    }
  }
}
