import {getTableConfig} from 'drizzle-orm/sqlite-core';
import {snakeCase} from 'lodash';
import initSqlJs from 'sql.js';

import {MemorySqlite} from '../../../dev/fakes/MemorySqlite';
import {migrateDatabase, openAccountDatabase} from '../../../src/services/database/database';
import {readJsonValue, writeJsonValue} from '../../../src/services/database/keyValueQueries';
import {MIGRATIONS} from '../../../src/services/database/migrations';
import * as tables from '../../../src/services/database/schema';
import {findWorkout} from '../../../src/services/database/workoutQueries';
import {insertWorkout} from '../../../src/services/database/workoutWrites';
import {buildWorkoutFields, NOW_MS} from '../../support/builders';

const ADD_COLUMN = 'ALTER TABLE workouts ADD COLUMN weather TEXT';

async function openDatabaseWithWorkout() {
  const database = await openAccountDatabase(new MemorySqlite(await initSqlJs()), 'user-1');
  await insertWorkout(
    database,
    {id: 'workout-1', fields: buildWorkoutFields(), track: null},
    NOW_MS,
  );
  return database;
}

it.each(Object.keys(tables))(
  'migrates to the columns that the schema declares for %s',
  async key => {
    const database = await openDatabaseWithWorkout();
    const {name, columns} = getTableConfig(tables[key]);

    const rows = await database.values(
      `SELECT name, lower(type), "notnull" FROM pragma_table_info('${name}')`,
    );

    expect(rows).toEqual(
      columns.map(column => [snakeCase(column.name), column.getSQLType(), Number(column.notNull)]),
    );
  },
);

it('keeps stored workouts through a later migration', async () => {
  const database = await openDatabaseWithWorkout();

  await migrateDatabase(database, [...MIGRATIONS, [ADD_COLUMN]]);

  expect(await findWorkout(database, 'workout-1')).toMatchObject({title: 'Morning run'});
});

it('applies nothing of a migration that fails', async () => {
  const database = await openDatabaseWithWorkout();

  await expect(
    migrateDatabase(database, [...MIGRATIONS, [ADD_COLUMN, 'INVALID']]),
  ).rejects.toThrow();

  await expect(database.values('SELECT weather FROM workouts')).rejects.toThrow();
});

it('does not roll back a write that was made during a failing transaction', async () => {
  const database = await openDatabaseWithWorkout();

  await Promise.allSettled([
    database.runTransaction(transaction => transaction.run('INVALID')),
    writeJsonValue(database, 'key', 'kept'),
  ]);

  expect(await readJsonValue(database, 'key')).toBe('kept');
});
