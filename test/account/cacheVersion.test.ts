import {readJsonValue, writeJsonValue} from '../../src/services/database/keyValueQueries';
import {flushPromises} from '../support/flushPromises';
import {startPhone} from '../support/testPhone';
import {enqueueUserUpdate, listUserUpdates} from './sessionSupport';

async function startPhoneWithOtherCacheVersion() {
  const phone = await startPhone();
  phone.adapters.networkStatus.setOnline(false);
  await enqueueUserUpdate(phone, {weeklyGoalM: 30_000});
  const {database} = phone.services;
  await phone.runtime.stopRuntime();
  const storedCache = await readJsonValue(database, 'queryCache');
  await writeJsonValue(database, 'queryCache', {...storedCache, version: 0});
  await phone.restartApp();
  return phone;
}

it('drops the responses of another cache version', async () => {
  const phone = await startPhoneWithOtherCacheVersion();

  expect(phone.services.findAthlete()).toBeNull();
});

it('keeps the queued requests of another cache version', async () => {
  const phone = await startPhoneWithOtherCacheVersion();

  phone.adapters.networkStatus.setOnline(true);
  await flushPromises();

  expect(listUserUpdates(phone)).toEqual([{weeklyGoalM: 30_000}]);
});
