import {countBy, sumBy} from 'lodash';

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

/** "5 × 600 m" for equal `steps`, and "2 × 10 min + 3 min" for unequal ones. */
export function formatRepeats(steps: WorkoutStep[], units: Units): string {
  return Object.entries(countBy(steps, step => formatStepSize(step, units)))
    .map(([size, count]) => i18n.t('planSession.repeats', {count, size}))
    .join(' + ');
}

/** The session without its warm-up, recoveries and cool-down. */
export function formatMainSet({steps}: SessionSteps, units: Units): string {
  const repeats = steps.filter(isRepeatStep);
  return formatRepeats(repeats.length > 0 ? repeats : steps, units);
}

/** Null unless the session is one step by distance, which is then rounded as the session's size is. */
export function formatSingleStepSize({steps}: SessionSteps, units: Units): string | null {
  const distanceM = steps.length === 1 && steps[0]!.distanceM;
  return distanceM ? formatShortDistance(distanceM, units).text : null;
}

export function formatSessionKind(kind: SessionKind): string {
  return i18n.t(`planSession.kinds.${kind}`);
}

type FocusedSession = Pick<ScheduledSession, 'kind' | 'focus'>;

function getFocusKey({kind, focus}: FocusedSession): FocusedSession['focus'] | 'long_race_pace' {
  return kind === 'long' && focus === 'race_pace' ? 'long_race_pace' : focus;
}

/** "Threshold", "Long run" or the name of the user's own workout. */
export function formatSessionTitle(session: ScheduledSession): string {
  const key = getFocusKey(session);
  return (
    session.name ?? (key ? i18n.t(`planSession.focuses.${key}`) : formatSessionKind(session.kind))
  );
}

export function describePurpose(session: FocusedSession): string {
  const key = getFocusKey(session);
  return i18n.t(key ? `planSession.focusPurposes.${key}` : `planSession.purposes.${session.kind}`);
}

/** "Easy run, 5 km". */
export function formatSessionLabel(session: ScheduledSession, units: Units): string {
  return `${formatSessionTitle(session)}, ${formatSessionSize(session, units).text}`;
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
  const mainSize = formatSingleStepSize(session, units) ?? formatMainSet(session, units);
  const mainSet = `${mainSize} ${formatIntensity(session.kind, mainStep, speeds, units)}`;
  // In a run that is mostly steady, the whole distance matters more than the faster part.
  const isMostlySteady = session.steps[0]!.kind === 'steady' && mainStep !== session.steps[0];
  if (!isMostlySteady || !session.steps.every(step => step.distanceM)) {
    return mainSet;
  }
  const size = formatShortDistance(sumBy(session.steps, 'distanceM'), units).text;
  return i18n.t('planSession.withSet', {size, mainSet});
}
