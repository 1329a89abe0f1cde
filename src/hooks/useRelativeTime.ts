import {upperFirst} from 'lodash';
import moment from 'moment';

import {i18n} from '../core/i18n';
import {getLocalDate} from '../domain/dates';
import {formatRelativeDate} from '../utils/dateFormats';
import {useClockValue} from './useClockValue';

function formatRelativeTime(timeMs: number, nowMs: number): string {
  if (moment(nowMs).diff(timeMs, 'minutes') < 1) {
    return i18n.t('feed.justNow');
  }
  return moment(timeMs).isSame(nowMs, 'day')
    ? upperFirst(moment(timeMs).from(nowMs))
    : formatRelativeDate(getLocalDate(timeMs), getLocalDate(nowMs));
}

/** "Just now", "2 hours ago", "Yesterday", a weekday or a date. */
export function useRelativeTime(timestamp: string): string {
  return useClockValue(nowMs => formatRelativeTime(moment(timestamp).valueOf(), nowMs));
}
