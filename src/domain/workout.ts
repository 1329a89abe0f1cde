import {round} from 'lodash';
import moment from 'moment';

import type {Schemas} from '../services/api/schemas';
import {getActivityType} from './activityCatalog';
import {type Athlete, calculateAgeYears} from './athlete';
import {calculateCalories} from './calories';
import {encodeSummaryPolyline} from './polyline';
import {roundNullable} from './rounding';
import {measureTrack, splitIntoPolylines} from './track/measureTrack';
import type {Track} from './track/trackPoint';
import {SECONDS_PER_HOUR} from './units';

export const MIN_WORKOUT_DURATION_S = 60;
export const MAX_WORKOUT_DURATION_S = 48 * SECONDS_PER_HOUR;
export const MAX_TYPED_DISTANCE_M = 1_000_000;

export type WorkoutFields = Schemas['WorkoutFields'];
export type EditableWorkoutFields = Schemas['EditableWorkoutFields'];
export type WorkoutMetrics = Schemas['WorkoutMetrics'];
export type RunGoal = Schemas['RunGoal'];
export type Privacy = WorkoutFields['privacy'];

export interface Workout extends WorkoutFields {
  id: string;
  /** YYYY-MM-DD at the workout's own UTC offset. */
  localDate: string;
  hasTrack: boolean;
  syncStatus: 'synced' | 'pending' | 'rejected';
  /** Why the server rejected the workout. */
  fieldErrors: Schemas['FieldError'][];
}

/** The values of the optional fields of a new workout. */
export const WORKOUT_DEFAULTS = {
  notes: '',
  effort: null,
  privacy: 'private',
  isMapHidden: false,
  distanceM: null,
  elevGainM: null,
  calories: null,
  avgHr: null,
  avgCadence: null,
  avgStrideM: null,
  summaryPolyline: null,
  hrHistogram: null,
  trim: null,
  goal: null,
  routeId: null,
  shoeId: null,
  deviceId: null,
  deviceName: null,
} satisfies Partial<WorkoutFields>;

export function getLocalStart(
  workout: Pick<WorkoutFields, 'startAt' | 'utcOffsetMin'>,
): moment.Moment {
  // moment reads a value between -16 and 16 as hours, so 15 minutes must be passed as 0.25.
  return moment(workout.startAt).utcOffset(workout.utcOffsetMin / 60);
}

export function calculateAverageSpeedMps({
  distanceM,
  movingS,
}: Pick<WorkoutMetrics, 'distanceM' | 'movingS'>): number | null {
  return distanceM && movingS > 0 ? distanceM / movingS : null;
}

export function calculateWorkoutCalories(
  workout: Pick<WorkoutFields, 'activityTypeId' | 'startAt' | 'movingS' | 'distanceM' | 'avgHr'>,
  {weightKg, sex, birthYear}: Athlete,
): number {
  const ageYears = calculateAgeYears(birthYear, Date.parse(workout.startAt));
  return calculateCalories({...workout, weightKg, sex, ageYears});
}

export function calculateWorkoutMetrics(
  track: Track,
  workout: Pick<WorkoutFields, 'activityTypeId' | 'startAt' | 'durationS'>,
  athlete: Athlete,
): WorkoutMetrics {
  const measuredTrack = measureTrack(track, workout.activityTypeId);
  const hasDistance =
    measuredTrack.distanceM > 0 || getActivityType(workout.activityTypeId).usesGps;
  const metrics = {
    durationS: workout.durationS,
    movingS: Math.min(Math.round(measuredTrack.movingS), workout.durationS),
    distanceM: hasDistance ? round(measuredTrack.distanceM, 1) : null,
    elevGainM: roundNullable(measuredTrack.elevGainM, 1),
    avgHr: roundNullable(measuredTrack.avgHr),
    avgCadence: roundNullable(measuredTrack.avgCadence),
    avgStrideM: roundNullable(measuredTrack.avgStrideM, 2),
    summaryPolyline: encodeSummaryPolyline(splitIntoPolylines(measuredTrack.points)),
    hrHistogram: measuredTrack.hrHistogram,
  };
  return {...metrics, calories: calculateWorkoutCalories({...workout, ...metrics}, athlete)};
}
