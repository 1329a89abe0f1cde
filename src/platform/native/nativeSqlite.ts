import {type DB, open} from '@op-engineering/op-sqlite';
import {memoize} from 'lodash';

import type {SqliteDriver} from '../storage';
import NativeAppSystem from './specs/NativeAppSystem';

function openConnection(name: string): DB {
  const connection = open({name});
  // A recording commits once per second, and in WAL mode each commit is a single append.
  connection.executeSync('PRAGMA journal_mode = WAL');
  // The first read creates the WAL file, which holds health data too.
  connection.executeSync('PRAGMA user_version');
  for (const suffix of ['', '-wal', '-shm']) {
    NativeAppSystem.excludeFromBackup(connection.getDbPath() + suffix);
  }
  return connection;
}

export function createNativeSqlite(): SqliteDriver {
  const getConnection = memoize(openConnection);
  return {
    async openDatabase(name) {
      const connection = getConnection(name);
      return async (sql, parameters) => (await connection.executeRaw(sql, parameters)).rawRows;
    },
    async deleteDatabase(name) {
      const connection = getConnection(name);
      getConnection.cache.delete(name);
      connection.delete();
    },
  };
}
