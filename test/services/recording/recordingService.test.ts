import {range} from 'lodash';

import {ACTIVITY_TYPE_IDS, buildCoordinate, HOUR_MS} from '../../support/builders';
import {getSnapshot, runNorth, saveRecording, startRecordingPhone} from '../../support/recording';
import {startPhone} from '../../support/testPhone';

it('creates one recording when Start is pressed twice', async () => {
  const phone = await startRecordingPhone();
  const {workoutId, options} = getSnapshot(phone);

  await phone.services.recorder.startRecording(options);

  expect(getSnapshot(phone).workoutId).toBe(workoutId);
});

it('keeps the first recording when a second Start arrives before it is stored', async () => {
  const phone = await startPhone();

  await Promise.all([phone.startRecording({}, 'first'), phone.startRecording({}, 'second')]);

  expect(getSnapshot(phone).workoutId).toBe('first');
});

it('saves a workout as private by default', async () => {
  expect((await saveRecording(await startRecordingPhone())).privacy).toBe('private');
});

it('records time and sensors, but no distance, for an activity without GPS', async () => {
  const phone = await startRecordingPhone({activityTypeId: ACTIVITY_TYPE_IDS.treadmillRun});
  phone.services.sensorReadings.reportReading('hr', 'accessory', 150);
  await runNorth(phone, 16);

  const workout = await saveRecording(phone);

  expect(workout).toMatchObject({movingS: 5, avgHr: 150, distanceM: null});
});

it.each([
  ['a run', true, {}],
  ['a run with auto-pause switched off', false, {isAutoPauseEnabled: false}],
  ['a walk', false, {activityTypeId: ACTIVITY_TYPE_IDS.walk}],
])('after a stop of 10 s in %s, isAutoPaused is %s', async (_, expected, options) => {
  const phone = await startRecordingPhone(options);

  await phone.adapters.clock.advanceTime(10_000);

  expect(getSnapshot(phone).isAutoPaused).toBe(expected);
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

describe('a heart rate that is older than 5 s', () => {
  async function recordAfterLastReading() {
    const phone = await startRecordingPhone();
    phone.services.sensorReadings.reportReading('hr', 'accessory', 150);
    await runNorth(phone, 24);
    return phone;
  }

  it('is not shown', async () => {
    expect(getSnapshot(await recordAfterLastReading()).hr).toBeNull();
  });

  it('counts in the average for 5 s only', async () => {
    const phone = await recordAfterLastReading();
    phone.services.sensorReadings.reportReading('hr', 'accessory', 100);

    await runNorth(phone, 80);

    expect(getSnapshot(phone).avgHr).toBe(125);
  });
});

it("prefers an accessory's reading to a later one from the watch", async () => {
  const {sensorReadings} = (await startPhone()).services;

  sensorReadings.reportReading('hr', 'accessory', 150);
  sensorReadings.reportReading('hr', 'watch', 140);

  expect(sensorReadings.getValue('hr')).toBe(150);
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
  ])('%d hours later can resume: %s', async (hourCount, expected) => {
    const phone = await startRecordingPhone();
    phone.adapters.clock.skipTime(hourCount * HOUR_MS);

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
