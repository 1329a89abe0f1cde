import {buildCoachedSession} from '../../src/domain/plans/coachedSession';
import {getSnapshot, runNorth, startRecordingPhone} from '../support/recording';
import type {TestPhone} from '../support/testPhone';
import {buildDistanceStep, buildSession, buildTimedStep} from './planBuilders';

const RUN_WALK = buildSession({
  kind: 'run_walk',
  steps: [buildTimedStep('warm_up', 20), buildTimedStep('run', 20)],
});
const INTERVALS = buildSession({
  kind: 'interval',
  steps: [
    buildDistanceStep('fast', 100),
    buildDistanceStep('recovery', 50),
    buildDistanceStep('fast', 100),
  ],
});

function startSession(session) {
  return startRecordingPhone({planSession: buildCoachedSession(session, null)});
}

async function listStepTitles({adapters}: TestPhone) {
  await adapters.clock.advanceTime(1000);
  return adapters.speech.spokenTexts
    .map(text => /(Warm up|Run|Recover|Repeat \d of \d)\. /.exec(text)?.[1])
    .filter(Boolean);
}

it('pulses at each step and at the end of the session', async () => {
  const phone = await startSession(INTERVALS);

  await runNorth(phone, 300);

  expect(phone.adapters.haptics.pulseCount).toBe(4);
});

it('keeps a timed step running while the runner stands still', async () => {
  const phone = await startSession(RUN_WALK);

  await phone.adapters.clock.advanceTime(25_000);

  expect(await listStepTitles(phone)).toEqual(['Warm up', 'Run']);
});

it('restores auto-pause after the last timed step', async () => {
  const phone = await startSession(RUN_WALK);
  await runNorth(phone, 200);

  await phone.adapters.clock.advanceTime(10_000);

  expect(getSnapshot(phone).isAutoPaused).toBe(true);
});

it('stops a timed step during a manual pause', async () => {
  const phone = await startSession(RUN_WALK);
  await phone.services.recorder.pauseRecording();

  await phone.adapters.clock.advanceTime(25_000);
  await phone.services.recorder.resumeRecording();

  expect(await listStepTitles(phone)).toEqual(['Warm up']);
});

it('continues after a restart without repeating a step', async () => {
  const phone = await startSession(INTERVALS);
  await runNorth(phone, 120);

  await phone.restartApp();
  await phone.services.recorder.resumeRecording();
  await runNorth(phone, 60);

  expect(await listStepTitles(phone)).toEqual(['Repeat 1 of 2', 'Recover', 'Repeat 2 of 2']);
});

it('measures the next step from where the runner skipped', async () => {
  const phone = await startSession(INTERVALS);

  phone.services.stepCoach.markLap();
  await runNorth(phone, 60);

  expect(await listStepTitles(phone)).toEqual(['Repeat 1 of 2', 'Recover', 'Repeat 2 of 2']);
});

it('speaks the distance and the pace in miles to an imperial user', async () => {
  const speedRange = {minMps: 3.9, maxMps: 4.1};
  const speeds = {easy: speedRange, fast: speedRange, race: null};

  const phone = await startRecordingPhone(
    {planSession: buildCoachedSession(INTERVALS, speeds)},
    {athlete: {units: 'imperial'}},
  );

  expect(phone.adapters.speech.spokenTexts.at(-1)).toBe(
    'Repeat 1 of 2. 0.06 miles at 6 minutes 33 seconds to 6 minutes 53 seconds per mile.',
  );
});
