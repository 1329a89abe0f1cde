import {interpolateLinear} from '../interpolation';
import {type LapMark, type RecordingTotals, subtractTotals} from '../laps/lap';
import {type CoachedSession, findSpeedRange, getIntensity} from '../plans/coachedSession';
import {measuresDistance, type RecordingSnapshot} from '../recording/recording';
import type {WorkoutStep} from './step';

/** Before this, GPS error is a large part of the step's distance. */
const MIN_PACE_DURATION_S = 8;

export interface StepProgress {
  step: WorkoutStep;
  covered: RecordingTotals;
  /** In metres, or in seconds for a timed step. Null for a step that the Lap button ends. */
  remaining: number | null;
  /** The average since the step began. */
  speedMps: number | null;
}

type LiveTotals = RecordingTotals &
  Pick<RecordingSnapshot, 'lastPositionS' | 'currentSpeedMps' | 'gpsStatus'>;

/** A plan's single steady run is an ordinary run with a target: its step is not a lap. */
export function hasStepLaps(session: CoachedSession): boolean {
  return session.steps.length > 1 || Boolean(session.name);
}

/** The step with the target that applies to it. Null once the session is complete. */
export function resolveStep(session: CoachedSession, stepIndex: number): WorkoutStep | null {
  const step = session.steps[stepIndex];
  if (!step || step.speedRange) {
    return step ?? null;
  }
  return {
    ...step,
    intensity: getIntensity(session.kind, step),
    speedRange: findSpeedRange(session.kind, step, session.speeds),
  };
}

/** The step that a press of Lap, or Finish, would end. */
export function findLapStep(session: CoachedSession | null): WorkoutStep | null {
  return session && hasStepLaps(session) ? resolveStep(session, session.stepIndex) : null;
}

export function measureStep(session: CoachedSession, totals: LiveTotals): StepProgress | null {
  const step = resolveStep(session, session.stepIndex);
  if (!step) {
    return null;
  }
  const covered = subtractTotals(totals, session.stepStart);
  const needsLap = hasStepLaps(session) && step.distanceM && !measuresDistance(totals);
  const size = needsLap ? null : (step.distanceM ?? step.durationS);
  const measuredS = totals.lastPositionS - session.stepStart.timerS;
  const hasPace = measuredS >= MIN_PACE_DURATION_S && covered.distanceM > 0;
  return {
    step,
    covered,
    remaining: size ? Math.max(size - covered[step.distanceM ? 'distanceM' : 'timerS'], 0) : null,
    speedMps: hasPace ? covered.distanceM / measuredS : null,
  };
}

export function startNextStep(
  session: CoachedSession,
  {timerS, distanceM}: RecordingTotals,
): CoachedSession {
  return {...session, stepIndex: session.stepIndex + 1, stepStart: {timerS, distanceM}};
}

/** The distance at `timerS`. Past the latest position it is extrapolated at the current speed. */
export function estimateDistanceM(
  timerS: number,
  totals: LiveTotals,
  previousPosition: RecordingTotals,
): number {
  const {lastPositionS, distanceM, currentSpeedMps} = totals;
  return timerS >= lastPositionS
    ? distanceM + (currentSpeedMps ?? 0) * (timerS - lastPositionS)
    : interpolateLinear(
        timerS,
        [previousPosition.timerS, lastPositionS],
        [previousPosition.distanceM, distanceM],
      );
}

/**
 * The exact point at which the current step ended, so that overshoot does not lengthen the session.
 * Null while it lasts. `previousPosition` has the totals at the position before that of `totals`.
 */
export function findStepEnd(
  session: CoachedSession,
  totals: LiveTotals,
  previousPosition: RecordingTotals,
): LapMark | null {
  const progress = measureStep(session, totals);
  if (progress?.remaining !== 0) {
    return null;
  }
  const {step} = progress;
  const {stepStart} = session;
  if (step.distanceM) {
    const timesS = [previousPosition.timerS, totals.lastPositionS];
    const distancesM = [previousPosition.distanceM, totals.distanceM];
    const distanceM = stepStart.distanceM + step.distanceM;
    const timerS = Math.max(interpolateLinear(distanceM, distancesM, timesS), stepStart.timerS);
    return {step, distanceM, timerS};
  }
  const timerS = stepStart.timerS + step.durationS!;
  const distanceM = Math.max(
    estimateDistanceM(timerS, totals, previousPosition),
    stepStart.distanceM,
  );
  return {step, timerS, distanceM};
}

/** Whole-run averages mean nothing in a repeat or between two. */
export function isInMainSet(session: CoachedSession, totals: LiveTotals): boolean {
  if (!hasStepLaps(session)) {
    return false;
  }
  const hasEnded = measureStep(session, totals)?.remaining === 0;
  const kinds = session.steps
    .slice(session.stepIndex, session.stepIndex + (hasEnded ? 2 : 1))
    .map(step => step.kind);
  return kinds.includes('fast') || kinds.includes('recovery');
}
