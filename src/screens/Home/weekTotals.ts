import {sumBy} from 'lodash';

import {i18n} from '../../core/i18n';
import {getRunningDistanceM} from '../../domain/progress/load';
import type {Units} from '../../domain/units';
import type {Workout} from '../../domain/workout';
import {formatDistance, formatNumber, formatShortDistance} from '../../utils/format';
import type {RingTarget} from './useRingTarget';

interface RingContent {
  progress: number;
  value: string;
  caption: string;
}

export function sumMetric(
  workouts: Workout[],
  metric: 'distanceM' | 'movingS' | 'calories',
): number {
  return sumBy(workouts, workout => workout[metric] ?? 0);
}

/** The number in the ring is always the one that fills it. */
export function buildRingContent(
  target: RingTarget,
  workouts: Workout[],
  units: Units,
): RingContent {
  if (target.kind === 'sessions') {
    const doneCount = target.sessions.filter(({status}) => status === 'done').length;
    return {
      progress: doneCount / target.sessions.length,
      value: formatNumber(doneCount),
      caption: i18n.t('plans.sessionsOfWeek', {count: target.sessions.length}),
    };
  }
  if (target.kind === 'minutes') {
    const minutes = sumMetric(workouts, 'movingS') / 60;
    return {
      progress: minutes / target.minutes,
      value: formatNumber(minutes),
      caption: i18n.t('weekRing.ofMinutes', {target: target.minutes}),
    };
  }
  const distanceM = sumBy(workouts, getRunningDistanceM);
  return {
    progress: distanceM / target.distanceM,
    value: formatDistance(distanceM, units, 1).value,
    caption:
      target.kind === 'usual'
        ? i18n.t('weekRing.ofUsual', {target: formatDistance(target.distanceM, units, 0).text})
        : i18n.t('home.ofTarget', {target: formatShortDistance(target.distanceM, units).text}),
  };
}
