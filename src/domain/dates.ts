import {range} from 'lodash';
import moment from 'moment';

/** The format of calendar dates in storage and on the wire. */
export const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/** The calendar date of `timeMs` in the phone's time zone. */
export function getLocalDate(timeMs: number): string {
  return moment(timeMs).format(ISO_DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  return moment(date).add(dayCount, 'days').format(ISO_DATE_FORMAT);
}

/** Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  const monday = moment(date).startOf('isoWeek').format(ISO_DATE_FORMAT);
  return range(7).map(dayIndex => addDays(monday, dayIndex));
}
