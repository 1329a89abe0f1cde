import {round} from 'lodash';
import {type AnyObjectSchema, object, string, type StringSchema} from 'yup';

import {i18n} from '../../core/i18n';
import type {User} from '../../domain/athlete';
import {parseOptionalNumber} from '../../domain/numberInput';
import {
  CENTIMETERS_PER_INCH,
  INCHES_PER_FOOT,
  KILOGRAMS_PER_WEIGHT_UNIT,
  type Units,
} from '../../domain/units';
import {
  buildNumberSchema,
  buildRequiredTextSchema,
  formatNumberInput,
} from '../../utils/validation';

const MIN_AGE_YEARS = 13;
const MAX_AGE_YEARS = 110;

export type Profile = Pick<
  User,
  'displayName' | 'birthYear' | 'sex' | 'units' | 'weightKg' | 'heightCm' | 'maxHr'
>;

/** Numbers are the typed text, in `units`. */
export interface ProfileValues extends Pick<Profile, 'sex' | 'units'> {
  displayName: string;
  birthYear: string;
  weight: string;
  heightCm: string;
  heightFt: string;
  heightIn: string;
  maxHr: string;
}

function selectSchemaByUnits(schemas: Partial<Record<Units, StringSchema>>): StringSchema {
  return string().when('units', ([units]: Units[]) => schemas[units!] ?? string());
}

export function buildWeightSchema(units: Units): StringSchema {
  return buildNumberSchema(units === 'metric' ? {min: 25, max: 350} : {min: 56, max: 771});
}

export function buildProfileSchema(currentYear: number): AnyObjectSchema {
  return object({
    displayName: buildRequiredTextSchema(50),
    birthYear: buildNumberSchema({
      min: currentYear - MAX_AGE_YEARS,
      max: currentYear - MIN_AGE_YEARS,
      isInteger: true,
    }),
    sex: string().required(i18n.t('validation.choice')),
    weight: selectSchemaByUnits({
      metric: buildWeightSchema('metric'),
      imperial: buildWeightSchema('imperial'),
    }),
    heightCm: selectSchemaByUnits({metric: buildNumberSchema({min: 90, max: 250})}),
    heightFt: selectSchemaByUnits({imperial: buildNumberSchema({min: 3, max: 7, isInteger: true})}),
    heightIn: selectSchemaByUnits({
      imperial: buildNumberSchema({min: 0, max: 11.9, isOptional: true}),
    }),
    maxHr: buildNumberSchema({min: 100, max: 230, isInteger: true, isOptional: true}),
  });
}

export function convertProfileToValues(profile: Profile): ProfileValues {
  const {sex, units, weightKg, heightCm} = profile;
  const totalIn = heightCm && round(heightCm / CENTIMETERS_PER_INCH, 1);
  return {
    sex,
    units,
    displayName: profile.displayName ?? '',
    birthYear: formatNumberInput(profile.birthYear),
    weight: formatNumberInput(weightKg && weightKg / KILOGRAMS_PER_WEIGHT_UNIT[units], 1),
    heightCm: formatNumberInput(heightCm),
    heightFt: formatNumberInput(totalIn && Math.floor(totalIn / INCHES_PER_FOOT)),
    heightIn: formatNumberInput(totalIn && totalIn % INCHES_PER_FOOT, 1),
    maxHr: formatNumberInput(profile.maxHr),
  };
}

function parseHeightCm({units, heightCm, heightFt, heightIn}: ProfileValues): number | null {
  if (units === 'metric') {
    return parseOptionalNumber(heightCm);
  }
  const feet = parseOptionalNumber(heightFt);
  return (
    feet && (feet * INCHES_PER_FOOT + (parseOptionalNumber(heightIn) ?? 0)) * CENTIMETERS_PER_INCH
  );
}

export function convertValuesToProfile(values: ProfileValues): Profile {
  const weight = parseOptionalNumber(values.weight);
  return {
    sex: values.sex,
    units: values.units,
    displayName: values.displayName.trim(),
    birthYear: parseOptionalNumber(values.birthYear),
    weightKg: weight && weight * KILOGRAMS_PER_WEIGHT_UNIT[values.units],
    heightCm: parseHeightCm(values),
    maxHr: parseOptionalNumber(values.maxHr),
  };
}
