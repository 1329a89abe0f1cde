import {i18n} from '../core/i18n';
import type {SessionSteps} from '../domain/plans/coachedSession';
import {isRepeatStep, type WorkoutStep} from '../domain/steps/step';
import {METERS_PER_DISTANCE_UNIT, METERS_PER_KILOMETER, type Units} from '../domain/units';
import {formatDistance, formatDuration} from './format';

export function isDistanceInMeters(distanceM: number, units: Units): boolean {
  return units === 'metric' && distanceM < METERS_PER_KILOMETER;
}

/** "600 m", "0.25 mi", "1.5 km", "2 min", "1:30" or "Until Lap". */
export function formatStepSize({distanceM, durationS}: WorkoutStep, units: Units): string {
  if (durationS) {
    return durationS % 60 === 0
      ? `${durationS / 60} ${i18n.t('units.minutes')}`
      : formatDuration(durationS);
  }
  if (!distanceM) {
    return i18n.t('steps.untilLap');
  }
  if (isDistanceInMeters(distanceM, units)) {
    return i18n.t('steps.meters', {distance: distanceM});
  }
  const hundredths = Math.round((100 * distanceM) / METERS_PER_DISTANCE_UNIT[units]);
  const fractionDigits = [100, 10, 1].findIndex(divisor => hundredths % divisor === 0);
  return formatDistance(distanceM, units, fractionDigits).text;
}

export function formatStepName({kind, intensity}: WorkoutStep): string {
  return i18n.t(`steps.names.${intensity === 'stride' || intensity === 'hill' ? intensity : kind}`);
}

/** "Warm up" or "Repeat 2 of 5". */
export function formatStepTitle({kind, steps, name}: SessionSteps, stepIndex: number): string {
  const step = steps[stepIndex]!;
  if (steps.length === 1 && !name) {
    return i18n.t(`planSession.kinds.${kind}`);
  }
  const stepName = formatStepName(step);
  const isSameSet = (other: WorkoutStep): boolean =>
    isRepeatStep(other) && formatStepName(other) === stepName;
  const repeatCount = steps.filter(isSameSet).length;
  const repeatNumber = steps.slice(0, stepIndex + 1).filter(isSameSet).length;
  if (!isRepeatStep(step)) {
    return stepName;
  }
  return repeatCount > 1
    ? i18n.t('steps.numbered', {name: stepName, repeatNumber, repeatCount})
    : i18n.t('steps.names.run');
}
