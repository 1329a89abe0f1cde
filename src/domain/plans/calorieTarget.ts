import {round} from 'lodash';
import moment from 'moment';

import type {Athlete} from '../athlete';
import {calculateEnergyBalance} from '../connections/nutrition';
import type {Plan} from './plan';
import {MAX_WEEKLY_LOSS_KG} from './weightTrend';

const CALORIES_PER_KG = 7700;
/** The customary lowest intakes without medical supervision; `other` is the mean of the two. */
const MIN_DAILY_CALORIES = {male: 1500, female: 1200, other: 1350};

export interface CalorieTarget {
  /** For a day without a workout. */
  dailyCalories: number;
  deficitCalories: number;
  /** The target date would need a faster loss or a lower intake than is safe. */
  isLimited: boolean;
}

/** The intake that leads from the latest weight to the target. Null once that is reached. */
export function calculateCalorieTarget(
  plan: Pick<Plan, 'weightEntries' | 'targetDate' | 'targetValue'>,
  athlete: Athlete,
  today: string,
): CalorieTarget | null {
  const weightKg = plan.weightEntries.at(-1)?.weightKg ?? athlete.weightKg;
  if (weightKg <= plan.targetValue) {
    return null;
  }
  const {baselineCalories} = calculateEnergyBalance({date: today, caloriesIn: 0}, [], {
    ...athlete,
    weightKg,
  });
  const dayCount = Math.max(moment(plan.targetDate).diff(today, 'days'), 1);
  const neededDeficit = ((weightKg - plan.targetValue) * CALORIES_PER_KG) / dayCount;
  const maxDeficit = Math.min(
    (MAX_WEEKLY_LOSS_KG * CALORIES_PER_KG) / 7,
    Math.max(baselineCalories - MIN_DAILY_CALORIES[athlete.sex], 0),
  );
  const deficitCalories = Math.min(neededDeficit, maxDeficit);
  return {
    dailyCalories: round(baselineCalories - deficitCalories, -1),
    deficitCalories: round(deficitCalories, -1),
    isLimited: neededDeficit > maxDeficit,
  };
}
