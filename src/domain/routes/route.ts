import {maxBy, sumBy} from 'lodash';

import type {Schemas} from '../../services/api/schemas';
import {getActivityType} from '../activityCatalog';
import {calculateHaversineM, type Coordinate} from '../geo';
import {encodePolyline, simplifySegments} from '../polyline';
import {splitIntoTerms} from '../searchTerms';
import {measureTrack, splitIntoPolylines} from '../track/measureTrack';
import type {Track} from '../track/trackPoint';
import {applyTrim} from '../trim';
import {calculateAverageSpeedMps, type Workout} from '../workout';

const MAX_ROUTE_POINT_COUNT = 1000;
/** A pause during which the runner moved further than this is not bridged with a line. */
const MAX_BRIDGED_GAP_M = 200;

export type Route = Schemas['RouteResponse'];
export type MeasuredPolyline = Schemas['MeasuredPolyline'];
export type RouteDetails = Pick<Route, 'name' | 'privacy'>;

export interface DistanceRange {
  minDistanceM?: number;
  maxDistanceM?: number;
}

export function getRouteStart({startLat, startLng}: Route): Coordinate {
  return {lat: startLat, lng: startLng};
}

export function filterRoutes(
  routes: Route[],
  text: string,
  {minDistanceM = 0, maxDistanceM = Infinity}: DistanceRange,
): Route[] {
  const terms = splitIntoTerms(text);
  return routes.filter(({name, startPlaceName, distanceM}) => {
    const searchText = splitIntoTerms(`${name} ${startPlaceName ?? ''}`).join(' ');
    const isInRange = distanceM >= minDistanceM && distanceM <= maxDistanceM;
    return isInRange && terms.every(term => searchText.includes(term));
  });
}

/** Null when `workouts` holds no run with a distance. */
export function calculateRunningSpeedMps(workouts: Workout[]): number | null {
  const runs = workouts.filter(
    ({activityTypeId, distanceM}) =>
      distanceM && getActivityType(activityTypeId).activityFamily === 'run',
  );
  return calculateAverageSpeedMps({
    distanceM: sumBy(runs, 'distanceM'),
    movingS: sumBy(runs, 'movingS'),
  });
}

/** The longest continuous line of the workout's trimmed and filtered track. */
export function buildWorkoutRoutePolyline(
  track: Track,
  workout: Pick<Workout, 'activityTypeId' | 'startAt' | 'trim'>,
): string {
  const {points} = measureTrack(applyTrim(track, workout), workout.activityTypeId);
  const segments = splitIntoPolylines(points);
  const lines: typeof segments = [];
  for (const segment of segments) {
    const previousEnd = lines.at(-1)?.at(-1);
    const isBridged =
      previousEnd && calculateHaversineM(previousEnd, segment[0]!) <= MAX_BRIDGED_GAP_M;
    lines.push(isBridged ? lines.pop()!.concat(segment) : segment);
  }
  const longestLine = maxBy(lines, line => line.at(-1)!.distanceM - line[0]!.distanceM) ?? [];
  return encodePolyline(simplifySegments([longestLine], MAX_ROUTE_POINT_COUNT).flat());
}
