import {sumRunTotals} from '../../src/services/database/progressQueries';
import {listDayTotals} from '../../src/services/database/workoutQueries';
import {flushPromises} from '../support/flushPromises';
import {interceptStatements} from '../support/interceptStatements';
import {startPhone} from '../support/testPhone';
import {captureSentMessages, deliverMessage, startPhoneAndWatch} from './watchSupport';

/** Starts on the watch with the phone in reach, and then runs 400 m with the connection down. */
async function runAfterLosingPhone({isPhoneCarried}) {
  const devices = await startPhoneAndWatch();
  devices.watch.startWorkout();
  await flushPromises();
  devices.connection.setState({isReachable: false});
  devices.replay.store.setState({hasSignal: isPhoneCarried});
  await devices.replay.simulateRun({distanceM: 400, speedMps: 4});
  devices.watch.controlWorkout('finish');
  return devices;
}

async function reconnectWatch({connection, clock}) {
  connection.setState({isReachable: true});
  await clock.advanceTime(5000);
}

it('records on the watch when the phone refuses to start', async () => {
  const {watch, permissions} = await startPhoneAndWatch();
  permissions.store.setState({location: 'blocked'});

  watch.startWorkout();
  await flushPromises();

  expect(watch.store.getState()).toMatchObject({screen: 'workout', owner: 'watch'});
});

it('stores the run from the watch when every start command is lost', async () => {
  const {phone, watch, connection, clock} = await startPhoneAndWatch();
  connection.setState({isReachable: false});
  watch.startWorkout();
  await clock.advanceTime(70_000);
  connection.setState({isReachable: true});

  watch.controlWorkout('finish');
  await flushPromises();

  expect(await phone.listWorkouts()).toMatchObject([{deviceName: 'Preview watch', durationS: 70}]);
});

it('continues on the watch when the phone app is killed', async () => {
  const {phone, watch, clock} = await startPhoneAndWatch();
  watch.startWorkout();
  await clock.advanceTime(5000);

  await phone.restartApp();
  await clock.advanceTime(5000);

  expect(watch.store.getState()).toMatchObject({screen: 'workout', owner: 'watch'});
});

it('continues on the watch when its hello reaches a phone that is still loading the run', async () => {
  const {phone, watch, clock} = await startPhoneAndWatch();
  watch.startWorkout();
  await clock.advanceTime(5000);
  interceptStatements(phone, /from "recorded_points"/, () => clock.advanceTime(5000));

  await phone.restartApp();
  await clock.advanceTime(5000);

  expect(watch.store.getState()).toMatchObject({screen: 'workout', owner: 'watch'});
});

it('stores the run once when the phone app is killed after more than half of it', async () => {
  const {phone, watch, replay} = await startPhoneAndWatch();
  watch.startWorkout();
  await flushPromises();
  await replay.simulateRun({distanceM: 280, speedMps: 4});
  await phone.restartApp();
  await replay.simulateRun({distanceM: 120, speedMps: 4});

  watch.controlWorkout('finish');
  await flushPromises();

  expect(await phone.listWorkouts()).toMatchObject([{durationS: 100}]);
});

it('replaces the recording of a phone that was left behind with the whole run', async () => {
  const devices = await runAfterLosingPhone({isPhoneCarried: false});

  await reconnectWatch(devices);

  expect(devices.phone.services.recorder.store.getState()).toBeNull();
  expect(await devices.phone.listWorkouts()).toMatchObject([
    {durationS: 100, distanceM: expect.closeTo(400, -1.5)},
  ]);
});

it("compares a phone that was left behind with the watch's track if no distance is stated", async () => {
  const devices = await runAfterLosingPhone({isPhoneCarried: false});
  devices.watch.storage.setState(({workouts}) => ({workouts: [{...workouts[0], distanceM: 0}]}));

  await reconnectWatch(devices);

  expect(await devices.phone.listWorkouts()).toMatchObject([{deviceName: 'Preview watch'}]);
});

it("keeps the watch's run when the user has discarded the phone's recording", async () => {
  const devices = await runAfterLosingPhone({isPhoneCarried: false});
  await devices.phone.services.recorder.discardRecording();

  await reconnectWatch(devices);

  expect(await devices.phone.listWorkouts()).toMatchObject([{deviceName: 'Preview watch'}]);
});

it('uploads both copies for deduplication when the phone was carried', async () => {
  const devices = await runAfterLosingPhone({isPhoneCarried: true});

  await reconnectWatch(devices);

  expect(devices.phone.server.workouts.size).toBe(2);
});

describe('a run that phone and watch both recorded offline', () => {
  async function recordOffline() {
    const devices = await runAfterLosingPhone({isPhoneCarried: true});
    devices.networkStatus.store.setState({isOnline: false});
    await reconnectWatch(devices);
    return devices.phone;
  }

  it('is listed once', async () => {
    const phone = await recordOffline();

    expect(await phone.listWorkouts()).toHaveLength(1);
  });

  it('counts once in the totals', async () => {
    const phone = await recordOffline();

    expect(await listDayTotals(phone.services.database, {})).toMatchObject([
      {workoutCount: 1, distanceM: expect.closeTo(400, -1.5)},
    ]);
  });

  it('counts once towards trophies', async () => {
    const phone = await recordOffline();

    expect(await sumRunTotals(phone.services.database)).toMatchObject({runCount: 1});
  });

  it('is deleted with both its copies', async () => {
    const phone = await recordOffline();
    const [workout] = await phone.listWorkouts();

    await phone.services.workouts.deleteWorkout(workout.id);

    expect(await phone.listWorkouts()).toEqual([]);
  });
});

it('gives the watch the cue interval in metres, for a run without the phone', async () => {
  const voiceSettings = {enabled: true, intervalKind: 'distance', intervalValue: 0.25, stats: []};
  const phone = await startPhone({athlete: {units: 'imperial', voiceSettings}});
  const listSentMessages = captureSentMessages(phone);

  await deliverMessage(phone, {type: 'hello'});

  expect(listSentMessages('settings')[0].settings.cueInterval).toBeCloseTo(402.336);
});
