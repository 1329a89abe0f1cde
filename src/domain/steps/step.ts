import type {Schemas} from '../../services/api/schemas';

/** Ends after `distanceM`, after `durationS` or, with neither, when the runner presses Lap. */
export type WorkoutStep = Schemas['WorkoutStep'];
export type StepKind = WorkoutStep['kind'];
export type SpeedRange = Schemas['SpeedRange'];

export function isRepeatStep(step: WorkoutStep): boolean {
  return step.kind === 'fast' || step.kind === 'run';
}
