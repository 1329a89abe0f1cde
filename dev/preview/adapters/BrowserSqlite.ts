import {clear, createStore, get, promisifyRequest, set, type UseStore, values} from 'idb-keyval';
import {findLastIndex} from 'lodash';
import type {Database, SqlJsStatic} from 'sql.js';

import type {SqlExecutor, SqliteDriver, SqlValue} from '../../../src/platform/storage';
import {executeStatement} from '../../fakes/MemorySqlite';

const SNAPSHOT_KEY = 'snapshot';

type JournalEntry = [sql: string, parameters: SqlValue[]];

/** Leaves out a transaction that a reload interrupted: `export` throws while one is open. */
export function replayJournal(database: Database, journal: JournalEntry[]): void {
  const index = findLastIndex(journal, ([sql]) => /^(begin|commit|rollback)$/i.test(sql));
  const isInterrupted = journal[index]?.[0].toUpperCase() === 'BEGIN';
  for (const entry of isInterrupted ? journal.slice(0, index) : journal) {
    executeStatement(database, ...entry);
  }
}

/**
 * sql.js, made durable in IndexedDB: each write is appended to a journal before it returns, and
 * opening the database folds the journal into a new snapshot.
 */
export class BrowserSqlite implements SqliteDriver {
  private readonly executors = new Map<string, SqlExecutor>();

  constructor(private readonly engine: SqlJsStatic) {}

  async openDatabase(name: string): Promise<SqlExecutor> {
    const executor =
      this.executors.get(name) ?? (await this.createExecutor(createStore(name, name)));
    this.executors.set(name, executor);
    return executor;
  }

  async deleteDatabase(name: string): Promise<void> {
    this.executors.delete(name);
    await clear(createStore(name, name));
  }

  private async createExecutor(store: UseStore): Promise<SqlExecutor> {
    const database = await this.restoreDatabase(store);
    let entryCount = 0;
    return async (sql, parameters) => {
      const rows = executeStatement(database, sql, parameters);
      if (!/^select/i.test(sql)) {
        await set(entryCount++, [sql, parameters] satisfies JournalEntry, store);
      }
      return rows;
    };
  }

  private async restoreDatabase(store: UseStore): Promise<Database> {
    const database = new this.engine.Database(await get<Uint8Array>(SNAPSHOT_KEY, store));
    const journal = (await values<JournalEntry>(store)).filter(value => Array.isArray(value));
    replayJournal(database, journal);
    const snapshot = database.export();
    await store('readwrite', objectStore => {
      objectStore.clear();
      objectStore.put(snapshot, SNAPSHOT_KEY);
      return promisifyRequest(objectStore.transaction);
    });
    return database;
  }
}
