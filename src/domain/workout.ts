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
export type ValueOrigins = Schemas['ValueOrigins'];
export type WorkoutMetrics = Schemas['WorkoutMetrics'];
export type RunGoal = Schemas['RunGoal'];
export type Privacy = WorkoutFields['privacy'];

export interface Workout extends WorkoutFields {
  id: string;
  /** YYYY-MM-DD at the workout's own UTC offset. */
  localDate: string;
  hasTrack: boolean;
  /** Rises whenever a merge changes the track. */
  trackVersion: number;
  /** The part to keep of a run that starts or ends faster than running. */
  suggestedTrim: Schemas['TimeRange'] | null;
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
  isMapWhole: false,
  isExcludedFromRecords: false,
  distanceM: null,
  retainedDistanceM: null,
  elevGainM: null,
  calories: null,
  avgHr: null,
  avgCadence: null,
  avgStrideM: null,
  summaryPolyline: null,
  hrHistogram: null,
  trim: null,
  goal: null,
  race: null,
  laps: null,
  routeId: null,
  shoeId: null,
  deviceId: null,
  deviceName: null,
  replacesWorkoutId: null,
  origins: {},
} satisfies Partial<WorkoutFields>;

/** For a workout of release 1.0.0, until the server sends its origins. Nothing replaces these. */
const UNKNOWN_ORIGINS: ValueOrigins = {
  activityTypeId: 'entered',
  title: 'entered',
  notes: 'entered',
  calories: 'entered',
};

export function getOrigins({origins}: WorkoutFields): ValueOrigins {
  return origins ?? UNKNOWN_ORIGINS;
}

/** The value was neither entered by the user nor stated by a device, and follows its inputs. */
export function isCalculated(fields: WorkoutFields, name: keyof ValueOrigins): boolean {
  return (getOrigins(fields)[name] ?? 'calculated') === 'calculated';
}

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

/** The metrics that the track alone gives. */
export function calculateTrackMetrics(
  track: Track,
  workout: Pick<WorkoutFields, 'activityTypeId' | 'durationS'>,
): Omit<WorkoutMetrics, 'calories'> {
  const measuredTrack = measureTrack(track, workout.activityTypeId);
  const hasDistance =
    measuredTrack.distanceM > 0 || getActivityType(workout.activityTypeId).usesGps;
  return {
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
}

export function calculateWorkoutMetrics(
  track: Track,
  workout: Pick<WorkoutFields, 'activityTypeId' | 'startAt' | 'durationS'>,
  athlete: Athlete,
): WorkoutMetrics {
  const metrics = calculateTrackMetrics(track, workout);
  return {...metrics, calories: calculateWorkoutCalories({...workout, ...metrics}, athlete)};
}
