import {object, type StringSchema} from 'yup';

import {i18n} from '../../core/i18n';
import {type Zone, ZONES} from '../../domain/heartRateZones';
import {parseOptionalNumber} from '../../domain/numberInput';
import {buildNumberSchema} from '../../utils/validation';

type ZoneBoundsValues = Record<string, string>;

export function getFieldName(zone: number): string {
  return `zone${zone}`;
}

function buildBoundSchema(zone: Zone): StringSchema {
  return buildNumberSchema({min: 30, max: 250, isInteger: true}).test((text, context) => {
    const bound = parseOptionalNumber(text ?? '');
    const previousBound = parseOptionalNumber(context.parent[getFieldName(zone - 1)] ?? '');
    const isIncreasing = bound === null || previousBound === null || bound > previousBound;
    return (
      isIncreasing || context.createError({message: i18n.t('zones.notIncreasing', {previousBound})})
    );
  });
}

export const zoneBoundsSchema = object(
  Object.fromEntries(ZONES.map(zone => [getFieldName(zone), buildBoundSchema(zone)])),
);

export function buildZoneBoundsValues(bounds: number[]): ZoneBoundsValues {
  return Object.fromEntries(
    ZONES.map((zone, index) => [getFieldName(zone), String(bounds[index])]),
  );
}

export function parseZoneBounds(values: ZoneBoundsValues): number[] {
  return ZONES.map(zone => parseOptionalNumber(values[getFieldName(zone)]!)!);
}
