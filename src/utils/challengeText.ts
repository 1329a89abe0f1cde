import {floor} from 'lodash';

import {i18n} from '../core/i18n';
import {
  calculateLead,
  type Challenge,
  type ChallengeMetric,
  countRemainingDays,
  getChallengePhase,
  getCountedTotal,
  isTargetReached,
  type JoinedChallenge,
} from '../domain/challenges';
import {
  METERS_PER_DISTANCE_UNIT,
  METERS_PER_ELEVATION_UNIT,
  SECONDS_PER_HOUR,
  type Units,
} from '../domain/units';
import {formatDateRange, formatRelativeDate} from './dateFormats';
import {buildMeasurement, formatElevation, formatNumber, type Measurement} from './format';

export const ACTIVITY_FAMILY_CHOICES = ['run', 'walk', 'ride', 'swim', 'row'] as const;
/** A target that was typed in miles can come back a rounding error below its whole number. */
const ROUNDING_TOLERANCE = 1e-9;

/** `size` is in the metric's stored unit: metres, seconds or days. */
export function getChallengeUnit(
  metric: ChallengeMetric,
  units: Units,
): {size: number; label: string} {
  return {
    distance: {size: METERS_PER_DISTANCE_UNIT[units], label: i18n.t(`units.distance.${units}`)},
    time: {size: SECONDS_PER_HOUR, label: i18n.t('challenge.units.hours')},
    elevationGain: {size: METERS_PER_ELEVATION_UNIT[units], label: formatElevation(0, units).unit},
    activeDays: {size: 1, label: i18n.t('challenge.units.days_other')},
  }[metric];
}

/**
 * Rounds down, so that a total never reads as the target before it has reached it. From 100 on, only
 * an amount next to the target has a decimal: 100 miles are 160.9 km.
 */
export function formatChallengeAmount(
  amount: number,
  {metric, target}: Pick<Challenge, 'metric' | 'target'>,
  units: Units,
): Measurement {
  const {size, label} = getChallengeUnit(metric, units);
  const isNextToTarget = floor(amount / size) === floor(target / size);
  const hasFraction =
    (metric === 'distance' || metric === 'time') && (amount / size < 100 || isNextToTarget);
  const value = floor(amount / size + ROUNDING_TOLERANCE, hasFraction ? 1 : 0);
  const unit = metric === 'activeDays' ? i18n.t('challenge.units.days', {count: value}) : label;
  return buildMeasurement(formatNumber(value, Number.isInteger(value) ? 0 : 1), unit);
}

/** For example "600 km together". */
export function describeTarget({target, metric, mode}: Challenge, units: Units): string {
  const amount = formatChallengeAmount(target, {metric, target}, units).text;
  return i18n.t(`challenge.target.${mode}`, {
    amount: i18n.t(`challenge.amount.${metric}`, {amount}),
  });
}

export function describeDates({startDate, endDate}: Challenge, today: string): string {
  return formatDateRange({firstDate: startDate, lastDate: endDate}, today);
}

export function describeActivities({activityFamilies}: Challenge): string {
  const names = activityFamilies.map(family =>
    i18n.t(`challenge.families.${family}`, {defaultValue: family}),
  );
  return names.join(', ') || i18n.t('challenge.allActivities');
}

export function describeTimeLeft(challenge: Challenge, today: string): string {
  return {
    upcoming: i18n.t('challenge.startsOn', {date: formatRelativeDate(challenge.startDate, today)}),
    active: i18n.t('challenge.daysLeft', {count: countRemainingDays(challenge, today)}),
    finished: i18n.t('challenge.finished'),
  }[getChallengePhase(challenge, today)];
}

/** Where the total stands against the target and the calendar. */
export function describeProgress(
  challenge: JoinedChallenge,
  today: string,
  units: Units,
): {status: 'reached' | 'upcoming' | 'missed' | 'ahead' | 'behind' | 'even'; text: string} {
  const {mode, target} = challenge;
  const phase = getChallengePhase(challenge, today);
  if (isTargetReached(challenge)) {
    return {status: 'reached', text: i18n.t(`challenge.progress.reached.${mode}`)};
  }
  if (phase === 'upcoming') {
    return {status: phase, text: describeTimeLeft(challenge, today)};
  }
  if (phase === 'finished') {
    const percent = Math.floor((100 * getCountedTotal(challenge)) / target);
    return {status: 'missed', text: i18n.t('challenge.progress.missed', {percent})};
  }
  const lead = calculateLead(challenge, today);
  const {value, text} = formatChallengeAmount(Math.abs(lead), challenge, units);
  if (value === '0') {
    return {status: 'even', text: i18n.t('challenge.progress.even')};
  }
  const status = lead > 0 ? 'ahead' : 'behind';
  return {status, text: i18n.t(`challenge.progress.${status}.${mode}`, {amount: text})};
}
