/** Field rules that forms share. A form's own schema stands beside the form. */
import {round} from 'lodash';
import {string, type StringSchema} from 'yup';

import {i18n} from '../core/i18n';
import {parseNumberInput} from '../domain/numberInput';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

interface NumberRule {
  min: number;
  max: number;
  isOptional?: boolean;
  isInteger?: boolean;
  /** Replaces the default message for a number outside `min` and `max`. */
  rangeMessage?: string;
}

function findNumberError(text: string, rule: NumberRule): string | null {
  if (text.trim() === '') {
    return rule.isOptional ? null : i18n.t('validation.required');
  }
  const result = parseNumberInput(text);
  if ('error' in result) {
    return result.error === 'invalid'
      ? i18n.t('validation.number')
      : i18n.t('validation.ambiguousNumber', {
          integer: text.trim().replace(',', ''),
          decimal: Number(text.replace(',', '.')),
        });
  }
  if (rule.isInteger && !Number.isInteger(result.value)) {
    return i18n.t('validation.integer');
  }
  if (result.value < rule.min || result.value > rule.max) {
    return rule.rangeMessage ?? i18n.t('validation.range', {min: rule.min, max: rule.max});
  }
  return null;
}

/** For a number typed as text. Read the value with `parseOptionalNumber`. */
export function buildNumberSchema(rule: NumberRule): StringSchema {
  return string().test((text, context) => {
    const message = findNumberError(text ?? '', rule);
    return message === null || context.createError({message});
  });
}

/** The initial text of a number field. */
export function formatNumberInput(value: number | null, precision = 0): string {
  return value === null ? '' : String(round(value, precision));
}

export function buildTextSchema(maxLength: number): StringSchema {
  return string()
    .trim()
    .max(maxLength, () => i18n.t('validation.tooLong', {maxLength}));
}

export function buildRequiredTextSchema(maxLength: number): StringSchema {
  return buildTextSchema(maxLength).required(() => i18n.t('validation.required'));
}

export const emailSchema = string()
  .trim()
  .required(() => i18n.t('validation.email'))
  // yup's own rule refuses international domains. The server checks the rest.
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, () => i18n.t('validation.email'));

export const passwordSchema = string().required(() => i18n.t('validation.password'));

export const newPasswordSchema = string()
  .required(() => i18n.t('validation.passwordLength', {minLength: MIN_PASSWORD_LENGTH}))
  .min(MIN_PASSWORD_LENGTH, () =>
    i18n.t('validation.passwordLength', {minLength: MIN_PASSWORD_LENGTH}),
  )
  .max(MAX_PASSWORD_LENGTH, () => i18n.t('validation.tooLong', {maxLength: MAX_PASSWORD_LENGTH}));
