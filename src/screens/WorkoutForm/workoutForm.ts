/** The values and rules that manual entry and editing share. */
import {mapValues} from 'lodash';
import moment from 'moment';
import {type AnyObjectSchema, mixed, number, string} from 'yup';

import {
  workoutDetailsSchema,
  type WorkoutDetailsValues,
} from '../../components/workout/workoutDetailsForm';
import {i18n} from '../../core/i18n';
import {hasDistance} from '../../domain/activityCatalog';
import type {Athlete} from '../../domain/athlete';
import {parseOptionalNumber} from '../../domain/numberInput';
import {SECONDS_PER_HOUR, type Units} from '../../domain/units';
import {
  calculateWorkoutCalories,
  MAX_WORKOUT_DURATION_S,
  MIN_WORKOUT_DURATION_S,
  type WorkoutFields,
} from '../../domain/workout';
import {
  buildDistanceSchema,
  convertDistanceInput,
  formatDistanceInput,
  parseDistanceInput,
} from '../../utils/distanceInput';
import {getDistanceUnit, splitDuration} from '../../utils/format';
import {buildNumberSchema, formatNumberInput} from '../../utils/validation';

const MAX_TYPED_CALORIES = 50_000;

export type DurationInput = Record<'hours' | 'minutes' | 'seconds', string>;

export interface WorkoutFormValues extends WorkoutDetailsValues {
  activityTypeId: number;
  startAtMs: number;
  duration: DurationInput;
  distance: string;
  /** Empty for the estimate. */
  calories: string;
}

type TypedFields = Pick<
  WorkoutFields,
  'startAt' | 'utcOffsetMin' | 'durationS' | 'movingS' | 'distanceM' | 'calories'
>;

function parseDurationInput({hours, minutes, seconds}: Partial<DurationInput>): number {
  const parsePart = (text = ''): number => parseOptionalNumber(text) ?? 0;
  return Math.round(
    parsePart(hours) * SECONDS_PER_HOUR + parsePart(minutes) * 60 + parsePart(seconds),
  );
}

/** Formik passes an empty text to the schema as undefined. */
function findDurationError(input: Partial<DurationInput> = {}, originalS?: number): string | null {
  if (Object.values(input).some(text => text?.trim() && parseOptionalNumber(text) === null)) {
    return i18n.t('validation.number');
  }
  const durationS = parseDurationInput(input);
  if (durationS < MIN_WORKOUT_DURATION_S && durationS !== originalS) {
    return i18n.t('errorCodes.duration_too_short');
  }
  return durationS > MAX_WORKOUT_DURATION_S ? i18n.t('workoutForm.durationTooLong') : null;
}

/** A recording may be outside the limits of manual entry, so the values of `original` pass. */
export function buildWorkoutFormSchema(
  units: Units,
  nowMs: number,
  original?: WorkoutFields,
): AnyObjectSchema {
  const maxStartAtMs = Math.max(nowMs, original ? Date.parse(original.startAt) : 0);
  return workoutDetailsSchema.shape({
    startAtMs: number().max(maxStartAtMs, i18n.t('errorCodes.start_in_future')),
    duration: mixed<DurationInput>().test((input, context) => {
      const message = findDurationError(input, original?.movingS);
      return message === null || context.createError({message});
    }),
    distance: string().when('activityTypeId', ([activityTypeId]) =>
      buildDistanceSchema(getDistanceUnit(activityTypeId, units)),
    ),
    calories: buildNumberSchema({
      min: 0,
      max: MAX_TYPED_CALORIES,
      isInteger: true,
      isOptional: true,
    }),
  });
}

export function pickDetails(values: WorkoutDetailsValues): WorkoutDetailsValues {
  const {title, notes, effort, privacy, isMapHidden, shoeId} = values;
  return {title: title.trim(), notes, effort, privacy, isMapHidden, shoeId};
}

export function convertWorkoutToValues(
  workout: WorkoutFields,
  athlete: Athlete,
): WorkoutFormValues {
  const distanceUnit = getDistanceUnit(workout.activityTypeId, athlete.units);
  const isEstimate = workout.calories === calculateWorkoutCalories(workout, athlete);
  return {
    ...pickDetails(workout),
    activityTypeId: workout.activityTypeId,
    startAtMs: Date.parse(workout.startAt),
    duration: mapValues(splitDuration(workout.movingS), part => formatNumberInput(part || null)),
    distance: formatDistanceInput(workout.distanceM, distanceUnit),
    calories: isEstimate ? '' : formatNumberInput(workout.calories),
  };
}

/** A value left as `original` showed it keeps its stored precision, pauses and UTC offset. */
export function parseManualFields(
  values: WorkoutFormValues,
  athlete: Athlete,
  original?: WorkoutFields,
): TypedFields {
  const {activityTypeId, startAtMs, distance} = values;
  const startAt = new Date(startAtMs).toISOString();
  const movingS = parseDurationInput(values.duration);
  const isSameStart = original && Date.parse(original.startAt) === startAtMs;
  const distanceUnit = getDistanceUnit(activityTypeId, athlete.units);
  const isSameDistance =
    original && formatDistanceInput(original.distanceM, distanceUnit) === distance;
  const distanceM = isSameDistance
    ? original.distanceM
    : parseDistanceInput(distance, distanceUnit);
  const summary = {activityTypeId, startAt, movingS, distanceM, avgHr: original?.avgHr ?? null};
  return {
    startAt,
    utcOffsetMin: isSameStart ? original.utcOffsetMin : moment(startAtMs).utcOffset(),
    durationS: movingS === original?.movingS ? original.durationS : movingS,
    movingS,
    distanceM,
    calories: parseOptionalNumber(values.calories) ?? calculateWorkoutCalories(summary, athlete),
  };
}

/** Drops a distance that the new type cannot have, and calories that the old type had. */
export function changeActivityType(
  values: WorkoutFormValues,
  initialValues: WorkoutFormValues,
  activityTypeId: number,
  units: Units,
): WorkoutFormValues {
  if (activityTypeId === values.activityTypeId) {
    return values;
  }
  const distance = convertDistanceInput(
    values.distance,
    getDistanceUnit(values.activityTypeId, units),
    getDistanceUnit(activityTypeId, units),
  );
  return {
    ...values,
    activityTypeId,
    distance: hasDistance(activityTypeId) ? distance : '',
    calories: values.calories === initialValues.calories ? '' : values.calories,
  };
}
