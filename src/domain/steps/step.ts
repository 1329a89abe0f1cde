import {times} from 'lodash';

import type {Schemas} from '../../services/api/schemas';

/** Ends after `distanceM`, after `durationS` or, with neither, when the runner presses Lap. */
export type WorkoutStep = Schemas['WorkoutStep'];
export type StepKind = WorkoutStep['kind'];
export type SpeedRange = Schemas['SpeedRange'];
export type StepBlock = Schemas['StepBlock'];
/** A workout that the user built, or one of the classics. */
export type WorkoutTemplate = Schemas['WorkoutTemplateResponse'];

export function isRepeatStep(step: WorkoutStep): boolean {
  return step.kind === 'fast' || step.kind === 'run';
}

export function isRecoveryStep(step: WorkoutStep): boolean {
  return step.kind === 'recovery' || step.kind === 'walk';
}

/** The steps in the order in which they are run. No recovery precedes a cool-down or the end. */
export function expandBlocks(blocks: StepBlock[]): WorkoutStep[] {
  return blocks.flatMap(({repeatCount, steps}, index) => {
    const expandedSteps = times(repeatCount, () => steps).flat();
    const isLastEffort = (blocks[index + 1]?.steps[0]?.kind ?? 'cool_down') === 'cool_down';
    const hasSpareRecovery = isLastEffort && steps.length > 1 && isRecoveryStep(steps.at(-1)!);
    return hasSpareRecovery ? expandedSteps.slice(0, -1) : expandedSteps;
  });
}
