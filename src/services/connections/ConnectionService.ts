import {focusManager} from '@tanstack/react-query';
import {Mutex} from 'async-mutex';
import {union, without} from 'lodash';
import type {StoreApi} from 'zustand/vanilla';

import {i18n} from '../../core/i18n';
import {
  type Connection,
  HEALTH_CONNECTION_IDS,
  type HealthConnectionId,
  MANUFACTURER_APP_NAMES,
  type WatchManufacturer,
} from '../../domain/connections/connection';
import type {Workout} from '../../domain/workout';
import {combineSubscriptions, type Unsubscribe} from '../../platform/subscription';
import type {CoreServices} from '../coreServices';
import {readJsonValue, writeJsonValue} from '../database/keyValueQueries';
import {findWorkout} from '../database/workoutQueries';
import type {NewWorkout} from '../database/workoutWrites';
import type {WatchState} from '../watch/WatchService';
import {ConnectionRegistry} from './ConnectionRegistry';
import {reportDeviceChange} from './deviceReports';
import {exportHealthWorkout, type HealthExportResult} from './healthExport';
import {type HealthConnection, importHealthWorkouts} from './healthImport';
import {syncNutritionDays} from './nutritionSync';
import {findWatchConnection} from './watchConnection';

/** The exports that were waiting at Disconnect. Connecting again resumes them. */
const INTERRUPTED_EXPORTS_KEY = 'interruptedHealthExports';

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
  async addConnection(
    id: HealthConnectionId,
    manufacturer: WatchManufacturer | null = null,
  ): Promise<void> {
    const {healthStore, permissions} = this.services.adapters;
    const name = manufacturer
      ? MANUFACTURER_APP_NAMES[manufacturer]
      : i18n.t(`connections.${id}.title`, {store: healthStore.name});
    await permissions.requestPermission('health');
    const pendingIds = id === 'healthStore' ? await this.listWaitingExportIds() : [];
    const initialState = {lastSyncAtMs: null, errorCode: null, cursor: null, pendingIds};
    this.registry.setConnection(id, {...initialState, name, manufacturer});
    if (manufacturer) {
      this.updateExcludedManufacturers(manufacturers => without(manufacturers, manufacturer));
    }
    await this.syncConnection(id);
  }

  removeConnection(id: HealthConnectionId): void {
    const {manufacturer, pendingIds} = this.registry.findConnection(id) ?? {};
    if (id === 'healthStore' && pendingIds) {
      writeJsonValue(this.services.database, INTERRUPTED_EXPORTS_KEY, pendingIds).catch(() => {
        // Storage is full. Each workout can still be exported from its own menu.
      });
    }
    this.registry.setConnection(id, undefined);
    if (manufacturer) {
      this.updateExcludedManufacturers(manufacturers => union(manufacturers, [manufacturer]));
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

  /** Works without a connection. */
  async exportWorkout(workout: Workout): Promise<HealthExportResult> {
    const status = await this.services.adapters.permissions.requestPermission('health');
    return status === 'granted'
      ? this.mutex.runExclusive(() => exportHealthWorkout(this.services, workout))
      : 'refused';
  }

  private async listWaitingExportIds(): Promise<string[]> {
    const {database} = this.services;
    const interruptedIds = await readJsonValue<string[]>(database, INTERRUPTED_EXPORTS_KEY);
    return this.registry.findConnection('healthStore')?.pendingIds ?? interruptedIds ?? [];
  }

  /** The health store connection would otherwise go on importing a disconnected manufacturer's workouts. */
  private updateExcludedManufacturers(
    updateManufacturers: (manufacturers: WatchManufacturer[]) => WatchManufacturer[],
  ): void {
    const manufacturers = this.registry.findConnection('healthStore')?.excludedManufacturers ?? [];
    this.registry.updateConnection('healthStore', {
      excludedManufacturers: updateManufacturers(manufacturers),
    });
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
      return null;
    }
    let isWritable = true;
    // The user may allow writing but not reading.
    await importHealthWorkouts(this.services, this.registry, id).finally(async () => {
      isWritable = await this.exportPendingWorkouts(id);
    });
    return isWritable ? null : 'healthReadOnly';
  }

  /** Returns false if the store refuses to write. The workouts then stay pending. */
  private async exportPendingWorkouts(id: HealthConnectionId): Promise<boolean> {
    const getPendingIds = (): string[] => this.registry.findConnection(id)?.pendingIds ?? [];
    // Newest first, so that a workout which the store keeps refusing cannot block later ones.
    for (const workoutId of [...getPendingIds()].reverse()) {
      const workout = await findWorkout(this.services.database, workoutId);
      // A different id means that it was merged into a workout which existed already.
      if (
        workout?.id === workoutId &&
        (await exportHealthWorkout(this.services, workout)) === 'refused'
      ) {
        return false;
      }
      this.registry.updateConnection(id, {pendingIds: without(getPendingIds(), workoutId)});
    }
    return true;
  }
}
