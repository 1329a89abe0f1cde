import {Mutex} from 'async-mutex';
import {sql} from 'drizzle-orm';
import {drizzle, type SqliteRemoteDatabase} from 'drizzle-orm/sqlite-proxy';

import type {SqlExecutor, SqliteDriver} from '../../platform/storage';
import {MIGRATIONS} from './migrations';

/** The database, or a transaction on it. */
export type QueryRunner = Omit<SqliteRemoteDatabase, 'transaction'>;

export interface Database extends QueryRunner {
  /** Inside `work`, use `transaction` only: a query on the database waits until `work` ends. */
  runTransaction<T>(work: (transaction: QueryRunner) => Promise<T>): Promise<T>;
}

/** Keeps an unrelated statement from running inside, and being rolled back with, a transaction. */
const connectionMutex = new Mutex();

function createQueryRunner(executeSql: SqlExecutor): QueryRunner {
  return drizzle(
    async (statement, parameters, method) => {
      const rows = await executeSql(statement, parameters);
      return {rows: method === 'get' ? rows[0]! : rows};
    },
    // The proxy driver reads `casing` from its third argument only.
    undefined,
    {casing: 'snake_case'},
  );
}

function createDatabase(executeSql: SqlExecutor): Database {
  const transaction = createQueryRunner(executeSql);
  const queryRunner = createQueryRunner((statement, parameters) =>
    connectionMutex.runExclusive(() => executeSql(statement, parameters)),
  );
  const runTransaction: Database['runTransaction'] = work =>
    connectionMutex.runExclusive(async () => {
      await transaction.run(sql`BEGIN`);
      try {
        const result = await work(transaction);
        await transaction.run(sql`COMMIT`);
        return result;
      } catch (error) {
        await transaction.run(sql`ROLLBACK`).catch(() => {
          // SQLite has already rolled back after some errors, such as SQLITE_FULL.
        });
        throw error;
      }
    });
  return Object.assign(queryRunner, {runTransaction});
}

export async function migrateDatabase(database: Database, migrations: string[][]): Promise<void> {
  await database.runTransaction(async transaction => {
    const [appliedCount] = await transaction.get<[number]>(sql`PRAGMA user_version`);
    if (appliedCount >= migrations.length) {
      return;
    }
    for (const statement of migrations.slice(appliedCount).flat()) {
      await transaction.run(sql.raw(statement));
    }
    await transaction.run(sql.raw(`PRAGMA user_version = ${migrations.length}`));
  });
}

export function getDatabaseName(userId: string): string {
  return `waypace-${userId}.sqlite`;
}

/** Each account has its own file, so no query can return another account's data. */
export async function openAccountDatabase(sqlite: SqliteDriver, userId: string): Promise<Database> {
  const database = createDatabase(await sqlite.openDatabase(getDatabaseName(userId)));
  await migrateDatabase(database, MIGRATIONS);
  return database;
}
