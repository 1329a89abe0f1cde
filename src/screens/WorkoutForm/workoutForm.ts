/** The values and rules that manual entry and editing share. */
import {omit, omitBy, pick} from 'lodash';
import moment from 'moment';
import {type AnyObjectSchema, mixed, number, string} from 'yup';

import {
  workoutDetailsSchema,
  type WorkoutDetailsValues,
} from '../../components/workout/workoutDetailsForm';
import {i18n} from '../../core/i18n';
import {hasDistance} from '../../domain/activityCatalog';
import {parseOptionalNumber} from '../../domain/numberInput';
import {type Units} from '../../domain/units';
import {isCalculated, MAX_WORKOUT_DURATION_S, type WorkoutFields} from '../../domain/workout';
import type {WorkoutEdit} from '../../domain/workoutEdit';
import {
  buildDistanceSchema,
  convertDistanceInput,
  formatDistanceInput,
  parseDistanceInput,
} from '../../utils/distanceInput';
import {
  type DurationInput,
  findDurationError,
  formatDurationInput,
  parseDurationInput,
} from '../../utils/durationInput';
import {getDistanceUnit} from '../../utils/format';
import {buildNumberSchema, formatNumberInput} from '../../utils/validation';
import {buildWorkoutTitle} from '../../utils/workoutTitle';

const MAX_TYPED_CALORIES = 50_000;
const DETAIL_FIELDS = [
  'activityTypeId',
  'title',
  'notes',
  'effort',
  'privacy',
  'isMapHidden',
  'shoeId',
] as const;

export interface WorkoutFormValues extends WorkoutDetailsValues {
  activityTypeId: number;
  startAtMs: number;
  /** The offset in which the start is shown. Null for the phone's time zone. */
  utcOffsetMin: number | null;
  /** Until the user picks a start, a new entry ends at this time. */
  defaultEndAtMs: number | null;
  isExcludedFromRecords: boolean;
  duration: DurationInput;
  distance: string;
  /** Empty for the estimate. */
  calories: string;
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
      hasDistance(activityTypeId)
        ? buildDistanceSchema(getDistanceUnit(activityTypeId, units))
        : string(),
    ),
    calories: buildNumberSchema({
      min: 0,
      max: MAX_TYPED_CALORIES,
      isInteger: true,
      isOptional: true,
    }),
  });
}

export function convertWorkoutToValues(workout: WorkoutFields, units: Units): WorkoutFormValues {
  const distanceM = workout.distanceM ?? workout.retainedDistanceM ?? null;
  return {
    ...pick(workout, DETAIL_FIELDS),
    isMapWhole: workout.isMapWhole ?? false,
    isExcludedFromRecords: workout.isExcludedFromRecords ?? false,
    isTitleEntered: !isCalculated(workout, 'title'),
    startAtMs: Date.parse(workout.startAt),
    utcOffsetMin: workout.utcOffsetMin,
    defaultEndAtMs: null,
    duration: formatDurationInput(workout.movingS),
    distance: formatDistanceInput(distanceM, getDistanceUnit(workout.activityTypeId, units)),
    calories: isCalculated(workout, 'calories') ? '' : formatNumberInput(workout.calories),
  };
}

export function parseStart({
  startAtMs,
  utcOffsetMin,
}: WorkoutFormValues): Pick<WorkoutFields, 'startAt' | 'utcOffsetMin'> {
  return {
    startAt: new Date(startAtMs).toISOString(),
    utcOffsetMin: utcOffsetMin ?? moment(startAtMs).utcOffset(),
  };
}

/** Every value of the form. Null `calories` ask for the estimate. */
export function parseWorkoutValues(
  values: WorkoutFormValues,
  units: Units,
): Required<Omit<WorkoutEdit, 'trim' | 'race'>> {
  return {
    ...pick(values, DETAIL_FIELDS),
    title: values.title.trim(),
    isMapWhole: values.isMapWhole,
    isExcludedFromRecords: values.isExcludedFromRecords,
    startAt: parseStart(values).startAt,
    movingS: parseDurationInput(values.duration),
    distanceM: parseDistanceInput(values.distance, getDistanceUnit(values.activityTypeId, units)),
    calories: parseOptionalNumber(values.calories),
  };
}

function convertDistanceText(
  values: WorkoutFormValues,
  activityTypeId: number,
  units: Units,
): string {
  return convertDistanceInput(
    values.distance,
    getDistanceUnit(values.activityTypeId, units),
    getDistanceUnit(activityTypeId, units),
  );
}

/** Only what the user changed, so every other value keeps its precision and any newer edit. */
export function buildWorkoutEdit(
  values: WorkoutFormValues,
  initialValues: WorkoutFormValues,
  units: Units,
): WorkoutEdit {
  const {activityTypeId} = values;
  const distance = convertDistanceText(initialValues, activityTypeId, units);
  const previous = {
    ...parseWorkoutValues({...initialValues, activityTypeId, distance}, units),
    activityTypeId: initialValues.activityTypeId,
  };
  const current = parseWorkoutValues(values, units);
  const edit = omitBy(current, (value, key) => value === previous[key as keyof typeof previous]);
  return values.isTitleEntered ? edit : omit(edit, 'title');
}

/** The distance stays, also while it is hidden. One that the user left alone converts without rounding twice. */
export function changeActivityType(
  values: WorkoutFormValues,
  initialValues: WorkoutFormValues,
  activityTypeId: number,
  units: Units,
): WorkoutFormValues {
  const isUntouched =
    values.distance === convertDistanceText(initialValues, values.activityTypeId, units);
  const distance = convertDistanceText(isUntouched ? initialValues : values, activityTypeId, units);
  return {...values, activityTypeId, distance};
}

/** Updates the values that follow from others until the user sets them. */
export function updateDefaultValues(values: WorkoutFormValues): WorkoutFormValues {
  const durationS = Math.min(parseDurationInput(values.duration), MAX_WORKOUT_DURATION_S);
  const startAtMs =
    values.defaultEndAtMs === null ? values.startAtMs : values.defaultEndAtMs - durationS * 1000;
  const start = parseStart({...values, startAtMs});
  const title = values.isTitleEntered ? values.title : buildWorkoutTitle({...values, ...start});
  return {...values, startAtMs, title};
}
