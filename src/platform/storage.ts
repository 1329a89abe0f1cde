export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

/** Runs one statement and returns its rows as arrays of column values. */
export type SqlExecutor = (sql: string, parameters: SqlValue[]) => Promise<unknown[][]>;

export interface SqliteDriver {
  /** Opening the same name again returns an executor on the same connection. */
  openDatabase(name: string): Promise<SqlExecutor>;
  deleteDatabase(name: string): Promise<void>;
}
