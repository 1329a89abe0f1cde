import {buildNewShoe} from '../../src/domain/shoes';
import {saveShoe} from '../../src/queries/shoes';
import {CURRENT_USER_QUERY_KEY} from '../../src/queries/users';
import {buildAthlete, NOW_MS} from '../support/builders';
import {flushPromises} from '../support/flushPromises';
import {startPhone} from '../support/testPhone';
import {startPhoneAndWatch} from './watchSupport';

async function recordWithoutPhone() {
  const devices = await startPhoneAndWatch({isReachable: false});
  devices.watch.startWorkout();
  await devices.replay.simulateRun({distanceM: 280, speedMps: 4});
  devices.watch.controlWorkout('finish');
  return devices;
}

describe('while the phone cannot store a workout', () => {
  async function failTransfer() {
    const devices = await recordWithoutPhone();
    jest
      .spyOn(devices.phone.services.workouts, 'createWorkout')
      .mockRejectedValue(new Error('SQLITE_FULL'));
    devices.connection.setState({isReachable: true});
    await flushPromises();
    return devices;
  }

  it('keeps it on the watch', async () => {
    const {watch} = await failTransfer();

    expect(watch.storage.getState().workouts).toHaveLength(1);
  });

  it('reports a failed sync', async () => {
    const {phone} = await failTransfer();

    expect(phone.services.watch.store.getState().syncStatus).toBe('failed');
  });
});

it('tells a closed watch app about a change of units', async () => {
  const {adapters, services} = await startPhone();

  services.queryClient.setQueryData(CURRENT_USER_QUERY_KEY, buildAthlete({units: 'imperial'}));
  await flushPromises();

  expect(adapters.watchBridge.watch.storage.getState().settings.units).toBe('imperial');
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

it.each([true, false])(
  'gives a watch run the default pair when isReachable is %s',
  async isReachable => {
    const {phone, watch, connection, replay} = await startPhoneAndWatch({isReachable});
    saveShoe(phone.services.queryClient, buildNewShoe('trainers', 'Trainers', 0));

    watch.startWorkout();
    await flushPromises();
    await replay.simulateRun({distanceM: 280, speedMps: 4});
    watch.controlWorkout('finish');
    connection.setState({isReachable: true});
    await flushPromises();

    expect(await phone.listWorkouts()).toMatchObject([{shoeId: 'trainers'}]);
  },
);
