import moment from 'moment';

import {type DayTotals, getCalendarRange, sumTotals} from '../history';

export const GOAL_FIELDS = {
  week: 'weeklyGoalM',
  month: 'monthlyGoalM',
  year: 'yearlyGoalM',
} as const;

export type GoalPeriod = keyof typeof GOAL_FIELDS;

export interface GoalProgress {
  doneM: number;
  status: 'reached' | 'ahead' | 'onTrack' | 'behind';
  /** How far ahead or behind. */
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
  if (doneM < dueM) {
    return {doneM, status: 'behind', gapM: dueM - doneM};
  }
  const aheadM = Math.max(doneM - dueM - dailyM, 0);
  return {doneM, status: aheadM > 0 ? 'ahead' : 'onTrack', gapM: aheadM};
}
