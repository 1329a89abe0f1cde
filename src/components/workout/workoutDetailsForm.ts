import {object} from 'yup';

import type {WorkoutFields} from '../../domain/workout';
import {buildRequiredTextSchema, buildTextSchema} from '../../utils/validation';

export type WorkoutDetailsValues = Pick<
  WorkoutFields,
  'title' | 'notes' | 'effort' | 'privacy' | 'isMapHidden' | 'shoeId'
> & {
  isMapWhole: boolean;
  /** Until the user types in it, the title is the default and follows the activity and the start. */
  isTitleEntered: boolean;
};

export const workoutDetailsSchema = object({
  title: buildRequiredTextSchema(100),
  notes: buildTextSchema(2000),
});
