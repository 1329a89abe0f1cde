import {compact, sumBy} from 'lodash';

import {isRun} from '../activityCatalog';
import type {WorkoutStep} from '../steps/step';
import type {Effort, EffortProfile} from '../track/EffortProfile';
import {getUntrimmedMetrics} from '../trim';
import type {WorkoutFields} from '../workout';
import {type Lap, MIN_LAP_S} from './lap';

/** Two values that differ by a smaller fraction describe the same stretch. */
const SIZE_TOLERANCE = 0.05;
/** A pressed lap that is this much faster than both its neighbours looks like a repeat. */
const MIN_REPEAT_SPEED_RATIO = 1.2;
const MIN_INFERRED_REPEAT_COUNT = 3;

export interface AnalyzedLap extends Effort {
  movingS: number;
  distanceM: number | null;
  speedMps: number | null;
  step: WorkoutStep | null;
  /** Neither a press of Lap, nor Finish, nor a trim cut the lap's step short. */
  isComplete: boolean;
}

export function isSameSize(value: number, expectedValue: number): boolean {
  return Math.abs(value - expectedValue) <= SIZE_TOLERANCE * expectedValue;
}

/** Laps that cover the workout add up to its distance, also if a merge or an edit changed that. */
function calculateDistanceScale(workout: WorkoutFields, laps: Lap[]): number {
  const {distanceM, movingS} = getUntrimmedMetrics(workout);
  const lapDistanceM = sumBy(laps, lap => lap.distanceM ?? 0);
  const isCovering = isSameSize(sumBy(laps, 'movingS'), movingS);
  return distanceM && lapDistanceM && isCovering ? distanceM / lapDistanceM : 1;
}

function getKeptRangeMs({startAt, trim}: WorkoutFields): [number, number] {
  if (!trim) {
    return [-Infinity, Infinity];
  }
  const startMs = Date.parse(startAt);
  const isEndCut = trim.endOffsetS < trim.originalMetrics.durationS;
  return [
    trim.startOffsetS > 0 ? startMs : -Infinity,
    isEndCut ? startMs + (trim.endOffsetS - trim.startOffsetS) * 1000 : Infinity,
  ];
}

/** Null if the trim removes the whole lap. Without a track, a cut lap is divided by time. */
function cutLap(lap: Lap, workout: WorkoutFields, profile: EffortProfile | null): Lap | null {
  const [keptStartMs, keptEndMs] = getKeptRangeMs(workout);
  const [startMs, endMs] = [Math.max(lap.startMs, keptStartMs), Math.min(lap.endMs, keptEndMs)];
  if (startMs === lap.startMs && endMs === lap.endMs) {
    return lap;
  }
  if (endMs - startMs < MIN_LAP_S * 1000) {
    return null;
  }
  const fraction = (endMs - startMs) / (lap.endMs - lap.startMs);
  const section = profile?.measureTimeRange(startMs, endMs);
  return {
    startMs,
    endMs,
    movingS: section?.movingS ?? lap.movingS * fraction,
    distanceM: lap.distanceM && (section?.distanceM ?? lap.distanceM * fraction),
    step: lap.step,
  };
}

function describeLap(lap: Lap, isCut: boolean, profile: EffortProfile | null): AnalyzedLap {
  const {movingS, step = null} = lap;
  const section = profile?.measureTimeRange(lap.startMs, lap.endMs);
  const measuredM = lap.distanceM ?? (section?.distanceM || null);
  const hasStepDistance = Boolean(step?.distanceM && isSameSize(measuredM ?? 0, step.distanceM));
  // The pace of a 1 km repeat must equal its time, whichever device measured the workout.
  const distanceM = hasStepDistance ? step!.distanceM! : measuredM;
  // A treadmill's distance is unknown, so there the runner's press of Lap is trusted.
  const isShort = step?.distanceM
    ? measuredM !== null && !hasStepDistance
    : movingS < (1 - SIZE_TOLERANCE) * (step?.durationS ?? 0);
  return {
    movingS,
    distanceM,
    speedMps: distanceM && movingS > 0 ? distanceM / movingS : null,
    avgHr: lap.avgHr || (section?.avgHr ?? null),
    gradeFactor: section?.gradeFactor ?? null,
    step,
    isComplete: !isShort && !isCut,
  };
}

/** Finds the repeats of a session that was run with the Lap button alone. */
function inferRepeats(laps: Lap[]): Lap[] {
  const speedsMps = laps.map(lap => (lap.distanceM ?? 0) / Math.max(lap.movingS, MIN_LAP_S));
  const repeatFlags = speedsMps.map(
    (speedMps, index) =>
      !laps[index]!.isAutomatic &&
      index < laps.length - 1 &&
      speedMps >
        MIN_REPEAT_SPEED_RATIO * Math.max(speedsMps[index - 1] ?? 0, speedsMps[index + 1]!),
  );
  if (laps.some(lap => lap.step) || compact(repeatFlags).length < MIN_INFERRED_REPEAT_COUNT) {
    return laps;
  }
  return laps.map((lap, index) => (repeatFlags[index] ? {...lap, step: {kind: 'fast'}} : lap));
}

/** The laps that the workout's trim keeps. `profile` is of the kept track, if there is one. */
export function analyzeLaps(workout: WorkoutFields, profile: EffortProfile | null): AnalyzedLap[] {
  const storedLaps = workout.laps ?? [];
  const laps = isRun(workout.activityTypeId) ? inferRepeats(storedLaps) : storedLaps;
  const distanceScale = calculateDistanceScale(workout, laps);
  return laps.flatMap(storedLap => {
    const {distanceM} = storedLap;
    const lap = {...storedLap, distanceM: distanceM && distanceM * distanceScale};
    const keptLap = cutLap(lap, workout, profile);
    return keptLap ? [describeLap(keptLap, keptLap !== lap, profile)] : [];
  });
}
