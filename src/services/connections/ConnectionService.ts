import {focusManager} from '@tanstack/react-query';
import {Mutex} from 'async-mutex';
import {isMatch, union, without} from 'lodash';
import type {StoreApi} from 'zustand/vanilla';

import {i18n} from '../../core/i18n';
import {
  type Connection,
  HEALTH_CONNECTION_IDS,
  type HealthConnectionId,
  includesSource,
  MAKER_APP_NAMES,
  type SourceFilter,
  type WatchMaker,
} from '../../domain/connections/connection';
import type {Workout} from '../../domain/workout';
import {combineSubscriptions, type Unsubscribe} from '../../platform/subscription';
import type {CoreServices} from '../coreServices';
import {findWorkout} from '../database/workoutQueries';
import type {NewWorkout} from '../database/workoutWrites';
import type {WatchState} from '../watch/WatchService';
import {ConnectionRegistry} from './ConnectionRegistry';
import {getDeviceId, reportDeviceChange} from './deviceReports';
import {exportHealthWorkout, importHealthWorkout, isAwaitingSamples} from './healthWorkouts';
import {syncNutritionDays} from './nutritionSync';
import {findWatchConnection} from './watchConnection';

interface HealthConnection extends Connection, SourceFilter {
  cursor: string | null;
  /** The workouts that await export. */
  pendingIds: string[];
}

/** The three connections that use the health store. They sync one at a time. */
export class ConnectionService {
  readonly registry: ConnectionRegistry<HealthConnectionId, HealthConnection>;
  private readonly mutex = new Mutex();

  constructor(
    private readonly services: CoreServices,
    private readonly watchStore: StoreApi<WatchState>,
  ) {
    this.registry = new ConnectionRegistry(services, 'healthConnections');
  }

  startService(): Unsubscribe {
    const {adapters, workouts} = this.services;
    const queueExport = (workout: NewWorkout): void => this.queueExport(workout);
    workouts.events.on('created', queueExport);
    this.mutex.runExclusive(() => this.registry.loadConnections());
    this.syncAllConnections();
    return combineSubscriptions([
      focusManager.subscribe(isFocused => isFocused && this.syncAllConnections()),
      adapters.backgroundFetch.scheduleTask(() => this.syncInBackground()),
      this.watchStore.subscribe((state, previousState) =>
        reportDeviceChange(
          this.services,
          'watch',
          findWatchConnection(state),
          findWatchConnection(previousState),
        ),
      ),
      () => workouts.events.off('created', queueExport),
      () => this.registry.closeRegistry(),
    ]);
  }

  /** A refused permission leaves the connection in its error state, until a later sync succeeds. */
  async addConnection(id: HealthConnectionId, maker: WatchMaker | null = null): Promise<void> {
    const {healthStore, permissions} = this.services.adapters;
    const name = maker
      ? MAKER_APP_NAMES[maker]
      : i18n.t(`connections.${id}.title`, {store: healthStore.name});
    await permissions.requestPermission('health');
    const initialState = {lastSyncAtMs: null, errorCode: null, cursor: null, pendingIds: []};
    this.registry.setConnection(id, {...initialState, name, maker});
    if (maker) {
      this.updateExcludedMakers(makers => without(makers, maker));
    }
    await this.syncConnection(id);
  }

  removeConnection(id: HealthConnectionId): void {
    const maker = this.registry.findConnection(id)?.maker;
    this.registry.setConnection(id, undefined);
    if (maker) {
      this.updateExcludedMakers(makers => union(makers, [maker]));
    }
  }

  /** Never rejects: a failure is put in the connection's `errorCode`. */
  syncConnection(id: HealthConnectionId): Promise<void> {
    this.registry.beginSync(id);
    return this.mutex.runExclusive(async () => {
      const errorCode = await this.exchangeData(id).catch(() => 'healthFailed' as const);
      this.registry.finishSync(id, errorCode);
    });
  }

  async syncAllConnections(): Promise<void> {
    const {healthStore} = this.services.adapters;
    await this.mutex.waitForUnlock();
    for (const id of HEALTH_CONNECTION_IDS) {
      // If the check itself fails, the sync runs and records the error.
      if (
        this.registry.findConnection(id) &&
        (await healthStore.isAccessible().catch(() => true))
      ) {
        await this.syncConnection(id);
      }
    }
  }

  async syncInBackground(): Promise<void> {
    await this.syncAllConnections();
    await this.services.workoutSync.syncWorkouts();
  }

  /** Works without a connection. Returns false if the user does not allow writing. */
  async exportWorkout(workout: Workout): Promise<boolean> {
    const status = await this.services.adapters.permissions.requestPermission('health');
    return (
      status === 'granted' &&
      this.mutex.runExclusive(() => exportHealthWorkout(this.services, workout))
    );
  }

  /** The health store connection would otherwise go on importing a disconnected maker's workouts. */
  private updateExcludedMakers(updateMakers: (makers: WatchMaker[]) => WatchMaker[]): void {
    const makers = this.registry.findConnection('healthStore')?.excludedMakers ?? [];
    this.registry.updateConnection('healthStore', {excludedMakers: updateMakers(makers)});
  }

  private queueExport({id, fields}: NewWorkout): void {
    const pendingIds = this.registry.findConnection('healthStore')?.pendingIds;
    if (pendingIds && fields.source !== 'import') {
      this.registry.updateConnection('healthStore', {pendingIds: union(pendingIds, [id])});
      this.syncAllConnections();
    }
  }

  private async exchangeData(id: HealthConnectionId): Promise<Connection['errorCode']> {
    if (!this.registry.findConnection(id)) {
      return null;
    }
    const status = await this.services.adapters.permissions.checkPermission('health');
    if (status !== 'granted') {
      return status === 'unavailable' ? 'healthUnavailable' : 'healthDenied';
    }
    if (id === 'nutrition') {
      await syncNutritionDays(this.services);
    } else {
      // The user may allow writing but not reading.
      await this.importWorkouts(id).finally(() => this.exportPendingWorkouts(id));
    }
    return null;
  }

  /**
   * The cursor is stored after each page, so an interrupted import continues from there. It stays
   * before a workout that failed or awaits samples; later pages are read from `unstoredCursor`.
   * A workout's error is thrown only after the last page.
   */
  private async importWorkouts(id: HealthConnectionId, unstoredCursor?: string): Promise<void> {
    const connection = this.registry.findConnection(id);
    if (!connection) {
      return;
    }
    const {cursor, maker} = connection;
    const isCurrent = (): boolean =>
      isMatch(this.registry.findConnection(id) ?? {}, {cursor, maker});
    const page = await this.services.adapters.healthStore.listWorkouts(unstoredCursor ?? cursor);
    let canStoreCursor = unstoredCursor === undefined;
    const errors: unknown[] = [];
    for (const entry of page.entries) {
      if (!isCurrent() || !includesSource(connection, entry.sourceId)) {
        continue;
      }
      try {
        await importHealthWorkout(this.services, entry, getDeviceId(this.services, id));
        canStoreCursor &&= !(await isAwaitingSamples(this.services, entry));
      } catch (error) {
        errors.push(error);
        canStoreCursor = false;
      }
    }
    // The user may have disconnected, or connected another maker, during the page.
    if (!isCurrent()) {
      return;
    }
    if (canStoreCursor) {
      this.registry.updateConnection(id, {cursor: page.nextCursor});
    }
    if (page.hasMore) {
      await this.importWorkouts(id, canStoreCursor ? undefined : page.nextCursor);
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  private async exportPendingWorkouts(id: HealthConnectionId): Promise<void> {
    const getPendingIds = (): string[] => this.registry.findConnection(id)?.pendingIds ?? [];
    // Newest first, so that a workout which the store keeps refusing cannot block later ones.
    for (const workoutId of [...getPendingIds()].reverse()) {
      const workout = await findWorkout(this.services.database, workoutId);
      // A different id means that it was merged into a workout which existed already.
      if (workout?.id === workoutId) {
        await exportHealthWorkout(this.services, workout);
      }
      this.registry.updateConnection(id, {pendingIds: without(getPendingIds(), workoutId)});
    }
  }
}
