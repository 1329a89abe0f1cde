import {pick} from 'lodash';

import type {Athlete} from './athlete';
import type {Track} from './track/trackPoint';
import {calculateWorkoutMetrics, type WorkoutFields, type WorkoutMetrics} from './workout';

/** The kept part of a track, in seconds after the untrimmed start. */
export type TrimRange = Pick<NonNullable<WorkoutFields['trim']>, 'startOffsetS' | 'endOffsetS'>;

type TrimFields = Pick<WorkoutFields, 'startAt' | 'trim'>;
type TrimChanges = TrimFields & WorkoutMetrics;

const METRIC_FIELDS = [
  'durationS',
  'movingS',
  'distanceM',
  'elevGainM',
  'calories',
  'avgHr',
  'avgCadence',
  'avgStrideM',
  'summaryPolyline',
  'hrHistogram',
] as const;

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

export function getTrimRange({trim, durationS}: WorkoutFields): TrimRange {
  return {startOffsetS: trim?.startOffsetS ?? 0, endOffsetS: trim?.endOffsetS ?? durationS};
}

function sliceTrack(track: Track, startMs: number, {startOffsetS, endOffsetS}: TrimRange): Track {
  const points = track.points.filter(
    ({t}) => t >= startMs + startOffsetS * 1000 && t <= startMs + endOffsetS * 1000,
  );
  return {...track, points};
}

/** The part of the stored track that the workout's trim keeps. */
export function applyTrim(track: Track, workout: TrimFields): Track {
  return workout.trim ? sliceTrack(track, getUntrimmedStartMs(workout), workout.trim) : track;
}

export function buildUndoTrimChanges(workout: WorkoutFields): TrimChanges {
  const startAt = new Date(getUntrimmedStartMs(workout)).toISOString();
  return {...getUntrimmedMetrics(workout), startAt, trim: null};
}

/** `range` replaces any earlier trim. */
export function buildTrimChanges(
  workout: WorkoutFields,
  track: Track,
  range: TrimRange,
  athlete: Athlete,
): TrimChanges {
  const originalMetrics = getUntrimmedMetrics(workout);
  const durationS = range.endOffsetS - range.startOffsetS;
  if (durationS >= originalMetrics.durationS) {
    return buildUndoTrimChanges(workout);
  }
  const startMs = getUntrimmedStartMs(workout);
  const startAt = new Date(startMs + range.startOffsetS * 1000).toISOString();
  const metrics = calculateWorkoutMetrics(
    sliceTrack(track, startMs, range),
    {activityTypeId: workout.activityTypeId, startAt, durationS},
    athlete,
  );
  return {...metrics, startAt, trim: {...range, originalMetrics}};
}
