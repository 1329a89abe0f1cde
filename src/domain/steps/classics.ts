import {METERS_PER_MILE} from '../units';
import type {StepBlock, WorkoutStep} from './step';

function buildBlock(repeatCount: number, ...steps: WorkoutStep[]): StepBlock {
  return {repeatCount, steps};
}

function addWarmUpAndCoolDown(...blocks: StepBlock[]): StepBlock[] {
  return [
    buildBlock(1, {kind: 'warm_up', durationS: 600}),
    ...blocks,
    buildBlock(1, {kind: 'cool_down', durationS: 600}),
  ];
}

function buildRepeats(repeatCount: number, effort: Partial<WorkoutStep>, restS: number): StepBlock {
  return buildBlock(repeatCount, {kind: 'fast', ...effort}, {kind: 'recovery', durationS: restS});
}

export const NEW_REPEAT_BLOCK = buildRepeats(4, {distanceM: 400}, 90);
export const NEW_WORKOUT_BLOCKS = addWarmUpAndCoolDown(NEW_REPEAT_BLOCK);

/** They have no paces, since those are personal. */
export const CLASSIC_WORKOUTS = {
  fourHundreds: addWarmUpAndCoolDown(buildRepeats(8, {distanceM: 400}, 90)),
  longRepeats: addWarmUpAndCoolDown(buildRepeats(5, {distanceM: 1000}, 150)),
  tempo: addWarmUpAndCoolDown(
    buildBlock(1, {kind: 'fast', durationS: 1200, intensity: 'threshold'}),
  ),
  hills: addWarmUpAndCoolDown(buildRepeats(8, {durationS: 45, intensity: 'hill'}, 90)),
  pyramid: addWarmUpAndCoolDown(
    ...[60, 120, 180, 120, 60].map(durationS => buildRepeats(1, {durationS}, 60)),
  ),
};

/** The long repeats are whole miles. */
export const IMPERIAL_CLASSIC_WORKOUTS = {
  ...CLASSIC_WORKOUTS,
  longRepeats: addWarmUpAndCoolDown(buildRepeats(3, {distanceM: Math.round(METERS_PER_MILE)}, 180)),
};
