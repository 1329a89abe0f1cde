import {type Coordinate, METERS_PER_LATITUDE_DEGREE} from '../../src/domain/geo';
import {encodePolyline} from '../../src/domain/polyline';
import type {Route} from '../../src/domain/routes/route';
import {buildCoordinate} from '../support/builders';

export type Offset = [northM: number, eastM: number];

export function buildPath(...offsets: Offset[]): Coordinate[] {
  return offsets.map(([northM, eastM]) => {
    const {lat, lng} = buildCoordinate(northM);
    return {lat, lng: lng + (2 * eastM) / METERS_PER_LATITUDE_DEGREE};
  });
}

/** Another user's public route, 2 km due north from the origin. */
export function buildRoute(overrides: Partial<Route> = {}): Route {
  return {
    id: '00000000-0000-4000-8000-0000000000aa',
    ownerId: '00000000-0000-4000-8000-000000000002',
    ownerName: 'Ben Walker',
    ownerDetails: null,
    name: 'Riverside',
    privacy: 'public',
    polyline: encodePolyline(buildPath([0, 0], [2000, 0])),
    distanceM: 2000,
    elevGainM: 12,
    elevationProfileM: [10, 22],
    startLat: 60,
    startLng: 25,
    startPlaceName: 'Töölönlahti',
    ...overrides,
  };
}
