import {round} from 'lodash';

export function roundNullable(value: number | null | undefined, precision = 0): number | null {
  return typeof value === 'number' ? round(value, precision) : null;
}
