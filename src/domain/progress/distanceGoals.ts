import moment from 'moment';

import {type DayTotals, getCalendarRange, sumTotals} from '../history';

export const GOAL_FIELDS = {
  week: 'weeklyGoalM',
  month: 'monthlyGoalM',
  year: 'yearlyGoalM',
} as const;

/** A smaller gap would read as 0 km or 0 mi. */
const MIN_GAP_M = 100;

export type GoalPeriod = keyof typeof GOAL_FIELDS;

export interface GoalProgress {
  doneM: number;
  status: 'reached' | 'ahead' | 'onTrack' | 'behind' | 'remaining';
  /** How far ahead or behind, or what remains. */
  gapM: number;
}

export function sumPeriodDistanceM(days: DayTotals[], period: GoalPeriod, today: string): number {
  const {firstDate, lastDate} = getCalendarRange(today, period);
  return sumTotals(days.filter(({localDate}) => localDate >= firstDate && localDate <= lastDate))
    .distanceM;
}

/** Against an even daily share. Today's share makes nobody behind, and nobody ahead. */
export function assessGoal(
  goalM: number,
  doneM: number,
  period: GoalPeriod,
  today: string,
): GoalProgress {
  const {firstDate, lastDate} = getCalendarRange(today, period);
  const dailyM = goalM / (moment(lastDate).diff(firstDate, 'days') + 1);
  const dueM = dailyM * moment(today).diff(firstDate, 'days');
  if (doneM >= goalM) {
    return {doneM, status: 'reached', gapM: 0};
  }
  // A week has too few runs for a daily share to mean anything.
  if (period === 'week') {
    return {doneM, status: 'remaining', gapM: Math.max(goalM - doneM, MIN_GAP_M)};
  }
  if (dueM - doneM >= MIN_GAP_M) {
    return {doneM, status: 'behind', gapM: dueM - doneM};
  }
  const aheadM = doneM - dueM - dailyM;
  return aheadM >= MIN_GAP_M
    ? {doneM, status: 'ahead', gapM: aheadM}
    : {doneM, status: 'onTrack', gapM: 0};
}
