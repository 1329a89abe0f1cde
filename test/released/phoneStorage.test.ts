import {map} from 'lodash';

import {flushPromises} from '../support/flushPromises';
import content from './fixtures/phoneContent.json';
import {startUpgradedPhone} from './releasedPhone';

async function startReconnectedPhone() {
  const phone = await startUpgradedPhone();
  phone.adapters.networkStatus.store.setState({isOnline: true});
  await phone.services.workoutSync.syncWorkouts();
  await flushPromises();
  return phone;
}

it('lists the workouts with their content and sync status', async () => {
  const phone = await startUpgradedPhone();

  expect(await phone.listWorkouts()).toMatchObject(content.workouts);
});

it('opens a stored track', async () => {
  const phone = await startUpgradedPhone();

  const track = await phone.services.workouts.loadTrack(content.workouts[0].id);

  expect(track.points.at(-1)).toMatchObject({lat: 60.0037771, altM: 22, hr: 152, cadence: 170});
});

it('recovers the interrupted recording', async () => {
  const phone = await startUpgradedPhone();

  expect(phone.services.recorder.store.getState()).toMatchObject(content.recording);
});

it('has the profile offline', async () => {
  const phone = await startUpgradedPhone();

  expect(phone.services.findAthlete()).toMatchObject({weightKg: 60, weeklyGoalM: 30_000});
});

it('keeps the preferences', async () => {
  const phone = await startUpgradedPhone();

  expect(phone.services.preferences.getState()).toMatchObject({lastPrivacy: 'friends'});
});

it('keeps the connected and the disconnected watch manufacturer', async () => {
  const phone = await startUpgradedPhone();

  expect(phone.services.connections.registry.store.getState().connections).toMatchObject({
    watchAccount: {manufacturer: 'garmin'},
    healthStore: {excludedManufacturers: ['polar']},
  });
});

it('uploads the unsynced workouts, edit and deletion', async () => {
  const {server} = await startReconnectedPhone();

  expect(map([...server.workouts.values()], 'title').sort()).toEqual([
    'Edited offline',
    'Morning yoga',
    'Synced run',
    'Töölönlahti offline',
  ]);
});

it('sends a queued request', async () => {
  const {server} = await startReconnectedPhone();

  expect(map(server.listRequests('PUT /me'), 'body')).toEqual([{weeklyGoalM: 30_000}]);
});
