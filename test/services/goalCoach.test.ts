import type {RunGoal} from '../../src/domain/workout';
import {runNorth, startRecordingPhone} from '../support/recording';
import type {TestPhone} from '../support/testPhone';

function listGoalCues(phone: TestPhone) {
  return phone.adapters.speech.spokenTexts.filter(text => /goal/i.test(text));
}

/** The first kilometre takes 251 s. */
async function getFirstIntervalCue(goal: RunGoal) {
  const phone = await startRecordingPhone({goal});
  await runNorth(phone, 1020);
  return phone.adapters.speech.spokenTexts.find(text => text.startsWith('Distance'));
}

it.each([
  ['pace', 260, 'You are 9 seconds ahead of your target. Nice and steady.'],
  ['pace', 330, 'You are 1 minute 19 seconds ahead of your target. You can ease off a little.'],
  ['pace', 250, 'You are 1 second behind your target. Pick it up a little.'],
  ['pace', 251, 'You are right on your target pace. Hold it there.'],
  ['distance', 5000, '4 kilometres to go.'],
  ['duration', 600, '5 minutes 49 seconds to go.'],
] as const)('ends the interval cue of a %s goal of %d with "%s"', async (kind, value, expected) => {
  expect(await getFirstIntervalCue({kind, value})).toContain(`per kilometre. ${expected}`);
});

it('stops counting down once the goal is reached', async () => {
  expect(await getFirstIntervalCue({kind: 'distance', value: 500})).toMatch(/per kilometre\.$/);
});

it.each([
  ['distance', 200, '0.2 kilometres'],
  ['duration', 60, '1 minute'],
  ['calories', 10, '10 calories'],
] as const)('announces each milestone of a %s goal once', async (kind, value, target) => {
  const phone = await startRecordingPhone({goal: {kind, value}});

  await runNorth(phone, 400);

  expect(listGoalCues(phone)).toEqual([
    `Your goal is ${target}. Let's go.`,
    'Halfway to your goal. Keep it going.',
    `Goal reached: ${target}. Great work!`,
  ]);
});

it('repeats no milestone after a recovery', async () => {
  const phone = await startRecordingPhone({goal: {kind: 'distance', value: 200}});
  await runNorth(phone, 140);

  await phone.restartApp();
  await phone.services.recorder.resumeRecording();
  await runNorth(phone, 120);

  expect(listGoalCues(phone)).toHaveLength(3);
});
