import type {Schemas} from '../../services/api/schemas';
import type {Coordinate} from '../geo';

const MAX_ACCURACY_M = 30;

/** The stored and transmitted form: one array per field of `TrackPoint`. */
export type ColumnarTrack = Schemas['Track'];
export type AltitudeSource = ColumnarTrack['altitudeSource'];

/** A point without `lat` and `lng` carries time and sensor values only. */
export interface TrackPoint {
  /** Unix time in milliseconds. */
  t: number;
  /** Changes at each pause. */
  segmentIndex: number;
  lat: number | null;
  lng: number | null;
  altM: number | null;
  accuracyM: number | null;
  hr: number | null;
  cadence: number | null;
  strideM: number | null;
  /** The cumulative distance that the recording device stated. Only imports have it. */
  deviceDistanceM?: number | null;
}

export type PositionedPoint = TrackPoint & Coordinate;

export interface Track {
  altitudeSource: AltitudeSource;
  points: TrackPoint[];
}

export function hasUsablePosition<T extends Pick<TrackPoint, 'lat' | 'lng' | 'accuracyM'>>(
  point: T,
): point is T & Coordinate {
  const isZeroCoordinate = point.lat === 0 && point.lng === 0;
  const isAccurate = point.accuracyM === null || point.accuracyM <= MAX_ACCURACY_M;
  return point.lat !== null && point.lng !== null && !isZeroCoordinate && isAccurate;
}

export function encodeTrack({altitudeSource, points}: Track): ColumnarTrack {
  return {
    altitudeSource,
    t: points.map(point => point.t),
    segmentIndex: points.map(point => point.segmentIndex),
    lat: points.map(point => point.lat),
    lng: points.map(point => point.lng),
    altM: points.map(point => point.altM),
    accuracyM: points.map(point => point.accuracyM),
    hr: points.map(point => point.hr),
    cadence: points.map(point => point.cadence),
    strideM: points.map(point => point.strideM),
    ...(points.some(point => point.deviceDistanceM) && {
      distanceM: points.map(point => point.deviceDistanceM ?? null),
    }),
  };
}

export function decodeTrack(columns: ColumnarTrack): Track {
  const points = columns.t.map((t, index) => ({
    t,
    segmentIndex: columns.segmentIndex[index]!,
    lat: columns.lat[index] ?? null,
    lng: columns.lng[index] ?? null,
    altM: columns.altM[index] ?? null,
    accuracyM: columns.accuracyM[index] ?? null,
    hr: columns.hr[index] ?? null,
    cadence: columns.cadence[index] ?? null,
    strideM: columns.strideM[index] ?? null,
    deviceDistanceM: columns.distanceM?.[index],
  }));
  return {altitudeSource: columns.altitudeSource, points};
}
