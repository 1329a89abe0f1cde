import {analyzeLaps} from '../../src/domain/laps/lapAnalysis';
import {measureStep} from '../../src/domain/steps/stepProgress';
import {formatStepRemainder} from '../../src/utils/stepText';
import {ACTIVITY_TYPE_IDS} from '../support/builders';
import {getSnapshot, runNorth, saveRecording, startRecordingPhone} from '../support/recording';
import {buildSession, listCues, startSession, TARGET} from './sessionSupport';

const REPEAT = {kind: 'fast', distanceM: 400} as const;
const RECOVERY = {kind: 'recovery', durationS: 30} as const;
const COOL_DOWN = {kind: 'cool_down'} as const;
const ALERT = /^(Speed up|Slow down)/;

const listLapTimes = ({laps}) => laps.map(lap => Math.round(lap.movingS));
const getStepIndex = phone => getSnapshot(phone).options.planSession.stepIndex;

describe('the Lap button', () => {
  it("speaks the lap's time and stores the laps with the workout", async () => {
    const phone = await startRecordingPhone();
    await runNorth(phone, 400);

    phone.services.stepCoach.markLap();
    await runNorth(phone, 200);

    expect(await listCues(phone, /^Lap/)).toEqual(['Lap 1. 1 minute 41 seconds.']);
    expect((await saveRecording(phone)).laps).toMatchObject([
      {distanceM: expect.closeTo(400, -1)},
      {distanceM: expect.closeTo(200, -1)},
    ]);
  });

  it('counts a double press once', async () => {
    const phone = await startRecordingPhone();
    await runNorth(phone, 100);

    phone.services.stepCoach.markLap();
    phone.services.stepCoach.markLap();
    await runNorth(phone, 100);

    expect((await saveRecording(phone)).laps).toHaveLength(2);
  });

  it('keeps its laps after a kill', async () => {
    const phone = await startRecordingPhone();
    await runNorth(phone, 100);
    phone.services.stepCoach.markLap();
    await runNorth(phone, 40);

    await phone.restartApp();

    expect(listLapTimes(await saveRecording(phone))).toEqual([26, 10]);
  });

  it('leaves out the standing time that auto-pause takes back', async () => {
    const phone = await startRecordingPhone();
    await runNorth(phone, 100);
    await phone.adapters.clock.advanceTime(4000);

    phone.services.stepCoach.markLap();
    await phone.adapters.clock.advanceTime(20_000);
    await runNorth(phone, 100);

    expect(listLapTimes(await saveRecording(phone))).toEqual([26, 25]);
  });

  it('ends a step that has no size', async () => {
    const phone = await startSession({kind: 'warm_up'}, REPEAT);
    await runNorth(phone, 1200);
    expect(getStepIndex(phone)).toBe(0);

    phone.services.stepCoach.markLap();

    expect(await listCues(phone, /^That/)).toEqual([
      'That took 5 minutes 1 second. Run. 400 metres at a strong effort.',
    ]);
  });
});

describe('the voice', () => {
  it('speaks a range as a range', async () => {
    const phone = await startSession({...REPEAT, speedRange: TARGET}, COOL_DOWN);

    expect(await listCues(phone, /^Run/)).toEqual([
      'Run. 400 metres at 4 minutes 15 seconds to 4 minutes 25 seconds per kilometre.',
    ]);
  });

  it("counts down, and then gives the repeat's time and the next step", async () => {
    const phone = await startSession(RECOVERY, {...REPEAT, speedRange: TARGET}, COOL_DOWN);

    await runNorth(phone, 540);

    expect((await listCues(phone, /./)).slice(-3)).toEqual([
      '100 metres to go.',
      'Three, two, one.',
      'That took 1 minute 40 seconds. Fast by 5 seconds per kilometre. Cool down. Until you press Lap, at a chatting pace.',
    ]);
  });

  it('gives no alert in a recovery', async () => {
    const speedRange = {minMps: 2, maxMps: 2.2};
    const phone = await startSession({...RECOVERY, durationS: 200, speedRange}, REPEAT);

    await runNorth(phone, 700);

    expect(await listCues(phone, ALERT)).toEqual([]);
  });

  it('repeats an alert once a minute at most', async () => {
    const speedRange = {minMps: 5, maxMps: 5.2};
    const phone = await startSession({...REPEAT, distanceM: 1000, speedRange}, COOL_DOWN);

    await runNorth(phone, 480);

    expect(await listCues(phone, ALERT)).toEqual(
      Array(2).fill('Speed up. You are at 4 minutes 10 seconds per kilometre.'),
    );
  });

  it('spaces its alerts four minutes apart after the first five of a repeat', async () => {
    const speedRange = {minMps: 5, maxMps: 5.2};
    const phone = await startSession({kind: 'fast', durationS: 1200, speedRange}, COOL_DOWN);

    await runNorth(phone, 2400);

    expect(await listCues(phone, ALERT)).toHaveLength(7);
  });

  it("gives a long repeat's own average at each kilometre", async () => {
    const phone = await startSession(RECOVERY, {...REPEAT, distanceM: 3000}, COOL_DOWN);

    await runNorth(phone, 1100);

    expect(await listCues(phone, /^Averaging/)).toEqual([
      'Averaging 4 minutes 10 seconds per kilometre. 2.1 kilometres to go.',
    ]);
  });

  it('rates a repeat that Lap ends just short by its stated distance, as the review does', async () => {
    const phone = await startSession(RECOVERY, {...REPEAT, speedRange: TARGET}, COOL_DOWN);
    await runNorth(phone, 504);

    phone.services.stepCoach.markLap();

    expect(await listCues(phone, /^That/)).toEqual([
      expect.stringContaining('1 minute 37 seconds. Fast by 12 seconds'),
    ]);
  });

  it('tells a runner who stays above the heart-rate zone', async () => {
    const phone = await startSession({kind: 'fast', durationS: 300, hrZone: 2}, COOL_DOWN);

    for (let second = 0; second < 80; second++) {
      phone.services.sensorReadings.reportReading('hr', 'accessory', 170);
      await phone.adapters.clock.advanceTime(1000);
    }

    expect(await listCues(phone, ALERT)).toEqual(['Slow down. Heart rate 170, above zone 2.']);
  });

  it('keeps whole-run averages out of a repeat, but not out of the cool-down', async () => {
    const phone = await startSession({...REPEAT, distanceM: 1500}, COOL_DOWN);

    await runNorth(phone, 2100);

    expect(await listCues(phone, /^Distance/)).toEqual([expect.stringContaining('2 kilometres')]);
  });
});

describe('a session', () => {
  it('stores each step as a lap, with its target', async () => {
    const phone = await startSession(RECOVERY, {...REPEAT, speedRange: TARGET}, COOL_DOWN);

    await runNorth(phone, 600);

    expect((await saveRecording(phone)).laps).toMatchObject([
      {movingS: 30, step: RECOVERY},
      {movingS: expect.closeTo(100, 0), distanceM: 400, step: {speedRange: TARGET}},
      {step: COOL_DOWN},
    ]);
  });

  it.each([
    ['a kill', phone => phone.restartApp()],
    ['a pause', phone => phone.services.recorder.pauseRecording()],
  ])('continues in the middle of its step after %s', async (_, interrupt) => {
    const phone = await startSession(RECOVERY, REPEAT, {...RECOVERY, durationS: 60}, REPEAT);
    await runNorth(phone, 316);

    await interrupt(phone);
    await phone.adapters.clock.advanceTime(120_000);
    await phone.services.recorder.resumeRecording();
    await runNorth(phone, 180);
    const earlyStepIndex = getStepIndex(phone);
    await runNorth(phone, 40);

    expect([earlyStepIndex, getStepIndex(phone)]).toEqual([1, 2]);
    expect((await saveRecording(phone)).laps[1].movingS).toBeCloseTo(101, -0.5);
  });

  it('times a repeat whose end was not stored before a kill', async () => {
    const phone = await startSession(REPEAT, COOL_DOWN);
    const {options} = getSnapshot(phone);
    await runNorth(phone, 480);
    await phone.services.recorder.updateOptions({...options, lapMarks: []});

    await phone.restartApp();
    await phone.services.recorder.resumeRecording();
    await runNorth(phone, 40);

    expect((await saveRecording(phone)).laps[0].movingS).toBeCloseTo(101, -0.5);
  });

  it('times a repeat that ends inside a gap in the signal', async () => {
    const phone = await startSession(RECOVERY, REPEAT, COOL_DOWN);
    await runNorth(phone, 480);

    phone.adapters.replay.store.setState({hasSignal: false});
    await runNorth(phone, 80);
    phone.adapters.replay.store.setState({hasSignal: true});
    await runNorth(phone, 40);

    expect((await saveRecording(phone)).laps[1]).toMatchObject({
      movingS: expect.closeTo(100, 0),
      distanceM: 400,
    });
  });

  it('times a repeat that starts inside a gap in the signal', async () => {
    const phone = await startSession(RECOVERY, REPEAT, COOL_DOWN);
    await runNorth(phone, 20);

    phone.adapters.replay.store.setState({hasSignal: false});
    await runNorth(phone, 120);
    phone.adapters.replay.store.setState({hasSignal: true});
    await runNorth(phone, 420);

    expect(listLapTimes(await saveRecording(phone))[1]).toBe(100);
  });

  it("leaves a plan's steady run going when Lap is pressed", async () => {
    const planSession = {...buildSession({kind: 'steady', distanceM: 5000}), name: undefined};
    const phone = await startRecordingPhone({planSession});
    await runNorth(phone, 100);

    phone.services.stepCoach.markLap();
    await runNorth(phone, 20);

    expect(getStepIndex(phone)).toBe(0);
    expect(await listCues(phone, /^Lap/)).toHaveLength(1);
  });
});

describe('a repeat by distance on a treadmill without a sensor', () => {
  async function runRepeat() {
    const planSession = buildSession(REPEAT, COOL_DOWN);
    const activityTypeId = ACTIVITY_TYPE_IDS.treadmillRun;
    const phone = await startRecordingPhone({planSession, activityTypeId});
    await phone.adapters.clock.advanceTime(89_000);
    return phone;
  }

  it('shows its time and asks for Lap', async () => {
    const snapshot = getSnapshot(await runRepeat());

    const progress = measureStep(snapshot.options.planSession, snapshot);

    expect(formatStepRemainder(progress, 'metric').text).toBe('1:30 press Lap after 400 m');
  });

  it('is not reviewed as cut short', async () => {
    const phone = await runRepeat();

    phone.services.stepCoach.markLap();

    expect(analyzeLaps(await saveRecording(phone), null)).toMatchObject([
      {movingS: 90, speedMps: null, isComplete: true},
    ]);
  });
});
