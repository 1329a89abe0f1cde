import {object} from 'yup';

import type {WorkoutFields} from '../../domain/workout';
import {buildRequiredTextSchema, buildTextSchema} from '../../utils/validation';

export type WorkoutDetailsValues = Pick<
  WorkoutFields,
  'title' | 'notes' | 'effort' | 'privacy' | 'isMapHidden' | 'shoeId'
>;

export const workoutDetailsSchema = object({
  title: buildRequiredTextSchema(100),
  notes: buildTextSchema(2000),
});
