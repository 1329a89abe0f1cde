import moment from 'moment';

import {i18n} from '../core/i18n';
import {getLoadRatio, type LoadWeek} from '../domain/progress/load';
import {findStandardRace, type RaceResult} from '../domain/progress/races';
import type {Units} from '../domain/units';
import type {FitnessProgress, Trend} from '../services/api/progress.api';
import {formatDistance, formatDuration, formatNumber, formatShortDistance} from './format';

/** With an older hard run, a fall is the fading of evidence and not a measurement. */
const MAX_EVIDENCE_AGE_WEEKS = 12;

export type FitnessVerdict = 'start' | 'up' | 'faster' | 'level' | 'down' | 'resting' | 'fading';

export function getFitnessVerdict(
  fitness: FitnessProgress,
  trend: Trend | undefined,
): FitnessVerdict {
  if (trend?.direction === 'up') {
    return fitness.isLowerBound ? 'faster' : 'up';
  }
  if (trend?.direction !== 'down') {
    return trend ? 'level' : 'start';
  }
  const getAgeWeeks = (date: string): number => moment(trend.lastDate).diff(date, 'weeks');
  if (getAgeWeeks(fitness.lastRunDate) > 1) {
    return 'resting';
  }
  const {lastHardRunDate} = fitness;
  return lastHardRunDate && getAgeWeeks(lastHardRunDate) < MAX_EVIDENCE_AGE_WEEKS
    ? 'down'
    : 'fading';
}

/** The last seven days against the usual week, by the measure that decided their status. */
export function describeLoad(week: LoadWeek, units: Units): string {
  const {recent, usual} = week[week.basis];
  if (week.basis === 'runningDistanceM') {
    return i18n.t('load.byDistance', {
      distance: formatShortDistance(recent, units).text,
      usual: formatShortDistance(usual ?? 0, units).text,
    });
  }
  return i18n.t(usual === null ? 'load.withoutUsual' : 'load.byLoad', {
    load: formatNumber(recent),
    usual: formatNumber(usual),
    percent: formatNumber(100 * getLoadRatio(week.load)),
  });
}

/** "5K in 20:51" or "7.50 km in 35:10". */
export function formatRaceResult({distanceM, durationS}: RaceResult, units: Units): string {
  const race = findStandardRace(distanceM);
  return i18n.t('race.result', {
    distance: race ? i18n.t(`records.name.${race.kind}`) : formatDistance(distanceM, units).text,
    duration: formatDuration(durationS),
  });
}
