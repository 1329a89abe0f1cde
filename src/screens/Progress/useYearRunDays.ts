import moment from 'moment';

import type {DayTotals} from '../../domain/history';
import {useToday} from '../../hooks/useToday';
import {useRunDaysQuery} from '../../queries/progress';

/** The running totals per day of this year and last. Undefined while they load. */
export function useYearRunDays(): DayTotals[] | undefined {
  const year = moment(useToday()).year();
  return useRunDaysQuery({firstDate: `${year - 1}-01-01`, lastDate: `${year}-12-31`}).data;
}
