import {i18n} from '../../core/i18n';
import {type CoachedSession, findSpeedRange, getIntensity} from '../../domain/plans/coachedSession';
import type {WorkoutStep} from '../../domain/steps/step';
import {METERS_PER_KILOMETER, type Units} from '../../domain/units';
import {formatStepTitle} from '../../utils/stepText';
import {formatSpokenDistance, formatSpokenDuration, formatSpokenPace} from '../cues/spokenText';

function formatSpokenSize({distanceM, durationS}: WorkoutStep, units: Units): string {
  if (!distanceM) {
    return formatSpokenDuration(durationS ?? 0);
  }
  return units === 'metric' && distanceM < METERS_PER_KILOMETER
    ? i18n.t('stepCues.meters', {distance: distanceM})
    : formatSpokenDistance(distanceM, units);
}

/** Announces the session's current step, or its completion. */
export function buildStepCue(session: CoachedSession, units: Units): string {
  const step = session.steps[session.stepIndex];
  if (!step) {
    return i18n.t('stepCues.complete');
  }
  const intensity = getIntensity(session.kind, step);
  const speedRange = findSpeedRange(session.kind, step, session.speeds);
  return i18n.t('stepCues.step', {
    title: formatStepTitle(session, session.stepIndex),
    size: formatSpokenSize(step, units),
    intensity: speedRange
      ? i18n.t('stepCues.pace', {
          pace: formatSpokenPace((speedRange.minMps + speedRange.maxMps) / 2, units),
        })
      : i18n.t(`planSession.efforts.${intensity}`),
  });
}
