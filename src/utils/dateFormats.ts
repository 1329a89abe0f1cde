import moment from 'moment';

import {i18n} from '../core/i18n';
import type {DateRange} from '../domain/history';

export const DATE_FORMATS = {
  time: 'HH:mm',
  weekday: 'dddd',
  shortWeekday: 'ddd',
  dayOfMonth: 'D',
  dayAndMonth: 'D MMM',
  weekdayAndDate: 'ddd D MMM',
  fullDate: 'D MMM YYYY',
  fullDateAndTime: 'ddd D MMM YYYY, HH:mm',
  shortMonth: 'MMM',
  shortMonthAndYear: 'MMM YYYY',
  monthAndYear: 'MMMM YYYY',
};

/** "Today", "Yesterday", a weekday within the last week, or a date. Both are YYYY-MM-DD. */
export function formatRelativeDate(date: string, today: string): string {
  const ageDays = moment(today).diff(date, 'days');
  if (ageDays === 0 || ageDays === 1) {
    return i18n.t(ageDays === 0 ? 'common.today' : 'common.yesterday');
  }
  if (ageDays > 1 && ageDays < 7) {
    return moment(date).format(DATE_FORMATS.weekday);
  }
  const isThisYear = moment(date).isSame(today, 'year');
  return moment(date).format(isThisYear ? DATE_FORMATS.weekdayAndDate : DATE_FORMATS.fullDate);
}

/** "4 May – 10 May", with a year wherever it is not implied. */
export function formatDateRange({firstDate, lastDate}: DateRange, today: string): string {
  if (firstDate === lastDate) {
    const isThisYear = moment(firstDate).isSame(today, 'year');
    return moment(firstDate).format(
      isThisYear ? DATE_FORMATS.weekdayAndDate : DATE_FORMATS.fullDate,
    );
  }
  const formatDate = (date: string, referenceDate: string): string =>
    moment(date).format(
      moment(date).isSame(referenceDate, 'year') ? DATE_FORMATS.dayAndMonth : DATE_FORMATS.fullDate,
    );
  return `${formatDate(firstDate, lastDate)} – ${formatDate(lastDate, today)}`;
}

/** Monday is 0. */
export function formatWeekday(weekday: number, format = DATE_FORMATS.shortWeekday): string {
  return moment()
    .isoWeekday(weekday + 1)
    .format(format);
}
