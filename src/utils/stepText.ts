import {uniq} from 'lodash';

import {i18n} from '../core/i18n';
import {getIntensity, type SessionSteps} from '../domain/plans/coachedSession';
import {isRepeatStep, type SpeedRange, type WorkoutStep} from '../domain/steps/step';
import type {StepProgress} from '../domain/steps/stepProgress';
import {METERS_PER_DISTANCE_UNIT, METERS_PER_KILOMETER, type Units} from '../domain/units';
import {
  buildMeasurement,
  formatDistance,
  formatDuration,
  formatPace,
  type Measurement,
} from './format';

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

/** "4:15–4:25 /km". */
export function formatPaceRange({minMps, maxMps}: SpeedRange, units: Units): Measurement {
  const slowest = formatPace(minMps, units);
  return buildMeasurement(`${formatPace(maxMps, units).value}–${slowest.value}`, slowest.unit);
}

/** "4:15–4:25 /km", "Zone 4" or "Slow jog". */
export function formatStepTarget(step: WorkoutStep, units: Units): string {
  if (step.speedRange) {
    return formatPaceRange(step.speedRange, units).text;
  }
  return step.hrZone
    ? i18n.t('zones.zone', {zone: step.hrZone})
    : i18n.t(`steps.efforts.${getIntensity('interval', step)}`);
}

/** "420 metres to go" or "1:05 to go". A step that Lap ends shows its time so far. */
export function formatStepRemainder(progress: StepProgress, units: Units): Measurement {
  const {step, remaining, covered} = progress;
  if (remaining === null) {
    const time = formatDuration(Math.floor(covered.timerS));
    const key = step.distanceM ? 'stepProgress.lapAfter' : 'stepProgress.untilLap';
    return buildMeasurement(time, i18n.t(key, {size: formatStepSize(step, units)}));
  }
  const distance = isDistanceInMeters(Math.ceil(remaining), units)
    ? {value: String(Math.ceil(remaining)), unit: i18n.t('stepProgress.meters')}
    : formatDistance(remaining, units);
  const {value, unit} = step.distanceM
    ? distance
    : buildMeasurement(formatDuration(Math.ceil(remaining)));
  return buildMeasurement(value, i18n.t('stepProgress.remaining', {unit}).trim());
}

/** "6 × 1 km", "5 repeats" or "3 steps". */
export function formatStepSummary(steps: WorkoutStep[], units: Units): string {
  const repeats = steps.filter(isRepeatStep);
  const [size, otherSize] = uniq(repeats.map(step => formatStepSize(step, units)));
  const isSized = repeats.every(step => step.distanceM ?? step.durationS);
  if (repeats.length > 1) {
    const key = isSized && !otherSize ? 'steps.repeats' : 'steps.mixedRepeats';
    return i18n.t(key, {repeatCount: repeats.length, size});
  }
  return size && isSized
    ? i18n.t('steps.singleRun', {size})
    : i18n.t('steps.stepCount', {count: steps.length});
}
