import {flushPromises} from '../support/flushPromises';
import {startPhone} from '../support/testPhone';
import {deliverMessage, startPhoneAndWatch, WORKOUT_ID} from './watchSupport';

const START = {type: 'command', action: 'start', workoutId: WORKOUT_ID} as const;

async function startMirroredRun(options = {}) {
  const devices = await startPhoneAndWatch(options);
  await devices.phone.startRecording({}, WORKOUT_ID);
  await flushPromises();
  return {...devices, recorder: devices.phone.services.recorder};
}

it("supplies the watch's heart rate to the phone's recording", async () => {
  const {recorder, clock} = await startMirroredRun();

  await clock.advanceTime(3000);

  expect(recorder.store.getState().hr).toBe(158);
});

it('shows shoe cadence on the watch', async () => {
  const {phone, watch, clock} = await startMirroredRun();

  phone.services.sensorReadings.reportReading('cadence', 'accessory', 176);
  await clock.advanceTime(1000);

  expect(watch.store.getState().recording).toMatchObject({workoutId: WORKOUT_ID, cadence: 176});
});

it('pulses without speaking while the voice is off', async () => {
  const voiceSettings = {enabled: false, intervalKind: 'distance', intervalValue: 1, stats: []};

  const {watch} = await startMirroredRun({athlete: {voiceSettings}});

  expect(watch.store.getState()).toMatchObject({pulseCount: 1, spokenTexts: []});
});

it('ignores a command for another workout', async () => {
  const {phone, recorder} = await startMirroredRun();

  await deliverMessage(phone, {type: 'command', action: 'finish', workoutId: 'another'});

  expect(recorder.store.getState().status).toBe('recording');
});

it('leaves a run under 60 s unsaved, for the phone to confirm', async () => {
  const {watch, recorder, clock} = await startMirroredRun();
  await clock.advanceTime(20_000);

  watch.controlWorkout('finish');
  await flushPromises();

  expect(recorder.store.getState().status).toBe('finished');
});

it('returns the watch to its start screen when the phone discards', async () => {
  const {watch, recorder} = await startMirroredRun();

  await recorder.discardRecording();
  await flushPromises();

  expect(watch.store.getState().screen).toBe('start');
});

it('keeps recording on the phone when the connection drops', async () => {
  const {recorder, connection, replay} = await startMirroredRun();

  connection.setState({isReachable: false});
  await replay.simulateRun({distanceM: 160, speedMps: 4});

  expect(recorder.store.getState()).toMatchObject({status: 'recording', timerS: 40});
});

it('does not start a saved workout again', async () => {
  const phone = await startPhone();
  await deliverMessage(phone, START);
  await phone.adapters.replay.simulateRun({distanceM: 260, speedMps: 4});
  await deliverMessage(phone, {...START, action: 'finish'});

  await deliverMessage(phone, START);

  expect(phone.services.recorder.store.getState()).toBeNull();
  expect(await phone.listWorkouts()).toMatchObject([{id: WORKOUT_ID}]);
});
