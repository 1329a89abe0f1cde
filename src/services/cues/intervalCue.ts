import {compact} from 'lodash';

import {i18n} from '../../core/i18n';
import {isSwim, usesPace} from '../../domain/activityCatalog';
import {type Athlete, type CueStat, getVoiceSettings} from '../../domain/athlete';
import type {RecordingOptions, RecordingSnapshot} from '../../domain/recording/recording';
import {calculateAverageSpeedMps} from '../../domain/workout';
import {
  formatSpokenDistance,
  formatSpokenDuration,
  formatSpokenElevation,
  formatSpokenPace,
  formatSpokenSpeed,
  formatSpokenSwimDistance,
  formatSpokenSwimPace,
} from './spokenText';

/** In the order in which they are spoken. */
export const CUE_STATS: CueStat[] = [
  'distance',
  'duration',
  'pace',
  'elevation',
  'heartRate',
  'cadence',
  'calories',
];

type CueSnapshot = Pick<
  RecordingSnapshot,
  | 'distanceM'
  | 'movingS'
  | 'elevGainM'
  | 'hr'
  | 'cadence'
  | 'calories'
  | 'gpsStatus'
  | 'isShoeSignalLost'
> & {options: Pick<RecordingOptions, 'activityTypeId'>};

function buildPaceSentence(snapshot: CueSnapshot, {units}: Athlete): string | null {
  const speedMps = calculateAverageSpeedMps(snapshot);
  // Without a signal the distance lags behind the time.
  if (speedMps === null || snapshot.gpsStatus === 'lost' || snapshot.isShoeSignalLost) {
    return null;
  }
  const {activityTypeId} = snapshot.options;
  const formatPace = isSwim(activityTypeId) ? formatSpokenSwimPace : formatSpokenPace;
  return usesPace(activityTypeId)
    ? i18n.t('cues.pace', {pace: formatPace(speedMps, units)})
    : i18n.t('cues.speed', {speed: formatSpokenSpeed(speedMps, units)});
}

/** Null when the recording has no value for `stat`. */
function buildStatSentence(stat: CueStat, snapshot: CueSnapshot, athlete: Athlete): string | null {
  const {distanceM, movingS, elevGainM, hr, cadence, options} = snapshot;
  const {units} = athlete;
  switch (stat) {
    case 'distance': {
      const format = isSwim(options.activityTypeId)
        ? formatSpokenSwimDistance
        : formatSpokenDistance;
      return distanceM ? i18n.t('cues.distance', {distance: format(distanceM, units)}) : null;
    }
    case 'duration':
      return i18n.t('cues.duration', {duration: formatSpokenDuration(movingS)});
    case 'pace':
      return buildPaceSentence(snapshot, athlete);
    case 'elevation':
      return elevGainM
        ? i18n.t('cues.elevation', {elevation: formatSpokenElevation(elevGainM, units)})
        : null;
    case 'heartRate':
      return hr ? i18n.t('cues.heartRate', {hr}) : null;
    case 'cadence':
      return cadence ? i18n.t('cues.cadence', {cadence}) : null;
    case 'calories':
      return i18n.t('cues.calories', {count: snapshot.calories});
  }
}

export function buildIntervalCue(snapshot: CueSnapshot, athlete: Athlete): string {
  const enabledStats = CUE_STATS.filter(stat => getVoiceSettings(athlete).stats.includes(stat));
  return compact(enabledStats.map(stat => buildStatSentence(stat, snapshot, athlete))).join(' ');
}
