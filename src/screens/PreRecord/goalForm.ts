import {mapValues} from 'lodash';
import {type AnyObjectSchema, object} from 'yup';

import type {GoalKind} from '../../domain/goals';
import {parseOptionalNumber} from '../../domain/numberInput';
import {METERS_PER_DISTANCE_UNIT, METERS_PER_KILOMETER, type Units} from '../../domain/units';
import {MAX_WORKOUT_DURATION_S, type RunGoal} from '../../domain/workout';
import {splitDuration} from '../../utils/format';
import {buildNumberSchema, formatNumberInput} from '../../utils/validation';

const EMPTY_VALUES = {paceMinutes: '', paceSeconds: '', distance: '', duration: '', calories: ''};

export type GoalFormValues = typeof EMPTY_VALUES;

export const GOAL_SCHEMAS: Record<GoalKind, AnyObjectSchema> = {
  pace: object({
    paceMinutes: buildNumberSchema({min: 2, max: 40, isInteger: true}),
    paceSeconds: buildNumberSchema({min: 0, max: 59, isInteger: true, isOptional: true}),
  }),
  distance: object({distance: buildNumberSchema({min: 0.1, max: 500})}),
  duration: object({duration: buildNumberSchema({min: 1, max: MAX_WORKOUT_DURATION_S / 60})}),
  calories: object({calories: buildNumberSchema({min: 10, max: 20_000, isInteger: true})}),
};

/** Multiplies a typed value into the unit of `RunGoal.value`. */
function getConversionFactor(kind: GoalKind, units: Units): number {
  const metersPerUnit = METERS_PER_DISTANCE_UNIT[units];
  const pace = METERS_PER_KILOMETER / metersPerUnit;
  return {pace, distance: metersPerUnit, duration: 60, calories: 1}[kind];
}

export function buildGoalFormValues(goal: RunGoal | null, units: Units): GoalFormValues {
  if (!goal) {
    return EMPTY_VALUES;
  }
  const typedValue = goal.value / getConversionFactor(goal.kind, units);
  if (goal.kind !== 'pace') {
    return {...EMPTY_VALUES, [goal.kind]: formatNumberInput(typedValue, 3)};
  }
  const {hours, minutes, seconds} = splitDuration(typedValue);
  return {...EMPTY_VALUES, paceMinutes: String(hours * 60 + minutes), paceSeconds: String(seconds)};
}

export function parseGoalForm(kind: GoalKind, values: GoalFormValues, units: Units): RunGoal {
  const numbers = mapValues(values, text => parseOptionalNumber(text) ?? 0);
  const typedValue =
    kind === 'pace' ? numbers.paceMinutes * 60 + numbers.paceSeconds : numbers[kind];
  return {kind, value: typedValue * getConversionFactor(kind, units)};
}
