/** The files in `fixtures/` were written by release 1.0.0. Never edit or regenerate them. */
import {readFileSync} from 'node:fs';
import path from 'node:path';

import {getDatabaseName} from '../../src/services/database/database';
import {flushPromises} from '../support/flushPromises';
import {startPhone} from '../support/testPhone';
import keyValues from './fixtures/keyValueStore.json';
import content from './fixtures/phoneContent.json';

const DATABASE_DUMP = readFileSync(path.join(__dirname, 'fixtures/phoneDatabase2.sql'), 'utf8');

/** Launches the current app, offline, on the storage that the released app left. */
export async function startUpgradedPhone() {
  const phone = await startPhone({isSignedIn: false});
  const {clock, keyValueStore, networkStatus, sqlite} = phone.adapters;
  const executeSql = await sqlite.openDatabase(getDatabaseName(phone.server.user.id));
  await executeSql(DATABASE_DUMP, []);
  for (const [key, value] of Object.entries(keyValues)) {
    await keyValueStore.setItem(key, value);
  }
  content.serverWorkouts.forEach(workout => phone.server.workouts.set(workout.id, workout));
  phone.server.revision = content.serverWorkouts.length;
  clock.setTime(content.savedAtMs);
  networkStatus.store.setState({isOnline: false});
  await phone.restartApp();
  await flushPromises();
  return phone;
}
