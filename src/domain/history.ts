import {groupBy, max, min, sumBy} from 'lodash';
import moment from 'moment';

import {ISO_DATE_FORMAT} from './dates';
import type {Workout} from './workout';

export const PERIOD_UNITS = ['week', 'month', 'year', 'all'] as const;
const MIN_ALL_TIME_WEEK_COUNT = 12;

export interface HistoryPeriod {
  unit: (typeof PERIOD_UNITS)[number];
  /** 0 for the current week, month or year, and -1 for the one before. */
  offset: number;
}

export type BucketUnit = 'day' | 'week' | 'month' | 'year';

/** Local dates, both inclusive. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

export interface WorkoutFilter {
  activityTypeIds?: number[];
  dateRange?: DateRange;
  searchText?: string;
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
export function getCalendarRange(date: moment.MomentInput, unit: BucketUnit): DateRange {
  const calendarUnit = unit === 'week' ? 'isoWeek' : unit;
  return {
    firstDate: moment(date).startOf(calendarUnit).format(ISO_DATE_FORMAT),
    lastDate: moment(date).endOf(calendarUnit).format(ISO_DATE_FORMAT),
  };
}

/** Undefined for all time. */
export function getPeriodRange(
  {unit, offset}: HistoryPeriod,
  today: string,
): DateRange | undefined {
  return unit === 'all' ? undefined : getCalendarRange(moment(today).add(offset, unit), unit);
}

/** The range that a chart of all time spans. A new user's has room to grow. */
export function getAllTimeRange(firstWorkoutDate: string, today: string): DateRange {
  const {firstDate} = getCalendarRange(
    moment(today).subtract(MIN_ALL_TIME_WEEK_COUNT - 1, 'weeks'),
    'week',
  );
  return {firstDate: min([firstDate, firstWorkoutDate])!, lastDate: today};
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

/** A week that `range` cuts has only the dates inside it. */
export function groupWorkoutsByWeek(workouts: Workout[], range?: DateRange): WorkoutWeek[] {
  const workoutsByWeek = groupBy(workouts, ({localDate}) => moment(localDate).format('GGGG-[W]WW'));
  return Object.values(workoutsByWeek).map(weekWorkouts => {
    const {firstDate, lastDate} = getCalendarRange(weekWorkouts[0]!.localDate, 'week');
    return {
      firstDate: max([firstDate, range?.firstDate])!,
      lastDate: min([lastDate, range?.lastDate])!,
      workouts: weekWorkouts,
    };
  });
}
