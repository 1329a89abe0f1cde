import {compact} from 'lodash';

import {i18n} from '../../core/i18n';
import type {LapMark} from '../../domain/laps/lap';
import {isSameSize} from '../../domain/laps/lapAnalysis';
import {comparePace} from '../../domain/laps/repeats';
import {type CoachedSession, getIntensity} from '../../domain/plans/coachedSession';
import {isRepeatStep, type SpeedRange, type WorkoutStep} from '../../domain/steps/step';
import {resolveStep, type StepProgress} from '../../domain/steps/stepProgress';
import type {TargetAlert} from '../../domain/steps/TargetMonitor';
import {METERS_PER_DISTANCE_UNIT, METERS_PER_MILE, type Units} from '../../domain/units';
import {formatStepTitle, isDistanceInMeters} from '../../utils/stepText';
import {formatSpokenDistance, formatSpokenDuration, formatSpokenPace} from '../cues/spokenText';

const FINAL_COUNTDOWN_S = 3;
const MIN_COUNTDOWN_STEP_S = 10;
const WARNING_S = 10;
const WARNING_DISTANCE_M: Record<Units, number> = {metric: 100, imperial: METERS_PER_MILE / 10};
/** A step that is shorter than this many times its warning gets none. */
const MIN_WARNING_RATIO = 3;
/** A warning is no longer true below this fraction of its distance or time. */
const MIN_WARNING_FRACTION = 0.8;
/** A repeat's average is spoken only this long after its start and before its end. */
const PROGRESS_MARGIN_S = 180;

function formatSpokenStepDistance(distanceM: number, units: Units): string {
  return isDistanceInMeters(distanceM, units)
    ? i18n.t('stepCues.meters', {distance: Math.round(distanceM)})
    : formatSpokenDistance(distanceM, units);
}

function formatSpokenSize({distanceM, durationS}: WorkoutStep, units: Units): string {
  if (distanceM) {
    return formatSpokenStepDistance(distanceM, units);
  }
  return durationS ? formatSpokenDuration(durationS) : i18n.t('stepCues.untilLap');
}

function formatSpokenRange({minMps, maxMps}: SpeedRange, units: Units): string {
  return i18n.t(minMps === maxMps ? 'stepCues.pace' : 'stepCues.paceRange', {
    fastest: formatSpokenDuration(METERS_PER_DISTANCE_UNIT[units] / maxMps),
    slowest: formatSpokenPace(minMps, units),
  });
}

function formatSpokenTarget(session: CoachedSession, step: WorkoutStep, units: Units): string {
  if (step.speedRange) {
    return formatSpokenRange(step.speedRange, units);
  }
  return step.hrZone
    ? i18n.t('steps.inZone', {zone: step.hrZone})
    : i18n.t(`planSession.efforts.${getIntensity(session.kind, step)}`);
}

/** Announces the session's current step, or its completion. */
export function buildStepCue(session: CoachedSession, units: Units): string {
  const step = resolveStep(session, session.stepIndex);
  if (!step) {
    return i18n.t('stepCues.complete');
  }
  return i18n.t('stepCues.step', {
    title: formatStepTitle(session, session.stepIndex),
    size: formatSpokenSize(step, units),
    intensity: formatSpokenTarget(session, step, units),
  });
}

function buildRepeatCue({timerS, distanceM}: LapMark, step: WorkoutStep, units: Units): string {
  const isComplete = step.distanceM
    ? isSameSize(distanceM, step.distanceM)
    : isSameSize(timerS, step.durationS ?? timerS);
  const speedMps = isComplete && timerS > 0 ? (step.distanceM ?? distanceM) / timerS : 0;
  const result = speedMps && step.speedRange && comparePace(speedMps, step.speedRange, units);
  const hasPace = speedMps > 0 && !step.distanceM;
  return compact([
    i18n.t(hasPace ? 'stepCues.repeatTimeAndPace' : 'stepCues.repeatTime', {
      duration: formatSpokenDuration(timerS),
      pace: hasPace && formatSpokenPace(speedMps, units),
    }),
    result && result.kind === 'onTarget' && i18n.t('stepCues.onTarget'),
    result &&
      'deviationS' in result &&
      i18n.t(`stepCues.offTarget.${result.kind}`, {
        deviation: i18n.t(`spoken.pace.${units}`, {
          duration: formatSpokenDuration(result.deviationS),
        }),
      }),
  ]).join(' ');
}

/** Null for a lap whose time is no news: a timed warm-up or recovery, or a run-walk's run. */
export function buildLapCue(lap: LapMark, lapNumber: number, units: Units): string | null {
  const {step, timerS} = lap;
  const duration = formatSpokenDuration(timerS);
  if (!step) {
    return i18n.t('stepCues.lap', {lapNumber, duration});
  }
  if (isRepeatStep(step) && (step.kind === 'fast' || step.speedRange)) {
    return buildRepeatCue(lap, step, units);
  }
  return step.durationS ? null : i18n.t('stepCues.repeatTime', {duration});
}

/** Replaces the cue at each kilometre during a long repeat, such as a tempo run. */
export function findProgressCue(progress: StepProgress, units: Units): string | null {
  const {step, remaining, speedMps, covered} = progress;
  if (!isRepeatStep(step) || !remaining || !speedMps) {
    return null;
  }
  const remainingS = step.distanceM ? remaining / speedMps : remaining;
  if (Math.min(covered.timerS, remainingS) < PROGRESS_MARGIN_S) {
    return null;
  }
  return i18n.t('stepCues.progress', {
    pace: formatSpokenPace(speedMps, units),
    size: step.distanceM
      ? formatSpokenDistance(remaining, units, 1)
      : formatSpokenDuration(Math.round(remaining / 60) * 60),
  });
}

/** The cue for the part of the step that the runner is in, if that is near its end. */
export function findCountdownCue(progress: StepProgress, units: Units): string | null {
  const {step, remaining, speedMps, covered} = progress;
  if (remaining === null) {
    return null;
  }
  const remainingS = step.distanceM ? remaining / (speedMps ?? 0) : remaining;
  if (Math.round(remainingS) <= FINAL_COUNTDOWN_S) {
    const isLongEnough = covered.timerS + remainingS >= MIN_COUNTDOWN_STEP_S;
    return isLongEnough && remainingS > 1 ? i18n.t('stepCues.countdown') : null;
  }
  const warning = step.distanceM ? WARNING_DISTANCE_M[units] : WARNING_S;
  const isDue = Math.round(remaining) <= warning && remaining >= MIN_WARNING_FRACTION * warning;
  if (!isDue || (step.distanceM ?? step.durationS!) < MIN_WARNING_RATIO * warning) {
    return null;
  }
  return i18n.t('stepCues.remaining', {
    size: step.distanceM ? formatSpokenStepDistance(warning, units) : formatSpokenDuration(warning),
  });
}

export function buildAlertCue(alert: TargetAlert, step: WorkoutStep, units: Units): string {
  return 'hr' in alert
    ? i18n.t(`stepCues.alerts.${alert.kind}`, {hr: alert.hr, zone: step.hrZone})
    : i18n.t(`stepCues.alerts.${alert.kind}`, {pace: formatSpokenPace(alert.speedMps, units)});
}
