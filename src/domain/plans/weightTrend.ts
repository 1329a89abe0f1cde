import {meanBy, round, sumBy} from 'lodash';
import moment from 'moment';

import type {Plan} from './plan';

type WeightPlan = Pick<Plan, 'weightEntries' | 'targetDate' | 'targetValue'>;

/** Setup refuses a target that needs more. */
export const MAX_WEEKLY_LOSS_KG = 1;
const TREND_WINDOW_DAYS = 28;
/** Over fewer days, water weight outweighs any trend. */
const MIN_TREND_DAYS = 7;
const TARGET_TOLERANCE_KG = 0.5;

interface WeightTrend {
  weeklyChangeKg: number;
  /** The weight on the target date if the trend continues. */
  projectedKg: number;
  isOnTarget: boolean;
  isTooFast: boolean;
}

/** A least-squares line through the last four weeks of entries; null while they span too little. */
export function calculateWeightTrend(plan: WeightPlan): WeightTrend | null {
  const lastDate = plan.weightEntries.at(-1)?.date;
  const allPoints = plan.weightEntries.map(({date, weightKg}) => ({
    day: moment(date).diff(lastDate, 'days'),
    weightKg,
  }));
  const recentPoints = allPoints.filter(({day}) => day >= -TREND_WINDOW_DAYS);
  const points = recentPoints.length >= 2 ? recentPoints : allPoints.slice(-2);
  if (!points.some(({day}) => day <= -MIN_TREND_DAYS)) {
    return null;
  }
  const meanDay = meanBy(points, 'day');
  const meanKg = meanBy(points, 'weightKg');
  const dailyChangeKg =
    sumBy(points, ({day, weightKg}) => (day - meanDay) * (weightKg - meanKg)) /
    sumBy(points, ({day}) => (day - meanDay) ** 2);
  const targetDay = moment(plan.targetDate).diff(lastDate, 'days');
  const projectedKg = meanKg + dailyChangeKg * (targetDay - meanDay);
  return {
    weeklyChangeKg: dailyChangeKg * 7,
    projectedKg,
    isTooFast: round(-dailyChangeKg * 7, 1) > MAX_WEEKLY_LOSS_KG,
    isOnTarget: projectedKg <= plan.targetValue + TARGET_TOLERANCE_KG,
  };
}
