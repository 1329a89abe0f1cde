import type {StringSchema} from 'yup';

import {parseOptionalNumber} from '../domain/numberInput';
import {MAX_TYPED_DISTANCE_M} from '../domain/workout';
import type {DistanceUnit} from './format';
import {buildNumberSchema, formatNumberInput} from './validation';

export function buildDistanceSchema({lengthM, fractionDigits}: DistanceUnit): StringSchema {
  return buildNumberSchema({
    min: 0,
    max: Math.floor(MAX_TYPED_DISTANCE_M / lengthM),
    isOptional: true,
    isInteger: fractionDigits === 0,
  });
}

export function formatDistanceInput(distanceM: number | null, unit: DistanceUnit): string {
  return formatNumberInput(distanceM ? distanceM / unit.lengthM : null, unit.fractionDigits);
}

export function parseDistanceInput(text: string, unit: DistanceUnit): number | null {
  const distance = parseOptionalNumber(text);
  return distance ? distance * unit.lengthM : null;
}

/** Text that is invalid in `fromUnit` is returned unchanged. */
export function convertDistanceInput(
  text: string,
  fromUnit: DistanceUnit,
  toUnit: DistanceUnit,
): string {
  return fromUnit.lengthM !== toUnit.lengthM && buildDistanceSchema(fromUnit).isValidSync(text)
    ? formatDistanceInput(parseDistanceInput(text, fromUnit), toUnit)
    : text;
}
