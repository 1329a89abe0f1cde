import type {RecordingTotals} from '../laps/lap';
import type {SpeedRange, WorkoutStep} from '../steps/step';
import type {SessionKind, TrainingSpeeds} from './plan';

/** What a plan session and a built workout have in common. */
export interface SessionSteps {
  kind: SessionKind;
  steps: WorkoutStep[];
  /** Only a built workout has one. */
  name?: string | null;
}

/** A session and the runner's progress in it. It is stored with the recording. */
export interface CoachedSession extends SessionSteps {
  speeds: TrainingSpeeds | null;
  /** Equal to the number of steps once the session is complete. */
  stepIndex: number;
  stepStart: RecordingTotals;
  /** A built workout that was chosen in Pre-record. */
  isOutsidePlan?: boolean;
}

/** An intensity that `TrainingSpeeds` lacks is always described by effort. */
export type Intensity = NonNullable<WorkoutStep['intensity']>;

export function buildCoachedSession(
  {kind, steps, name}: SessionSteps,
  speeds: TrainingSpeeds | null,
): CoachedSession {
  return {kind, steps, name, speeds, stepIndex: 0, stepStart: {timerS: 0, distanceM: 0}};
}

export function getIntensity(sessionKind: SessionKind, step: WorkoutStep): Intensity {
  if (step.intensity) {
    return step.intensity;
  }
  if (sessionKind === 'run_walk') {
    return step.kind === 'run' ? 'gentleRun' : 'walk';
  }
  if (sessionKind === 'race' || sessionKind === 'cross') {
    return sessionKind;
  }
  if (step.kind === 'recovery') {
    return 'jog';
  }
  return step.kind === 'fast' ? 'fast' : 'easy';
}

/** The step's own range, else the plan's for its intensity, unless it has a heart-rate zone. */
export function findSpeedRange(
  sessionKind: SessionKind,
  step: WorkoutStep,
  speeds: Partial<Record<Intensity, SpeedRange | null>> | null,
): SpeedRange | null {
  const planRange = step.hrZone ? null : speeds?.[getIntensity(sessionKind, step)];
  return step.speedRange ?? planRange ?? null;
}

/** In metres, or in seconds for a timed step. */
export function getStepSize(step: WorkoutStep): number {
  return step.distanceM ?? step.durationS ?? 0;
}
