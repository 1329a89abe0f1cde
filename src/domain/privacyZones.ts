import type {Schemas} from '../services/api/schemas';
import {calculateHaversineM, type Coordinate, METERS_PER_LATITUDE_DEGREE} from './geo';

export type PrivacyZone = Schemas['PrivacyZoneResponse'];

/** The south-west and north-east corners of the square around a zone. */
export function calculateZoneBounds({lat, lng, radiusM}: PrivacyZone): Coordinate[] {
  const latRadius = radiusM / METERS_PER_LATITUDE_DEGREE;
  const lngRadius = latRadius / Math.cos((lat * Math.PI) / 180);
  return [-1, 1].map(sign => ({lat: lat + sign * latRadius, lng: lng + sign * lngRadius}));
}

export function hasEndInZone(line: Coordinate[], zones: PrivacyZone[]): boolean {
  const ends = [...line.slice(0, 1), ...line.slice(-1)];
  return zones.some(zone => ends.some(end => calculateHaversineM(end, zone) <= zone.radiusM));
}
