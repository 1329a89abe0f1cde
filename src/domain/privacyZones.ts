import {clamp} from 'lodash';

import type {Schemas} from '../services/api/schemas';
import {
  calculateHaversineM,
  type Coordinate,
  METERS_PER_LATITUDE_DEGREE,
  projectToMeters,
} from './geo';

export type PrivacyZone = Schemas['PrivacyZoneResponse'];

/** The south-west and north-east corners of the square around a zone. */
export function calculateZoneBounds({
  lat,
  lng,
  radiusM,
}: Coordinate & {radiusM: number}): Coordinate[] {
  const latRadius = radiusM / METERS_PER_LATITUDE_DEGREE;
  const lngRadius = latRadius / Math.cos((lat * Math.PI) / 180);
  return [-1, 1].map(sign => ({lat: lat + sign * latRadius, lng: lng + sign * lngRadius}));
}

export function hasEndInZone(line: Coordinate[], zones: PrivacyZone[]): boolean {
  const ends = [...line.slice(0, 1), ...line.slice(-1)];
  return zones.some(zone => ends.some(end => calculateHaversineM(end, zone) <= zone.radiusM));
}

/** An edge can pass through a zone although both of its ends are outside. */
export function isZoneTouched(zone: PrivacyZone, segments: Coordinate[][]): boolean {
  return segments.some(segment =>
    segment.slice(1).some((end, index) => {
      const from = projectToMeters(segment[index]!, zone);
      const to = projectToMeters(end, zone);
      const [stepX, stepY] = [to.x - from.x, to.y - from.y];
      const fraction = clamp(
        -(from.x * stepX + from.y * stepY) / (stepX ** 2 + stepY ** 2 || 1),
        0,
        1,
      );
      return Math.hypot(from.x + fraction * stepX, from.y + fraction * stepY) <= zone.radiusM;
    }),
  );
}
