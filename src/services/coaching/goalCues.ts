import {i18n} from '../../core/i18n';
import type {Athlete} from '../../domain/athlete';
import {calculateSecondsAhead, getAchievedValue} from '../../domain/goals';
import type {RecordingSnapshot} from '../../domain/recording/recording';
import {METERS_PER_KILOMETER, type Units} from '../../domain/units';
import type {RunGoal} from '../../domain/workout';
import {formatSpokenDistance, formatSpokenDuration, formatSpokenPace} from '../cues/spokenText';

/** A gap above this share of the moving time gets different advice. */
const LARGE_GAP_FRACTION = 0.05;

export function formatSpokenGoal({kind, value}: RunGoal, units: Units): string {
  switch (kind) {
    case 'pace':
      return formatSpokenPace(METERS_PER_KILOMETER / value, units);
    case 'distance':
      return formatSpokenDistance(value, units);
    case 'duration':
      return formatSpokenDuration(value);
    case 'calories':
      return i18n.t('goalCues.calories', {count: Math.round(value)});
  }
}

function buildPaceCue(targetPaceSPerKm: number, snapshot: RecordingSnapshot): string {
  const aheadS = calculateSecondsAhead(targetPaceSPerKm, snapshot);
  if (aheadS === 0) {
    return i18n.t('goalCues.onPace');
  }
  const gapS = Math.abs(aheadS);
  const gapSize = gapS > snapshot.movingS * LARGE_GAP_FRACTION ? 'large' : 'small';
  return i18n.t(`goalCues.${aheadS > 0 ? 'ahead' : 'behind'}.${gapSize}`, {
    gap: formatSpokenDuration(gapS),
  });
}

/** The end of each interval cue. Null without a goal, and once it is reached. */
export function buildGoalStatusCue(snapshot: RecordingSnapshot, athlete: Athlete): string | null {
  const {goal} = snapshot.options;
  if (!goal) {
    return null;
  }
  const {kind, value} = goal;
  if (kind === 'pace') {
    return snapshot.distanceM > 0 && snapshot.gpsStatus !== 'lost'
      ? buildPaceCue(value, snapshot)
      : null;
  }
  const remainingValue = value - getAchievedValue(kind, snapshot);
  const remaining = formatSpokenGoal({kind, value: remainingValue}, athlete.units);
  return Math.round(remainingValue) > 0 ? i18n.t('goalCues.remaining', {remaining}) : null;
}
