/** Mirrors server/waypace/workouts/trim.py, which trims again after a merge. */
import {clamp, maxBy, pick, round} from 'lodash';

import type {Schemas} from '../services/api/schemas';
import type {Athlete} from './athlete';
import {buildDistanceSeries} from './distanceSeries';
import {interpolateLinear} from './interpolation';
import {measureTrack} from './track/measureTrack';
import type {Track} from './track/trackPoint';
import {
  calculateTrackMetrics,
  calculateWorkoutCalories,
  isCalculated,
  MAX_WORKOUT_DURATION_S,
  type WorkoutFields,
  type WorkoutMetrics,
} from './workout';

/** The kept part of a track, in seconds after the untrimmed start. */
export type TrimRange = Schemas['TimeRange'];
type TrimFields = Pick<WorkoutFields, 'startAt' | 'trim'>;

export const METRIC_FIELDS = [
  'durationS',
  'movingS',
  'distanceM',
  'retainedDistanceM',
  'elevGainM',
  'calories',
  'avgHr',
  'avgCadence',
  'avgStrideM',
  'summaryPolyline',
  'hrHistogram',
] as const;
const AVERAGE_FIELDS = ['avgHr', 'avgCadence', 'avgStrideM'] as const;

function getUntrimmedStartMs({startAt, trim}: TrimFields): number {
  return Date.parse(startAt) - (trim?.startOffsetS ?? 0) * 1000;
}

export function getUntrimmedMetrics(workout: WorkoutFields): WorkoutMetrics {
  return workout.trim?.originalMetrics ?? pick(workout, METRIC_FIELDS);
}

/** Only a workout with positions can be trimmed; the others have values that can be typed. */
export function isTrimmable(workout: WorkoutFields): boolean {
  return getUntrimmedMetrics(workout).summaryPolyline !== null;
}

/** The end of the untrimmed range. The track can outlast the elapsed time that a device states. */
export function calculateUntrimmedLengthS(workout: WorkoutFields, track: Track): number {
  const startMs = getUntrimmedStartMs(workout);
  const trackEndS = Math.round(((maxBy(track.points, 't')?.t ?? startMs) - startMs) / 1000);
  return clamp(trackEndS, getUntrimmedMetrics(workout).durationS, MAX_WORKOUT_DURATION_S);
}

export function getTrimRange(workout: WorkoutFields, track: Track): TrimRange {
  return {
    startOffsetS: workout.trim?.startOffsetS ?? 0,
    endOffsetS: workout.trim?.endOffsetS ?? calculateUntrimmedLengthS(workout, track),
  };
}

function sliceTrack(track: Track, startMs: number, {startOffsetS, endOffsetS}: TrimRange): Track {
  // A merged track can begin before the start that the user entered.
  const firstMs = startOffsetS > 0 ? startMs + startOffsetS * 1000 : -Infinity;
  const points = track.points.filter(({t}) => t >= firstMs && t <= startMs + endOffsetS * 1000);
  return {...track, points};
}

/** The part of the stored track that the workout's trim keeps. */
export function applyTrim(track: Track, workout: TrimFields): Track {
  return workout.trim ? sliceTrack(track, getUntrimmedStartMs(workout), workout.trim) : track;
}

export function undoTrim<T extends WorkoutFields>(workout: T): T {
  const startAt = new Date(getUntrimmedStartMs(workout)).toISOString();
  return workout.trim
    ? {...workout, ...workout.trim.originalMetrics, startAt, trim: null}
    : workout;
}

function scaleTotal(total: number | null | undefined, fraction: number): number | null {
  return total === null || total === undefined ? null : Math.min(round(total * fraction, 1), total);
}

/** The values that only the points give. A stated average stays if they have no readings. */
function measureKeptPart(
  untrimmed: WorkoutFields,
  track: Track,
  range: TrimRange,
): Partial<WorkoutMetrics> {
  const keptTrack = sliceTrack(track, Date.parse(untrimmed.startAt), range);
  if (keptTrack.points.length === 0) {
    return {summaryPolyline: null, hrHistogram: null};
  }
  const whole = calculateTrackMetrics(track, untrimmed);
  const kept = calculateTrackMetrics(keptTrack, untrimmed);
  const gainFraction = whole.elevGainM ? (kept.elevGainM ?? 0) / whole.elevGainM : 1;
  const measuredAverages = AVERAGE_FIELDS.filter(name => whole[name] !== null);
  return {
    elevGainM: scaleTotal(untrimmed.elevGainM, gainFraction),
    ...pick(kept, ['summaryPolyline', 'hrHistogram', ...measuredAverages]),
  };
}

function calculateKeptFractions(
  untrimmed: WorkoutFields,
  track: Track,
  range: TrimRange,
): {movingFraction: number; distanceFraction: number} {
  const {points} = measureTrack(track, untrimmed.activityTypeId);
  const {offsetsS, movingS, estimatedDistancesM} = buildDistanceSeries(points, untrimmed);
  const lengthS = calculateUntrimmedLengthS(untrimmed, track);
  const isInside = (_: number, index: number): boolean =>
    offsetsS[index]! > 0 && offsetsS[index]! < lengthS;
  const timesS = [0].concat(offsetsS.filter(isInside), lengthS);

  function calculateFraction(values: number[], total: number): number {
    const bounded = [0].concat(values.filter(isInside), total);
    const keptValue =
      interpolateLinear(range.endOffsetS, timesS, bounded) -
      interpolateLinear(range.startOffsetS, timesS, bounded);
    return total > 0 ? keptValue / total : 0;
  }

  return {
    movingFraction: calculateFraction(movingS, untrimmed.movingS),
    distanceFraction: calculateFraction(estimatedDistancesM, untrimmed.distanceM ?? 0),
  };
}

/** Takes away from each total what the removed parts contributed. `range` replaces any earlier trim. */
export function trimWorkout<T extends WorkoutFields>(
  workout: T,
  track: Track,
  {startOffsetS, endOffsetS}: TrimRange,
  athlete: Athlete,
): T {
  const untrimmed = undoTrim(workout);
  if (endOffsetS - startOffsetS >= calculateUntrimmedLengthS(untrimmed, track)) {
    return untrimmed;
  }
  const range = {startOffsetS, endOffsetS};
  const {movingFraction, distanceFraction} = calculateKeptFractions(untrimmed, track, range);
  const durationS = Math.min(endOffsetS - startOffsetS, untrimmed.durationS);
  const trimmed = {
    ...untrimmed,
    ...measureKeptPart(untrimmed, track, range),
    startAt: new Date(Date.parse(untrimmed.startAt) + startOffsetS * 1000).toISOString(),
    durationS,
    movingS: Math.min(Math.round(untrimmed.movingS * movingFraction), durationS),
    distanceM: scaleTotal(untrimmed.distanceM, distanceFraction),
    retainedDistanceM: scaleTotal(untrimmed.retainedDistanceM, movingFraction),
    trim: {...range, originalMetrics: getUntrimmedMetrics(untrimmed)},
  };
  if (untrimmed.calories === null) {
    return trimmed;
  }
  const calories = isCalculated(untrimmed, 'calories')
    ? calculateWorkoutCalories(trimmed, athlete)
    : Math.round(untrimmed.calories * movingFraction);
  return {...trimmed, calories: Math.min(calories, untrimmed.calories)};
}
