import {clamp, round, sortBy, sumBy} from 'lodash';
import moment from 'moment';

import type {Athlete} from '../athlete';
import {measureTrack} from '../track/measureTrack';
import {
  buildSampledTrack,
  type LocationSample,
  type SensorSample,
  type TimeSegment,
} from '../track/sampledTrack';
import {hasUsablePosition, type Track} from '../track/trackPoint';
import {
  calculateWorkoutCalories,
  calculateWorkoutMetrics,
  MAX_WORKOUT_DURATION_S,
  type Workout,
  WORKOUT_DEFAULTS,
  type WorkoutFields,
} from '../workout';

/** The bundle id and package name under which the health store files our exports. */
export const OWN_SOURCE_ID = 'app.waypace';
const MIN_EXPORT_OVERLAP = 0.8;
const MIN_OTHER_OVERLAP = 0.5;

interface HealthWorkoutSummary extends TimeSegment {
  activityTypeId: number;
  distanceM: number | null;
  calories: number | null;
  locations: LocationSample[];
}

/** A null value is one that the health store does not state. */
export interface HealthWorkout extends HealthWorkoutSummary {
  deviceName: string | null;
  utcOffsetMin: number | null;
  movingS: number | null;
  pauses: TimeSegment[];
  heartRates: SensorSample[];
}

export interface HealthWorkoutExport extends HealthWorkoutSummary {
  id: string;
  title: string;
  isManual: boolean;
}

/** Two devices never start and stop together. A long day's hike does not stand for a run inside it. */
export function isSameWorkout(exported: TimeSegment, other: TimeSegment): boolean {
  const overlapMs =
    Math.min(exported.endMs, other.endMs) - Math.max(exported.startMs, other.startMs);
  return (
    overlapMs >= MIN_EXPORT_OVERLAP * (exported.endMs - exported.startMs) &&
    overlapMs >= MIN_OTHER_OVERLAP * (other.endMs - other.startMs)
  );
}

function subtractPauses({startMs, endMs}: TimeSegment, pauses: TimeSegment[]): TimeSegment[] {
  const sortedPauses = sortBy(pauses, 'startMs');
  return [startMs, ...sortedPauses.map(pause => pause.endMs)]
    .map((segmentStartMs, index) => ({
      startMs: Math.max(segmentStartMs, startMs),
      endMs: Math.min(sortedPauses[index]?.startMs ?? endMs, endMs),
    }))
    .filter(segment => segment.startMs < segment.endMs);
}

function buildTrack({locations, heartRates}: HealthWorkout, segments: TimeSegment[]): Track | null {
  return segments.length > 0 && locations.length + heartRates.length > 0
    ? buildSampledTrack({segments, locations, heartRates, cadences: []})
    : null;
}

/** Totals that the health store states are kept; missing ones come from the track. */
export function convertHealthWorkout(
  workout: HealthWorkout,
  athlete: Athlete,
): {fields: Omit<WorkoutFields, 'title'>; track: Track | null} {
  const {activityTypeId, startMs} = workout;
  const endMs = clamp(workout.endMs, startMs, startMs + MAX_WORKOUT_DURATION_S * 1000);
  const segments = subtractPauses({startMs, endMs}, workout.pauses);
  const track = buildTrack(workout, segments);
  const durationS = Math.round((endMs - startMs) / 1000);
  const summary = {activityTypeId, startAt: new Date(startMs).toISOString(), durationS};
  const metrics = track && calculateWorkoutMetrics(track, summary, athlete);
  const segmentsS = sumBy(segments, segment => segment.endMs - segment.startMs) / 1000;
  const fields = {
    ...WORKOUT_DEFAULTS,
    ...metrics,
    ...summary,
    source: 'import' as const,
    utcOffsetMin: workout.utcOffsetMin ?? moment(startMs).utcOffset(),
    deviceName: workout.deviceName,
    movingS: Math.min(Math.round(workout.movingS ?? segmentsS), durationS),
    distanceM: round(workout.distanceM || metrics?.distanceM || 0, 1) || null,
    origins: {
      activityTypeId: 'stated',
      movingS: 'stated',
      distanceM: workout.distanceM ? 'stated' : 'calculated',
      calories: workout.calories ? 'stated' : 'calculated',
    } as const,
  };
  const calories = Math.round(workout.calories || calculateWorkoutCalories(fields, athlete));
  return {fields: {...fields, calories}, track};
}

/** `track` is untrimmed. The route holds the positions that count towards the distance. */
export function buildHealthExport(workout: Workout, track: Track | null): HealthWorkoutExport {
  const {id, title, activityTypeId, distanceM, calories} = workout;
  const startMs = Date.parse(workout.startAt);
  // Health Connect refuses an empty interval.
  const endMs = startMs + Math.max(workout.durationS, 1) * 1000;
  const locations = (track ? measureTrack(track, activityTypeId).points : [])
    .filter(hasUsablePosition)
    .filter(({t}) => t >= startMs && t <= endMs);
  const isManual = workout.source === 'manual';
  return {id, title, activityTypeId, distanceM, calories, startMs, endMs, locations, isManual};
}
