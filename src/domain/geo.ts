export interface Coordinate {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6371008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function calculateHaversineM(from: Coordinate, to: Coordinate): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosLatProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat ** 2 + cosLatProduct * sinHalfLng ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Equirectangular projection: metres east (`x`) and north (`y`) of `origin`. */
export function projectToMeters(
  coordinate: Coordinate,
  origin: Coordinate,
): {x: number; y: number} {
  const metersPerLongitudeDegree =
    METERS_PER_LATITUDE_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    x: (coordinate.lng - origin.lng) * metersPerLongitudeDegree,
    y: (coordinate.lat - origin.lat) * METERS_PER_LATITUDE_DEGREE,
  };
}

/** The inverse of `projectToMeters`. */
export function unprojectFromMeters(
  {x, y}: {x: number; y: number},
  origin: Coordinate,
): Coordinate {
  return {
    lat: origin.lat + y / METERS_PER_LATITUDE_DEGREE,
    lng: origin.lng + x / (METERS_PER_LATITUDE_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
  };
}
