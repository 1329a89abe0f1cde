import {mapValues} from 'lodash';

import {i18n} from '../core/i18n';
import {parseOptionalNumber} from '../domain/numberInput';
import {SECONDS_PER_HOUR} from '../domain/units';
import {MAX_WORKOUT_DURATION_S, MIN_WORKOUT_DURATION_S} from '../domain/workout';
import {splitDuration} from './format';
import {formatNumberInput} from './validation';

export type DurationInput = Record<'hours' | 'minutes' | 'seconds', string>;

export function formatDurationInput(durationS: number): DurationInput {
  return mapValues(splitDuration(durationS), part => formatNumberInput(part || null));
}

export function parseDurationInput({hours, minutes, seconds}: Partial<DurationInput>): number {
  const parsePart = (text = ''): number => parseOptionalNumber(text) ?? 0;
  return Math.round(
    parsePart(hours) * SECONDS_PER_HOUR + parsePart(minutes) * 60 + parsePart(seconds),
  );
}

/** Formik passes an empty text to the schema as undefined. `originalS` passes however short. */
export function findDurationError(
  input: Partial<DurationInput> = {},
  originalS?: number,
): string | null {
  if (Object.values(input).some(text => text?.trim() && parseOptionalNumber(text) === null)) {
    return i18n.t('validation.number');
  }
  const durationS = parseDurationInput(input);
  if (durationS < MIN_WORKOUT_DURATION_S && durationS !== originalS) {
    return i18n.t('errorCodes.duration_too_short');
  }
  return durationS > MAX_WORKOUT_DURATION_S ? i18n.t('workoutForm.durationTooLong') : null;
}
