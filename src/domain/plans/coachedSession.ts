import type {SpeedRange, WorkoutStep} from '../steps/step';
import type {SessionKind, TrainingSpeeds} from './plan';

interface RecordingTotals {
  timerS: number;
  distanceM: number;
}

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

/** The completed share of the current step: 1 or more when it is finished. */
export function calculateStepProgress(session: CoachedSession, totals: RecordingTotals): number {
  const step = session.steps[session.stepIndex];
  const metric = step?.distanceM ? 'distanceM' : 'timerS';
  return step ? (totals[metric] - session.stepStart[metric]) / getStepSize(step) : 0;
}

export function startNextStep(
  session: CoachedSession,
  {timerS, distanceM}: RecordingTotals,
): CoachedSession {
  return {...session, stepIndex: session.stepIndex + 1, stepStart: {timerS, distanceM}};
}

/** Returns `session` itself while its current step is unfinished. */
export function advanceSteps(session: CoachedSession, totals: RecordingTotals): CoachedSession {
  if (calculateStepProgress(session, totals) < 1) {
    return session;
  }
  const {durationS, distanceM} = session.steps[session.stepIndex]!;
  // The next step starts at the exact boundary, so that overshoot does not lengthen the session.
  const boundary = {
    timerS: durationS ? session.stepStart.timerS + durationS : totals.timerS,
    distanceM: distanceM ? session.stepStart.distanceM + distanceM : totals.distanceM,
  };
  return advanceSteps(startNextStep(session, boundary), totals);
}
