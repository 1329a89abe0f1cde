import {range} from 'lodash';
import moment from 'moment';

import type {DayTotals} from '../history';

/** MM-DD for each day of a leap year. */
export const MONTH_DAYS = range(366).map(dayIndex =>
  new Date(Date.UTC(2024, 0, 1 + dayIndex)).toISOString().slice(5, 10),
);

/** Cumulative distances, indexed like `MONTH_DAYS`. */
export interface YearComparison {
  year: number;
  todayIndex: number;
  /** Ends today. */
  thisYearM: number[];
  lastYearM: number[];
}

export function compareYears(days: DayTotals[], today: string): YearComparison {
  const distancesMByDate = new Map(days.map(day => [day.localDate, day.distanceM]));
  const year = moment(today).year();
  const todayIndex = MONTH_DAYS.indexOf(today.slice(5));

  function accumulateYear(calendarYear: number): number[] {
    let totalM = 0;
    return MONTH_DAYS.map(day => (totalM += distancesMByDate.get(`${calendarYear}-${day}`) ?? 0));
  }

  return {
    year,
    todayIndex,
    thisYearM: accumulateYear(year).slice(0, todayIndex + 1),
    lastYearM: accumulateYear(year - 1),
  };
}
