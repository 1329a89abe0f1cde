import {groupBy, sumBy} from 'lodash';
import moment from 'moment';

import {ISO_DATE_FORMAT} from './dates';
import type {Workout} from './workout';

export const HISTORY_PERIODS = ['week', 'month', 'twelveWeeks', 'year'] as const;

export type HistoryPeriod = (typeof HISTORY_PERIODS)[number];
export type BucketUnit = 'day' | 'week' | 'month' | 'year';

/** Local dates, both inclusive. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

export interface WorkoutFilter {
  activityTypeIds?: number[];
  dateRange?: DateRange;
}

export interface Totals {
  distanceM: number;
  movingS: number;
  workoutCount: number;
}

export interface DayTotals extends Totals {
  localDate: string;
}

export interface WorkoutWeek extends DateRange {
  workouts: Workout[];
}

/** The calendar day, week, month or year that contains `date`. */
function getCalendarRange(date: moment.MomentInput, unit: BucketUnit): DateRange {
  const calendarUnit = unit === 'week' ? 'isoWeek' : unit;
  return {
    firstDate: moment(date).startOf(calendarUnit).format(ISO_DATE_FORMAT),
    lastDate: moment(date).endOf(calendarUnit).format(ISO_DATE_FORMAT),
  };
}

/** The twelve calendar units that end with the current one. */
function getTrailingRange(today: string, unit: BucketUnit): DateRange {
  return {
    firstDate: getCalendarRange(moment(today).subtract(11, unit), unit).firstDate,
    lastDate: getCalendarRange(today, unit).lastDate,
  };
}

export function getPeriodRange(period: HistoryPeriod, today: string): DateRange {
  switch (period) {
    case 'twelveWeeks':
      return getTrailingRange(today, 'week');
    case 'year':
      return getTrailingRange(today, 'month');
    default:
      return getCalendarRange(today, period);
  }
}

/** The smallest unit that divides the range into at most about 31 bars. */
export function selectBucketUnit({firstDate, lastDate}: DateRange): BucketUnit {
  const units: BucketUnit[] = ['day', 'week', 'month'];
  return units.find(unit => moment(lastDate).diff(firstDate, unit) < 31) ?? 'year';
}

export function sumTotals(days: Totals[]): Totals {
  return {
    distanceM: sumBy(days, 'distanceM'),
    movingS: sumBy(days, 'movingS'),
    workoutCount: sumBy(days, 'workoutCount'),
  };
}

/** One bucket per calendar unit in `range`, including those without a workout. */
export function buildBuckets(days: DayTotals[], range: DateRange): (DateRange & Totals)[] {
  const unit = selectBucketUnit(range);
  const buckets = [getCalendarRange(range.firstDate, unit)];
  while (buckets.at(-1)!.lastDate < range.lastDate) {
    buckets.push(getCalendarRange(moment(buckets.at(-1)!.firstDate).add(1, unit), unit));
  }
  return buckets.map(({firstDate, lastDate}) => ({
    firstDate,
    lastDate,
    ...sumTotals(days.filter(({localDate}) => localDate >= firstDate && localDate <= lastDate)),
  }));
}

export function groupWorkoutsByWeek(workouts: Workout[]): WorkoutWeek[] {
  const workoutsByWeek = groupBy(workouts, ({localDate}) => moment(localDate).format('GGGG-[W]WW'));
  return Object.values(workoutsByWeek).map(weekWorkouts => ({
    ...getCalendarRange(weekWorkouts[0]!.localDate, 'week'),
    workouts: weekWorkouts,
  }));
}
