import {buildTemplateSession} from '../../src/domain/steps/blocks';
import type {WorkoutStep} from '../../src/domain/steps/step';
import {startRecordingPhone} from '../support/recording';
import type {TestPhone} from '../support/testPhone';

/** 4:15 to 4:25 per kilometre. */
export const TARGET = {minMps: 1000 / 265, maxMps: 1000 / 255};

export function buildSession(...steps: WorkoutStep[]) {
  return buildTemplateSession({name: 'Club session', blocks: [{repeatCount: 1, steps}]}, true);
}

export function startSession(...steps: WorkoutStep[]) {
  return startRecordingPhone({planSession: buildSession(...steps)});
}

export async function listCues({adapters}: TestPhone, pattern: RegExp) {
  await adapters.clock.advanceTime(0);
  return adapters.speech.spokenTexts.filter(text => pattern.test(text));
}
