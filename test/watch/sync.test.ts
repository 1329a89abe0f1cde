import {NOW_MS} from '../support/builders';
import {flushPromises} from '../support/flushPromises';
import {startPhoneAndWatch} from './watchSupport';

async function recordWithoutPhone() {
  const devices = await startPhoneAndWatch({isReachable: false});
  devices.watch.startWorkout();
  await devices.replay.simulateRun({distanceM: 280, speedMps: 4});
  devices.watch.controlWorkout('finish');
  return devices;
}

it('keeps a workout on the watch while the phone cannot store it', async () => {
  const {phone, watch, connection} = await recordWithoutPhone();
  jest.spyOn(phone.services.workouts, 'createWorkout').mockRejectedValue(new Error('SQLITE_FULL'));

  connection.setState({isReachable: true});
  await flushPromises();

  expect(watch.storage.getState().workouts).toHaveLength(1);
  expect(phone.services.watch.store.getState().syncStatus).toBe('failed');
});

it("leaves another account's workout on the watch", async () => {
  const {phone, watch, connection} = await recordWithoutPhone();
  watch.storage.setState(({workouts}) => ({workouts: [{...workouts[0], userId: 'another'}]}));

  connection.setState({isReachable: true});
  await flushPromises();

  expect(await phone.listWorkouts()).toEqual([]);
  expect(watch.storage.getState().workouts).toHaveLength(1);
});

it('does not restore a deleted workout that is transferred again', async () => {
  const {phone, watch, connection, clock} = await recordWithoutPhone();
  connection.setState({isReachable: true, droppedType: 'workoutAck'});
  await flushPromises();
  await phone.services.workouts.deleteWorkout(watch.storage.getState().workouts[0].workoutId);

  await clock.advanceTime(5000);

  expect(await phone.listWorkouts()).toEqual([]);
  expect(watch.storage.getState().workouts).toEqual([]);
});

it('records the time of a sync', async () => {
  const {phone, clock} = await startPhoneAndWatch();
  await clock.advanceTime(2000);

  await phone.services.watch.syncWatch();
  await flushPromises();

  expect(phone.services.watch.store.getState()).toMatchObject({
    syncStatus: 'idle',
    lastSyncAtMs: NOW_MS + 2000,
  });
});

it('reports a watch that does not respond to a sync within 10 s', async () => {
  const {phone, clock} = await startPhoneAndWatch({isReachable: false});

  await phone.services.watch.syncWatch();
  await clock.advanceTime(10_000);

  expect(phone.services.watch.store.getState().syncStatus).toBe('unreachable');
});

it('ignores a disconnected watch, also after a restart', async () => {
  const {phone, watch} = await startPhoneAndWatch();
  await phone.services.watch.disconnectWatch();
  await phone.restartApp();

  watch.startWorkout();
  await flushPromises();

  expect(phone.services.recorder.store.getState()).toBeNull();
});

it('follows the pairing state', async () => {
  const {phone, connection} = await startPhoneAndWatch();

  connection.setState({isPaired: false});
  await flushPromises();

  expect(phone.services.watch.store.getState().pairedWatch).toBeNull();
});
