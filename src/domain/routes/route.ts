import {maxBy, sumBy} from 'lodash';

import type {Schemas} from '../../services/api/schemas';
import {isRun} from '../activityCatalog';
import {calculateHaversineM, type Coordinate} from '../geo';
import {encodePolyline, simplifySegments} from '../polyline';
import {splitIntoTerms} from '../searchTerms';
import {measureTrack, splitIntoPolylines} from '../track/measureTrack';
import type {Track} from '../track/trackPoint';
import {applyTrim} from '../trim';
import {calculateAverageSpeedMps, type Workout} from '../workout';

const MAX_ROUTE_POINT_COUNT = 1000;
/** A pause during which the runner moved further than this ends a polyline. */
const MAX_BRIDGED_GAP_M = 200;

export type Route = Schemas['RouteResponse'];
export type MeasuredPolyline = Schemas['MeasuredPolyline'];
export type RouteDetails = Pick<Route, 'name' | 'privacy'> & {isSharedWhole: boolean};
/** How a route was made, which decides what others get of it. A drawn route has neither flag. */
export type RouteOrigin = Pick<Schemas['RouteCreate'], 'isFromWorkout' | 'isGeneratedLoop'>;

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
  const runs = workouts.filter(({activityTypeId, distanceM}) => distanceM && isRun(activityTypeId));
  return calculateAverageSpeedMps({
    distanceM: sumBy(runs, 'distanceM'),
    movingS: sumBy(runs, 'movingS'),
  });
}

function joinNearbyPolylines<Point extends Coordinate>(polylines: Point[][]): Point[][] {
  const groups: Point[][][] = [];
  polylines.forEach((polyline, index) => {
    const previousEnd = polylines[index - 1]?.at(-1);
    if (previousEnd && calculateHaversineM(previousEnd, polyline[0]!) <= MAX_BRIDGED_GAP_M) {
      groups.at(-1)!.push(polyline);
    } else {
      groups.push([polyline]);
    }
  });
  return groups.map(group => group.flat());
}

/** The longest continuous polyline of the workout's trimmed and filtered track. */
export function buildWorkoutRoutePolyline(
  track: Track,
  workout: Pick<Workout, 'activityTypeId' | 'startAt' | 'trim'>,
): string {
  const {points} = measureTrack(applyTrim(track, workout), workout.activityTypeId);
  const polylines = joinNearbyPolylines(splitIntoPolylines(points));
  const longestPolyline =
    maxBy(polylines, polyline => polyline.at(-1)!.distanceM - polyline[0]!.distanceM) ?? [];
  return encodePolyline(simplifySegments([longestPolyline], MAX_ROUTE_POINT_COUNT).flat());
}
