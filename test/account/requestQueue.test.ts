import {timeoutManager} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';

import {readJsonValue} from '../../src/services/database/keyValueQueries';
import {flushPromises} from '../support/flushPromises';
import {HttpError} from '../support/InMemoryServer';
import {startPhone} from '../support/testPhone';
import {
  enqueueUserUpdate,
  listUserUpdates,
  SECOND_USER_ID,
  signOut,
  switchAccount,
} from './sessionSupport';

const FIRST_RETRY_DELAY_MS = 1000;

async function startPhoneWithOfflineUpdate() {
  const phone = await startPhone();
  phone.adapters.networkStatus.setOnline(false);
  await enqueueUserUpdate(phone, {units: 'imperial'});
  return phone;
}

/** The server's request log is cleared after the failed attempt. */
async function startPhoneWithFailedUpdate(status: number) {
  const phone = await startPhone();
  const restoreHandler = phone.server.failEndpoint('PUT /me', new HttpError(status));
  await enqueueUserUpdate(phone, {units: 'imperial'});
  restoreHandler();
  phone.server.requests.length = 0;
  return phone;
}

it('sends an offline change once, across restarts', async () => {
  const phone = await startPhoneWithOfflineUpdate();
  await phone.restartApp();

  phone.adapters.networkStatus.setOnline(true);
  await flushPromises();
  await phone.restartApp();
  await flushPromises();

  expect(listUserUpdates(phone)).toEqual([{units: 'imperial'}]);
});

it('keeps the order of changes made before and after a restart', async () => {
  const phone = await startPhoneWithOfflineUpdate();
  await enqueueUserUpdate(phone, {maxHr: 190});
  await phone.restartApp();
  await enqueueUserUpdate(phone, {units: 'metric'});

  phone.adapters.networkStatus.setOnline(true);
  await flushPromises();

  expect(listUserUpdates(phone)).toEqual([{units: 'imperial'}, {maxHr: 190}, {units: 'metric'}]);
});

it('retries after a server fault', async () => {
  const phone = await startPhoneWithFailedUpdate(503);

  await waitFor(() => expect(listUserUpdates(phone)).toEqual([{units: 'imperial'}]));
});

it('stores a failed request without its access token', async () => {
  const phone = await startPhoneWithFailedUpdate(503);

  const storedCache = await readJsonValue(phone.services.database, 'queryCache');

  expect(JSON.stringify(storedCache)).not.toContain('Bearer');
});

it('runs no timer loop while a restored request waits offline', async () => {
  const phone = await startPhoneWithOfflineUpdate();
  await phone.restartApp();
  await flushPromises();
  const setTimeoutSpy = jest.spyOn(timeoutManager, 'setTimeout');

  await flushPromises();

  expect(setTimeoutSpy).not.toHaveBeenCalledWith(expect.anything(), 0);
});

it('drops a refused request and sends the next', async () => {
  const phone = await startPhoneWithFailedUpdate(422);

  await enqueueUserUpdate(phone, {maxHr: 190});

  expect(listUserUpdates(phone)).toEqual([{maxHr: 190}]);
});

it('sends a request that met a 401 once after the next sign-in', async () => {
  const phone = await startPhoneWithFailedUpdate(401);
  await signOut(phone);

  await phone.signIn();
  await enqueueUserUpdate(phone, {units: 'metric'});
  await new Promise(resolve => setTimeout(resolve, FIRST_RETRY_DELAY_MS));

  expect(listUserUpdates(phone)).toEqual([{units: 'imperial'}, {units: 'metric'}]);
});

it("does not send one account's change as another account", async () => {
  const phone = await startPhoneWithOfflineUpdate();

  await switchAccount(phone, SECOND_USER_ID);
  await flushPromises();

  expect(listUserUpdates(phone)).toEqual([]);
});
