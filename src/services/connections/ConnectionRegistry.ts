import {union, without} from 'lodash';
import {createStore} from 'zustand/vanilla';

import type {Connection, ConnectionId} from '../../domain/connections/connection';
import type {CoreServices} from '../coreServices';
import {readJsonValue, writeJsonValue} from '../database/keyValueQueries';
import {reportDeviceChange} from './deviceReports';

interface RegistryState<Id extends ConnectionId, Entry> {
  connections: Partial<Record<Id, Entry>>;
  syncingIds: Id[];
}

/** A group of this phone's connections: stored in SQLite, and reported to the server. */
export class ConnectionRegistry<Id extends ConnectionId, Entry extends Connection> {
  readonly store = createStore<RegistryState<Id, Entry>>(() => ({connections: {}, syncingIds: []}));
  private isOpen = true;

  constructor(
    private readonly services: CoreServices,
    private readonly storageKey: string,
  ) {}

  async loadConnections(): Promise<void> {
    const {database} = this.services;
    const connections = await readJsonValue<Partial<Record<Id, Entry>>>(database, this.storageKey);
    if (connections) {
      this.store.setState({connections});
    }
  }

  /** At sign-out. Work that is still running then finds no connection, and stops. */
  closeRegistry(): void {
    this.isOpen = false;
  }

  findConnection(id: Id): Entry | undefined {
    return this.isOpen ? this.store.getState().connections[id] : undefined;
  }

  /** `undefined` disconnects. */
  setConnection(id: Id, connection: Entry | undefined): void {
    reportDeviceChange(this.services, id, connection, this.findConnection(id));
    const connections = {...this.store.getState().connections, [id]: connection};
    writeJsonValue(this.services.database, this.storageKey, connections).catch(() => {
      // Storage is full. The state stays in memory, and the next change writes all of it.
    });
    this.store.setState({connections});
  }

  /** Does nothing after a disconnection. */
  updateConnection(id: Id, changes: Partial<Entry> | Partial<Connection>): void {
    const connection = this.findConnection(id);
    if (connection) {
      this.setConnection(id, {...connection, ...changes});
    }
  }

  isSyncing(id: Id): boolean {
    return this.store.getState().syncingIds.includes(id);
  }

  beginSync(id: Id): void {
    this.store.setState(({syncingIds}) => ({syncingIds: union(syncingIds, [id])}));
  }

  finishSync(id: Id, errorCode: Connection['errorCode']): void {
    const lastSyncAtMs = this.services.adapters.clock.getTimeMs();
    this.updateConnection(id, errorCode ? {errorCode} : {errorCode, lastSyncAtMs});
    this.store.setState(({syncingIds}) => ({syncingIds: without(syncingIds, id)}));
  }
}
