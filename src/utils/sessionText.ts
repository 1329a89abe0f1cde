import {i18n} from '../core/i18n';
import {findSpeedRange, getIntensity, isRepeatStep} from '../domain/plans/coachedSession';
import type {PlanStep, ScheduledSession, SessionKind, TrainingSpeeds} from '../domain/plans/plan';
import {METERS_PER_KILOMETER, type Units} from '../domain/units';
import {
  buildMeasurement,
  formatDistance,
  formatNumber,
  formatPace,
  formatShortDistance,
  type Measurement,
} from './format';

export function formatMinutes(durationS: number): Measurement {
  const fractionDigits = durationS % 60 === 30 ? 1 : 0;
  return buildMeasurement(formatNumber(durationS / 60, fractionDigits), i18n.t('units.minutes'));
}

export function formatSessionSize(
  {targetDistanceM, targetDurationS}: Pick<ScheduledSession, 'targetDistanceM' | 'targetDurationS'>,
  units: Units,
): Measurement {
  return targetDurationS === null
    ? formatShortDistance(targetDistanceM ?? 0, units)
    : formatMinutes(targetDurationS);
}

/** "600 m", "0.37 mi", "1.3 km" or "1.5 min". */
export function formatStepSize({distanceM, durationS}: PlanStep, units: Units): string {
  if (distanceM === null || distanceM >= METERS_PER_KILOMETER) {
    return formatSessionSize({targetDistanceM: distanceM, targetDurationS: durationS}, units).text;
  }
  return units === 'metric'
    ? i18n.t('planSession.meters', {distance: distanceM})
    : formatDistance(distanceM, units).text;
}

/** "5 × 600 m" for equal `steps`, or the size of a single one. */
export function formatRepeats(steps: PlanStep[], units: Units): string {
  return i18n.t('planSession.repeats', {
    count: steps.length,
    size: formatStepSize(steps[0]!, units),
  });
}

/** The session without its warm-up, recoveries and cool-down. */
export function formatMainSet({steps}: ScheduledSession, units: Units): string {
  return formatRepeats(steps.length > 1 ? steps.filter(isRepeatStep) : steps, units);
}

export function formatSessionKind(kind: SessionKind): string {
  return i18n.t(`planSession.kinds.${kind}`);
}

/** "Easy run, 5 km". */
export function formatSessionLabel(session: ScheduledSession, units: Units): string {
  return `${formatSessionKind(session.kind)}, ${formatSessionSize(session, units).text}`;
}

/** "at 6:00–6:35 /km", or the effort when there is no pace for the step. */
export function formatIntensity(
  sessionKind: SessionKind,
  step: PlanStep,
  speeds: TrainingSpeeds | null,
  units: Units,
): string {
  const intensity = getIntensity(sessionKind, step);
  const speedRange = findSpeedRange(speeds, intensity);
  return speedRange
    ? i18n.t('planSession.paceRange', {
        fastest: formatPace(speedRange.maxMps, units).value,
        slowest: formatPace(speedRange.minMps, units).text,
      })
    : i18n.t(`planSession.efforts.${intensity}`);
}

/** "5 × 600 m at 4:55–5:05 /km". */
export function describeSession(
  session: ScheduledSession,
  speeds: TrainingSpeeds | null,
  units: Units,
): string {
  const mainStep = session.steps.find(isRepeatStep) ?? session.steps[0]!;
  return `${formatMainSet(session, units)} ${formatIntensity(session.kind, mainStep, speeds, units)}`;
}

/** "Warm up" or "Interval 2 of 5". */
export function formatStepTitle({kind, steps}: ScheduledSession, stepIndex: number): string {
  const stepKind = steps[stepIndex]!.kind;
  if (stepKind === 'steady') {
    return formatSessionKind(kind);
  }
  const name = i18n.t(`planSession.steps.${stepKind}`);
  const repeatCount = steps.filter(isRepeatStep).length;
  const repeatNumber = steps.slice(0, stepIndex + 1).filter(isRepeatStep).length;
  return isRepeatStep(steps[stepIndex]!) && repeatCount > 1
    ? i18n.t('planSession.numberedStep', {name, repeatNumber, repeatCount})
    : name;
}
