import {range} from 'lodash';

import {writeJsonValue} from '../../../src/services/database/keyValueQueries';
import {listDayTotals} from '../../../src/services/database/workoutQueries';
import {buildWorkoutFields} from '../../support/builders';
import {InMemoryServer, NetworkError} from '../../support/InMemoryServer';
import {startPhone, type TestPhone} from '../../support/testPhone';

const CHANGES_ENDPOINT = 'GET /workouts/changes';

/** The account has two pages of workouts, and the request for the second one fails. */
async function startInterruptedDownload() {
  const server = new InMemoryServer();
  range(201).forEach(() => server.addWorkout(buildWorkoutFields()));
  const listChanges = server.setHandler(CHANGES_ENDPOINT, request =>
    request.params.afterRevision === 0 ? listChanges(request) : Promise.reject(new NetworkError()),
  );
  const phone = await startPhone({server});
  server.setHandler(CHANGES_ENDPOINT, listChanges);
  return phone;
}

function restartOffline(phone: TestPhone) {
  phone.adapters.networkStatus.setOnline(false);
  return phone.restartApp();
}

function isInitialDownload({services}: TestPhone) {
  return services.workoutSync.store.getState().isInitialDownload;
}

it('stays incomplete after a page fails', async () => {
  expect(isInitialDownload(await startInterruptedDownload())).toBe(true);
});

it('stays incomplete across a restart', async () => {
  const phone = await startInterruptedDownload();

  await restartOffline(phone);

  expect(isInitialDownload(phone)).toBe(true);
});

it('stores the remaining pages at the next sync', async () => {
  const {services} = await startInterruptedDownload();

  await services.workoutSync.syncWorkouts();

  expect(await listDayTotals(services.database, {})).toMatchObject([{workoutCount: 201}]);
});

it('stays complete across a restart', async () => {
  const phone = await startInterruptedDownload();
  await phone.services.workoutSync.syncWorkouts();

  await restartOffline(phone);

  expect(isInitialDownload(phone)).toBe(false);
});

it('is complete for an account without workouts', async () => {
  const phone = await startPhone();

  await restartOffline(phone);

  expect(isInitialDownload(phone)).toBe(false);
});

it('is complete for a stored cursor that lacks isInitialDownload', async () => {
  const phone = await startPhone();
  await writeJsonValue(phone.services.database, 'syncCursor', {syncEpoch: 'epoch-1', revision: 0});

  await restartOffline(phone);

  expect(isInitialDownload(phone)).toBe(false);
});
