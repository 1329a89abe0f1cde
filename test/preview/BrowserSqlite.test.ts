import initSqlJs from 'sql.js';

import {replayJournal} from '../../dev/preview/adapters/BrowserSqlite';

it('opens without the transaction that a reload interrupted', async () => {
  const {Database} = await initSqlJs();
  const database = new Database();
  const statements = ['CREATE TABLE runs (id)', 'BEGIN', 'INSERT INTO runs VALUES (1)', 'COMMIT'];
  const interruptedStatements = ['BEGIN', 'INSERT INTO runs VALUES (2)'];

  replayJournal(
    database,
    [...statements, ...interruptedStatements].map(sql => [sql, []]),
  );

  expect(new Database(database.export()).exec('SELECT id FROM runs')[0].values).toEqual([[1]]);
});
