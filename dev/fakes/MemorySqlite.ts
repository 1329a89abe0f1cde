import type {Database, SqlJsStatic} from 'sql.js';

import type {SqlExecutor, SqliteDriver, SqlValue} from '../../src/platform/storage';

export function executeStatement(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): unknown[][] {
  return database.exec(sql, parameters)[0]?.values ?? [];
}

export class MemorySqlite implements SqliteDriver {
  /** Makes every write fail as it does on a full disk. */
  isFull = false;
  private readonly databases = new Map<string, Database>();

  constructor(private readonly engine: SqlJsStatic) {}

  async openDatabase(name: string): Promise<SqlExecutor> {
    const database = this.databases.get(name) ?? new this.engine.Database();
    this.databases.set(name, database);
    return async (sql, parameters) => {
      if (this.isFull && /^(insert|update)/i.test(sql)) {
        throw new Error('database or disk is full');
      }
      return executeStatement(database, sql, parameters);
    };
  }

  async deleteDatabase(name: string): Promise<void> {
    this.databases.delete(name);
  }
}
