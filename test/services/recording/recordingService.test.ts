import {range} from 'lodash';

import {buildCoordinate, HOUR_MS} from '../../support/builders';
import {getSnapshot, runNorth, saveRecording, startRecordingPhone} from '../../support/recording';

it('creates one recording when Start is pressed twice', async () => {
  const phone = await startRecordingPhone();
  const {workoutId, options} = getSnapshot(phone);

  await phone.services.recorder.startRecording(options);

  expect(getSnapshot(phone).workoutId).toBe(workoutId);
});

it('counts a pause in elapsed time only', async () => {
  const phone = await startRecordingPhone();
  await runNorth(phone, 200);
  await phone.services.recorder.pauseRecording();
  await runNorth(phone, 400);
  await phone.services.recorder.resumeRecording();
  await runNorth(phone, 200);

  const workout = await saveRecording(phone);

  expect(workout).toMatchObject({durationS: 201, movingS: 101});
});

it('never resumes a manual pause by itself', async () => {
  const phone = await startRecordingPhone();
  await phone.services.recorder.pauseRecording();

  await runNorth(phone, 200);

  expect(getSnapshot(phone)).toMatchObject({status: 'paused', distanceM: 0});
});

it.each([
  ['pauseRecording', true],
  ['finishRecording', false],
])('after %s the foreground service runs: %s', async (command, expected) => {
  const {services, adapters} = await startRecordingPhone();

  await services.recorder[command]();

  expect(adapters.foregroundService.store.getState().isRunning).toBe(expected);
});

it('drops a cached fix from before Start', async () => {
  const phone = await startRecordingPhone();
  const {clock, location} = phone.adapters;
  const {position} = getSnapshot(phone);

  location.emitFix({
    t: clock.getTimeMs() - HOUR_MS,
    ...buildCoordinate(900),
    altM: 0,
    accuracyM: 5,
  });
  await phone.services.recorder.pauseRecording();

  expect(getSnapshot(phone).position).toBe(position);
});

it('keeps the distance of fixes that are delivered together a minute late', async () => {
  const phone = await startRecordingPhone();
  const {clock, location} = phone.adapters;
  const startMs = clock.getTimeMs();
  clock.skipTime(60_000);

  for (const second of range(1, 61)) {
    const t = startMs + second * 1000;
    location.emitFix({t, ...buildCoordinate(4 + second * 4), altM: 0, accuracyM: 5});
  }

  expect((await saveRecording(phone)).distanceM).toBeCloseTo(240, 0);
});

it.each([HOUR_MS, -HOUR_MS, -20_000])(
  "is unaffected when the phone's time changes by %d ms",
  async changeMs => {
    const phone = await startRecordingPhone();
    const {clock} = phone.adapters;
    await runNorth(phone, 200);
    clock.setTime(clock.getTimeMs() + changeMs);
    await runNorth(phone, 200);

    const workout = await saveRecording(phone);

    expect(workout).toMatchObject({durationS: 101, distanceM: 400});
  },
);

it('shows no heart rate once the last reading is older than 5 s', async () => {
  const phone = await startRecordingPhone();
  phone.services.sensorReadings.reportReading('hr', 'accessory', 150);

  await runNorth(phone, 24);

  expect(getSnapshot(phone)).toMatchObject({hr: null, avgHr: 150});
});

it('finishes at 48 hours', async () => {
  const phone = await startRecordingPhone({isAutoPauseEnabled: false});

  phone.adapters.clock.skipTime(49 * HOUR_MS);
  await phone.adapters.clock.advanceTime(1000);

  expect(getSnapshot(phone)).toMatchObject({status: 'finished', durationS: 172_800});
});

describe('with a subscriber that throws', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  async function startWithFailingSubscriber() {
    const phone = await startRecordingPhone();
    phone.services.recorder.store.subscribe(() => {
      throw new Error('subscriber failed');
    });
    return phone;
  }

  it('notifies the later subscribers', async () => {
    const {recorder} = (await startWithFailingSubscriber()).services;
    const listener = jest.fn();
    recorder.store.subscribe(listener);

    await recorder.pauseRecording();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('saves the workout', async () => {
    const phone = await startWithFailingSubscriber();

    const workout = await saveRecording(phone);

    expect(workout.title).toBe('Run');
  });
});

describe('after the app is killed', () => {
  it.each(['running', 'paused'])('recovers the totals of a %s recording', async state => {
    const phone = await startRecordingPhone();
    await runNorth(phone, 400);
    if (state === 'paused') {
      await phone.services.recorder.pauseRecording();
    }

    await phone.restartApp();

    expect(getSnapshot(phone)).toMatchObject({
      status: 'interrupted',
      distanceM: expect.closeTo(400, 0),
    });
  });

  it.each([
    [6, true],
    [6.1, false],
  ])('%d hours later can resume: %s', async (hours, expected) => {
    const phone = await startRecordingPhone();
    phone.adapters.clock.skipTime(hours * HOUR_MS);

    await phone.restartApp();

    expect(getSnapshot(phone).canResume).toBe(expected);
  });

  it('saves a workout that ends at its last point', async () => {
    const phone = await startRecordingPhone();
    await runNorth(phone, 400);
    phone.adapters.clock.skipTime(HOUR_MS);
    await phone.restartApp();

    const workout = await saveRecording(phone);

    expect(workout.durationS).toBe(101);
  });

  it('does not recover a discarded recording', async () => {
    const phone = await startRecordingPhone();
    await phone.services.recorder.discardRecording();

    await phone.restartApp();

    expect(getSnapshot(phone)).toBeNull();
  });
});

describe('with full storage', () => {
  async function recordWithFullStorage() {
    const phone = await startRecordingPhone();
    phone.adapters.sqlite.isFull = true;
    await runNorth(phone, 200);
    return phone;
  }

  it('keeps measuring and reports the fault', async () => {
    const phone = await recordWithFullStorage();

    expect(getSnapshot(phone)).toMatchObject({
      hasStorageError: true,
      distanceM: expect.closeTo(200, 0),
    });
  });

  it('stores the missed points once there is space', async () => {
    const phone = await recordWithFullStorage();
    phone.adapters.sqlite.isFull = false;
    await runNorth(phone, 4);

    await phone.restartApp();

    expect(getSnapshot(phone).polylines.flat()).toHaveLength(52);
  });

  it('keeps the recording when saving fails', async () => {
    const phone = await recordWithFullStorage();

    await expect(saveRecording(phone)).rejects.toThrow();

    expect(getSnapshot(phone).status).toBe('finished');
  });
});
