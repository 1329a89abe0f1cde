import {getActivityCategory, getActivityType, isSwim} from '../../domain/activityCatalog';
import {type Athlete, getVoiceSettings} from '../../domain/athlete';
import {calculateCueInterval} from '../../domain/recording/cueSchedule';
import type {RecordingSnapshot} from '../../domain/recording/recording';
import type {RouteGuidance} from '../../domain/routes/RouteFollower';
import {measureStep} from '../../domain/steps/stepProgress';
import type {Units} from '../../domain/units';
import type {LiveStep, PhoneMessage, PhoneState} from '../../domain/watch/watchMessages';
import {formatGuidanceSummary} from '../../utils/routeText';
import {formatStepRemainder, formatStepTarget, formatStepTitle} from '../../utils/stepText';

export function buildSettingsMessage(athlete: Athlete): PhoneMessage {
  const voiceSettings = getVoiceSettings(athlete);
  return {
    type: 'settings',
    settings: {
      userId: athlete.id,
      units: athlete.units,
      isVoiceEnabled: voiceSettings.enabled,
      cueIntervalKind: voiceSettings.intervalKind,
      cueInterval: calculateCueInterval(voiceSettings, athlete.units),
    },
  };
}

function buildLiveStep(snapshot: RecordingSnapshot, units: Units): LiveStep | undefined {
  const session = snapshot.options.planSession;
  const progress = session && measureStep(session, snapshot);
  if (!progress) {
    return undefined;
  }
  const {value, unit} = formatStepRemainder(progress, units);
  return {
    title: formatStepTitle(session, session.stepIndex),
    remainder: value,
    remainderUnit: unit,
    target: formatStepTarget(progress.step, units),
    speedMps: progress.speedMps,
  };
}

export function buildStateMessage(
  snapshot: RecordingSnapshot | null,
  confirmations: Omit<PhoneState, 'recording'>,
  units: Units,
  guidance: RouteGuidance | null,
): PhoneMessage {
  return {
    type: 'state',
    ...confirmations,
    recording: snapshot && {
      workoutId: snapshot.workoutId,
      status: snapshot.isAutoPaused ? 'autoPaused' : snapshot.status,
      activityTypeId: snapshot.options.activityTypeId,
      usesGps: getActivityType(snapshot.options.activityTypeId).usesGps,
      isOnFoot: getActivityCategory(snapshot.options.activityTypeId).isOnFoot,
      isSwim: isSwim(snapshot.options.activityTypeId),
      timerS: snapshot.timerS,
      distanceM: snapshot.distanceM,
      speedMps: snapshot.currentSpeedMps,
      hr: snapshot.hr,
      cadence: snapshot.cadence,
      step: buildLiveStep(snapshot, units),
      guidance: guidance ? formatGuidanceSummary(guidance, units) : undefined,
    },
  };
}
