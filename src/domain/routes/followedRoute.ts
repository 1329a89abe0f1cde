import {decodePolyline, encodePolyline} from '../polyline';
import {isClosedPath} from './RouteCourse';

/** What a recording needs in order to follow a route offline. */
export interface FollowedRoute {
  /** Null for a generated loop that has not been saved. */
  id: string | null;
  name: string;
  polyline: string;
  distanceM: number;
  elevGainM: number | null;
}

export function reversePolyline(polyline: string): string {
  return encodePolyline(decodePolyline(polyline).reverse());
}

/** Only a closed route climbs as much in both directions. */
export function reverseRoute(route: FollowedRoute): FollowedRoute {
  return {
    ...route,
    polyline: reversePolyline(route.polyline),
    elevGainM: isClosedPath(decodePolyline(route.polyline)) ? route.elevGainM : null,
  };
}
