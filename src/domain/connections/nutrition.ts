import {sumBy} from 'lodash';
import moment from 'moment';

import type {Schemas} from '../../services/api/schemas';
import {type Athlete, calculateAgeYears} from '../athlete';
import {SECONDS_PER_HOUR} from '../units';
import type {Workout} from '../workout';

/** The constant term of Mifflin et al., 1990; `other` is the mean of the two. */
const SEX_TERMS_KCAL = {male: 5, female: -161, other: -78};
/** The customary factor for a day of light movement without exercise. */
const SEDENTARY_ACTIVITY_FACTOR = 1.2;

export type NutritionDay = Schemas['NutritionDayFields'];

export interface EnergyBalance extends NutritionDay {
  baselineCalories: number;
  workoutCalories: number;
}

function calculateRestingCalories(athlete: Athlete, date: string): number {
  const {weightKg, heightCm, birthYear, sex} = athlete;
  const ageYears = calculateAgeYears(birthYear, moment.utc(date).valueOf());
  return Math.max(0, 10 * weightKg + 6.25 * heightCm - 5 * ageYears + SEX_TERMS_KCAL[sex]);
}

/** `caloriesOut` covers the whole day. `workouts` may include other dates. */
export function calculateEnergyBalance(
  {date, caloriesIn}: Pick<NutritionDay, 'date' | 'caloriesIn'>,
  workouts: Pick<Workout, 'localDate' | 'movingS' | 'calories'>[],
  athlete: Athlete,
): EnergyBalance {
  const dayWorkouts = workouts.filter(({localDate}) => localDate === date);
  const workoutCalories = sumBy(dayWorkouts, ({calories}) => calories ?? 0);
  // A workout's calories already include the resting energy of its own duration.
  const idleFraction = Math.max(0, 1 - sumBy(dayWorkouts, 'movingS') / (24 * SECONDS_PER_HOUR));
  const baselineCalories = Math.round(
    calculateRestingCalories(athlete, date) * SEDENTARY_ACTIVITY_FACTOR * idleFraction,
  );
  const caloriesOut = baselineCalories + workoutCalories;
  return {date, caloriesIn, caloriesOut, baselineCalories, workoutCalories};
}
