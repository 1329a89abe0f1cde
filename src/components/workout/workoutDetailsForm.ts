import {object} from 'yup';

import {parseOptionalNumber} from '../../domain/numberInput';
import {METERS_PER_DISTANCE_UNIT, type Units} from '../../domain/units';
import {MAX_TYPED_DISTANCE_M, type WorkoutFields} from '../../domain/workout';
import {
  buildNumberSchema,
  buildRequiredTextSchema,
  buildTextSchema,
  formatNumberInput,
} from '../../utils/validation';

export type WorkoutDetailsValues = Pick<
  WorkoutFields,
  'title' | 'notes' | 'effort' | 'privacy' | 'isMapHidden' | 'shoeId'
>;

export const workoutDetailsSchema = object({
  title: buildRequiredTextSchema(100),
  notes: buildTextSchema(2000),
});

export function buildDistanceSchema(units: Units): ReturnType<typeof buildNumberSchema> {
  const max = Math.floor(MAX_TYPED_DISTANCE_M / METERS_PER_DISTANCE_UNIT[units]);
  return buildNumberSchema({min: 0, max, isOptional: true});
}

export function formatDistanceInput(distanceM: number | null, units: Units): string {
  return formatNumberInput(distanceM ? distanceM / METERS_PER_DISTANCE_UNIT[units] : null, 2);
}

export function parseDistanceInput(text: string, units: Units): number | null {
  const distance = parseOptionalNumber(text);
  return distance ? distance * METERS_PER_DISTANCE_UNIT[units] : null;
}
