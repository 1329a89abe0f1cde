import {i18n} from '../core/i18n';
import {findSpeedRange, getIntensity, type SessionSteps} from '../domain/plans/coachedSession';
import type {ScheduledSession, SessionKind, TrainingSpeeds} from '../domain/plans/plan';
import {isRepeatStep, type WorkoutStep} from '../domain/steps/step';
import type {Units} from '../domain/units';
import {
  buildMeasurement,
  formatNumber,
  formatPace,
  formatShortDistance,
  type Measurement,
} from './format';
import {formatStepSize} from './stepText';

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

/** "5 × 600 m" for equal `steps`, or the size of a single one. */
export function formatRepeats(steps: WorkoutStep[], units: Units): string {
  return i18n.t('planSession.repeats', {
    count: steps.length,
    size: formatStepSize(steps[0]!, units),
  });
}

/** The session without its warm-up, recoveries and cool-down. */
export function formatMainSet({steps}: SessionSteps, units: Units): string {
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
  step: WorkoutStep,
  speeds: TrainingSpeeds | null,
  units: Units,
): string {
  if (step.hrZone && !step.speedRange) {
    return i18n.t('steps.inZone', {zone: step.hrZone});
  }
  const intensity = getIntensity(sessionKind, step);
  const speedRange = findSpeedRange(sessionKind, step, speeds);
  return speedRange
    ? i18n.t('planSession.paceRange', {
        fastest: formatPace(speedRange.maxMps, units).value,
        slowest: formatPace(speedRange.minMps, units).text,
      })
    : i18n.t(`planSession.efforts.${intensity}`);
}

/** "5 × 600 m at 4:55–5:05 /km". */
export function describeSession(
  session: SessionSteps,
  speeds: TrainingSpeeds | null,
  units: Units,
): string {
  const mainStep = session.steps.find(isRepeatStep) ?? session.steps[0]!;
  return `${formatMainSet(session, units)} ${formatIntensity(session.kind, mainStep, speeds, units)}`;
}
