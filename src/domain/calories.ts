import {findLast} from 'lodash';

import {getActivityType} from './activityCatalog';
import type {Athlete} from './athlete';
import {METERS_PER_MILE, SECONDS_PER_HOUR} from './units';

const KILOJOULES_PER_KILOCALORIE = 4.184;
/** Keytel's regression was fitted above this heart rate and goes negative well below it. */
const MIN_KEYTEL_HR = 90;

interface CalorieInput {
  activityTypeId: number;
  movingS: number;
  distanceM: number | null;
  avgHr: number | null;
  weightKg: number;
  ageYears: number;
  sex: Athlete['sex'];
}

/** Keytel et al., 2005. */
function calculateKeytelKcalPerMinute({weightKg, ageYears, sex}: CalorieInput, hr: number): number {
  const maleKjPerMinute = -55.0969 + 0.6309 * hr + 0.1988 * weightKg + 0.2017 * ageYears;
  const femaleKjPerMinute = -20.4022 + 0.4472 * hr - 0.1263 * weightKg + 0.074 * ageYears;
  const kjPerMinuteBySex = {
    male: maleKjPerMinute,
    female: femaleKjPerMinute,
    other: (maleKjPerMinute + femaleKjPerMinute) / 2,
  };
  return kjPerMinuteBySex[sex] / KILOJOULES_PER_KILOCALORIE;
}

function selectMet({activityTypeId, distanceM, movingS}: CalorieInput): number {
  const {met, metBySpeedMph} = getActivityType(activityTypeId);
  if (!distanceM || movingS === 0) {
    return met;
  }
  const speedMph = distanceM / METERS_PER_MILE / (movingS / SECONDS_PER_HOUR);
  return findLast(metBySpeedMph, ([minSpeedMph]) => speedMph >= minSpeedMph!)?.[1] ?? met;
}

export function calculateCalories(input: CalorieInput): number {
  if (input.avgHr !== null && input.avgHr >= MIN_KEYTEL_HR) {
    const kcalPerMinute = calculateKeytelKcalPerMinute(input, input.avgHr);
    // The female formula is also negative for a high weightKg at a low heart rate.
    if (kcalPerMinute > 0) {
      return Math.round((kcalPerMinute * input.movingS) / 60);
    }
  }
  return Math.round((selectMet(input) * input.weightKg * input.movingS) / SECONDS_PER_HOUR);
}
