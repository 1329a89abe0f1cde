import type {Track, TrackPoint} from '../../src/domain/track/trackPoint';

/** A decoded recording with the totals that its device reported. */
export interface TrackFile {
  deviceDistanceM: number;
  barometricAscentM: number | null;
  points: Omit<TrackPoint, 'cadence' | 'strideM'>[];
}

export function parseTrackFile(json: string): Track {
  const {points, barometricAscentM}: Partial<TrackFile> = JSON.parse(json);
  if (!points?.length) {
    throw new Error('a track file must have a non-empty "points" array');
  }
  return {
    altitudeSource: typeof barometricAscentM === 'number' ? 'barometer' : 'gps',
    points: points.map(point => ({cadence: null, strideM: null, ...point})),
  };
}
