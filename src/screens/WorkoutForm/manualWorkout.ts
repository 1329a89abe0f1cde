import moment from 'moment';

import type {Athlete} from '../../domain/athlete';
import {
  calculateWorkoutCalories,
  type Privacy,
  WORKOUT_DEFAULTS,
  type WorkoutFields,
} from '../../domain/workout';
import {retainDistance} from '../../domain/workoutEdit';
import {
  parseStart,
  parseWorkoutValues,
  updateDefaultValues,
  type WorkoutFormValues,
} from './workoutForm';

export function buildManualValues(
  activityTypeId: number,
  privacy: Privacy,
  nowMs: number,
): WorkoutFormValues {
  const minuteStartMs = moment(nowMs).startOf('minute').valueOf();
  return updateDefaultValues({
    activityTypeId,
    title: '',
    isTitleEntered: false,
    notes: '',
    effort: null,
    privacy,
    isMapHidden: false,
    isMapWhole: false,
    isExcludedFromRecords: false,
    shoeId: null,
    startAtMs: minuteStartMs,
    utcOffsetMin: null,
    defaultEndAtMs: minuteStartMs,
    duration: {hours: '', minutes: '', seconds: ''},
    distance: '',
    calories: '',
  });
}

export function buildManualWorkout(values: WorkoutFormValues, athlete: Athlete): WorkoutFields {
  const entered = parseWorkoutValues(values, athlete.units);
  const fields = retainDistance({
    ...WORKOUT_DEFAULTS,
    ...entered,
    ...parseStart(values),
    durationS: entered.movingS,
    source: 'manual',
    origins: {
      activityTypeId: 'entered',
      movingS: 'entered',
      title: values.isTitleEntered ? 'entered' : 'calculated',
      notes: entered.notes ? 'entered' : 'calculated',
      distanceM: entered.distanceM === null ? 'calculated' : 'entered',
      calories: entered.calories === null ? 'calculated' : 'entered',
    },
  });
  return {...fields, calories: entered.calories ?? calculateWorkoutCalories(fields, athlete)};
}
