import {isEqual} from 'lodash';

import type {Schemas} from '../../services/api/schemas';
import type {Coordinate} from '../geo';
import {decodePolyline} from '../polyline';

export const MAX_WAYPOINT_COUNT = 100;

interface WaypointHistory {
  versions: Coordinate[][];
  currentIndex: number;
}

export type WaypointAction =
  | {kind: 'add'; waypoint: Coordinate}
  | {kind: 'move'; from: Coordinate; to: Coordinate}
  | {kind: 'closeLoop' | 'outAndBack' | 'undo' | 'redo'};

/** The server's response, with the waypoints that were sent. */
export type SnappedRoute = Schemas['SnapResponse'] & {waypoints: Coordinate[]};

interface DrawnLeg {
  coordinates: Coordinate[];
  isStraight: boolean;
}

export const EMPTY_HISTORY: WaypointHistory = {versions: [[]], currentIndex: 0};

export function getWaypoints({versions, currentIndex}: WaypointHistory): Coordinate[] {
  return versions[currentIndex]!;
}

function addVersion(history: WaypointHistory, waypoints: Coordinate[]): WaypointHistory {
  const currentIndex = history.currentIndex + 1;
  return waypoints.length > MAX_WAYPOINT_COUNT
    ? history
    : {versions: [...history.versions.slice(0, currentIndex), waypoints], currentIndex};
}

function selectVersion(history: WaypointHistory, currentIndex: number): WaypointHistory {
  return history.versions[currentIndex] ? {...history, currentIndex} : history;
}

/** Returns `history` itself for an action that is not possible. */
export function reduceWaypoints(history: WaypointHistory, action: WaypointAction): WaypointHistory {
  const waypoints = getWaypoints(history);
  const isOpen = !isEqual(waypoints[0], waypoints.at(-1));
  switch (action.kind) {
    case 'add':
      return addVersion(history, [...waypoints, action.waypoint]);
    case 'move':
      // A waypoint that the route visits twice moves as one, which keeps a loop closed.
      return addVersion(
        history,
        waypoints.map(waypoint => (isEqual(waypoint, action.from) ? action.to : waypoint)),
      );
    case 'closeLoop':
      return isOpen ? addVersion(history, [...waypoints, waypoints[0]!]) : history;
    case 'outAndBack':
      return isOpen
        ? addVersion(history, [...waypoints, ...waypoints.slice(0, -1).reverse()])
        : history;
    case 'undo':
      return selectVersion(history, history.currentIndex - 1);
    case 'redo':
      return selectVersion(history, history.currentIndex + 1);
  }
}

/** `snappedRoute` may belong to earlier waypoints; a leg that has changed since then is straight. */
export function buildDrawnLegs(waypoints: Coordinate[], snappedRoute?: SnappedRoute): DrawnLeg[] {
  return waypoints.slice(1).map((_, index) => {
    const endPoints = waypoints.slice(index, index + 2);
    const leg = snappedRoute?.legs[index];
    return leg && isEqual(endPoints, snappedRoute.waypoints.slice(index, index + 2))
      ? {coordinates: decodePolyline(leg.polyline), isStraight: leg.straightReason !== null}
      : {coordinates: endPoints, isStraight: true};
  });
}
