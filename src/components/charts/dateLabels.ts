import {uniq, uniqBy} from 'lodash';
import moment from 'moment';

import {DATE_FORMATS} from '../../utils/dateFormats';
import type {AxisLabel} from './axisLabels';

const MIN_MONTH_LABEL_DAYS = 120;

/** The first, middle and last of evenly spaced `dates`, with the year wherever it could be unclear. */
export function buildDateLabels(dates: string[], today: string): AxisLabel[] {
  const lastIndex = dates.length - 1;
  const isLong = moment(dates[lastIndex]).diff(dates[0], 'days') >= MIN_MONTH_LABEL_DAYS;
  const isThisYear = moment(dates[0]).isSame(today, 'year');
  const shortFormat = isThisYear ? DATE_FORMATS.dayAndMonth : DATE_FORMATS.fullDate;
  const labels = uniq([0, Math.floor(lastIndex / 2), lastIndex]).map(index => ({
    position: index / Math.max(lastIndex, 1),
    text: moment(dates[index]).format(isLong ? DATE_FORMATS.shortMonthAndYear : shortFormat),
  }));
  return uniqBy(labels, 'text');
}
