import {type AnyObjectSchema, object, string} from 'yup';

import {i18n} from '../../core/i18n';
import {
  type ChallengeRules,
  countChallengeDays,
  MAX_CHALLENGE_DAY_COUNT,
} from '../../domain/challenges';
import {addDays} from '../../domain/dates';
import {parseOptionalNumber} from '../../domain/numberInput';
import type {Units} from '../../domain/units';
import {getChallengeUnit} from '../../utils/challengeText';
import {buildNumberSchema, buildRequiredTextSchema} from '../../utils/validation';

const DEFAULT_DAY_COUNT = 30;
const MAX_TYPED_TARGET = 1_000_000;

export type ChallengeFormValues = Omit<ChallengeRules, 'id' | 'target'> & {target: string};

export function buildInitialValues(today: string): ChallengeFormValues {
  return {
    name: '',
    metric: 'distance',
    mode: 'team',
    target: '',
    activityFamilies: ['run'],
    startDate: today,
    endDate: addDays(today, DEFAULT_DAY_COUNT - 1),
    countsManualEntries: true,
  };
}

export function buildChallengeSchema(today: string): AnyObjectSchema {
  return object({
    name: buildRequiredTextSchema(60),
    target: string().when(
      ['metric', 'mode', 'startDate', 'endDate'],
      ([metric, mode, startDate, endDate]) => {
        const isInteger = metric === 'activeDays' || metric === 'elevationGain';
        const isLimitedByDates =
          metric === 'activeDays' && mode === 'individual' && endDate >= startDate;
        const max = isLimitedByDates ? countChallengeDays({startDate, endDate}) : MAX_TYPED_TARGET;
        return buildNumberSchema({min: metric === 'elevationGain' ? 10 : 1, max, isInteger});
      },
    ),
    endDate: string().test((endDate = '', {parent: {startDate}, createError}) => {
      if (endDate < startDate || endDate < today) {
        return createError({message: i18n.t('challenge.form.endTooEarly')});
      }
      const isTooLong = countChallengeDays({startDate, endDate}) > MAX_CHALLENGE_DAY_COUNT;
      return !isTooLong || createError({message: i18n.t('challenge.form.tooLong')});
    }),
  });
}

export function parseChallengeValues(
  id: string,
  values: ChallengeFormValues,
  units: Units,
): ChallengeRules {
  const target = parseOptionalNumber(values.target)! * getChallengeUnit(values.metric, units).size;
  return {...values, id, name: values.name.trim(), target};
}
