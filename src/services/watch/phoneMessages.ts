import {getActivityCategory} from '../../domain/activityCatalog';
import {type Athlete, getVoiceSettings} from '../../domain/athlete';
import type {RecordingSnapshot} from '../../domain/recording/recording';
import {METERS_PER_DISTANCE_UNIT} from '../../domain/units';
import type {PhoneMessage} from '../../domain/watch/watchMessages';

export function buildSettingsMessage(athlete: Athlete): PhoneMessage {
  const {enabled, intervalKind, intervalValue} = getVoiceSettings(athlete);
  const intervalUnit = intervalKind === 'distance' ? METERS_PER_DISTANCE_UNIT[athlete.units] : 60;
  return {
    type: 'settings',
    settings: {
      userId: athlete.id,
      units: athlete.units,
      isVoiceEnabled: enabled,
      cueIntervalKind: intervalKind,
      cueInterval: intervalValue * intervalUnit,
    },
  };
}

export function buildStateMessage(snapshot: RecordingSnapshot | null): PhoneMessage {
  return {
    type: 'state',
    recording: snapshot && {
      workoutId: snapshot.workoutId,
      status: snapshot.isAutoPaused ? 'autoPaused' : snapshot.status,
      isOnFoot: getActivityCategory(snapshot.options.activityTypeId).isOnFoot,
      timerS: snapshot.timerS,
      distanceM: snapshot.distanceM,
      speedMps: snapshot.currentSpeedMps,
      hr: snapshot.hr,
      cadence: snapshot.cadence,
    },
  };
}
