import type {VoiceSettings} from '../athlete';
import type {TrackTotals} from '../track/TrackAccumulator';
import {METERS_PER_DISTANCE_UNIT, type Units} from '../units';

export type Progress = Pick<TrackTotals, 'distanceM' | 'movingS'>;

const INDOOR_INTERVAL_MIN = 5;

/** A workout that measures no distance gets its cues by time. */
export function selectCueSettings(settings: VoiceSettings, hasDistance: boolean): VoiceSettings {
  return hasDistance || settings.intervalKind === 'time'
    ? settings
    : {...settings, intervalKind: 'time', intervalValue: INDOOR_INTERVAL_MIN};
}

/** In metres or seconds, by `intervalKind`. */
export function calculateCueInterval(
  {intervalKind, intervalValue}: VoiceSettings,
  units: Units,
): number {
  return intervalValue * (intervalKind === 'distance' ? METERS_PER_DISTANCE_UNIT[units] : 60);
}

/**
 * Returns the progress at the last cue boundary between `previous` and `current`, or null.
 * Totals never decrease, so each boundary is crossed exactly once.
 */
export function findCueBoundary(
  previous: Progress,
  current: Progress,
  voiceSettings: VoiceSettings,
  units: Units,
): Progress | null {
  const field = voiceSettings.intervalKind === 'distance' ? 'distanceM' : 'movingS';
  const interval = calculateCueInterval(voiceSettings, units);
  const boundaryCount = Math.floor(current[field] / interval);
  if (boundaryCount <= Math.floor(previous[field] / interval)) {
    return null;
  }
  const fraction =
    (boundaryCount * interval - previous[field]) / (current[field] - previous[field]);
  return {
    distanceM: previous.distanceM + fraction * (current.distanceM - previous.distanceM),
    movingS: previous.movingS + fraction * (current.movingS - previous.movingS),
  };
}
