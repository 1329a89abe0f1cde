import {getActivityCategory, getActivityType} from '../../domain/activityCatalog';
import {type Athlete, getVoiceSettings} from '../../domain/athlete';
import {calculateCueInterval} from '../../domain/recording/cueSchedule';
import type {RecordingSnapshot} from '../../domain/recording/recording';
import type {PhoneMessage, PhoneState} from '../../domain/watch/watchMessages';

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

export function buildStateMessage(
  snapshot: RecordingSnapshot | null,
  confirmations: Omit<PhoneState, 'recording'>,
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
      timerS: snapshot.timerS,
      distanceM: snapshot.distanceM,
      speedMps: snapshot.currentSpeedMps,
      hr: snapshot.hr,
      cadence: snapshot.cadence,
    },
  };
}
