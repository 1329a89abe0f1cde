import type {UseQueryResult} from '@tanstack/react-query';
import {type Dispatch, useReducer} from 'react';

import type {Coordinate} from '../../domain/geo';
import {
  EMPTY_HISTORY,
  getWaypoints,
  reduceWaypoints,
  type SnappedRoute,
  type WaypointAction,
} from '../../domain/routes/waypoints';
import {useSnapQuery} from '../../queries/routing';

export interface RouteDraft {
  waypoints: Coordinate[];
  /** While a change is being snapped, this is the result from before it. */
  snappedRoute: SnappedRoute | undefined;
  snapQuery: UseQueryResult<SnappedRoute>;
  dispatch: Dispatch<WaypointAction>;
  canApplyAction(action: WaypointAction): boolean;
}

export function useRouteDraft(): RouteDraft {
  const [history, dispatch] = useReducer(reduceWaypoints, EMPTY_HISTORY);
  const waypoints = getWaypoints(history);
  const hasLegs = waypoints.length > 1;
  const snapQuery = useSnapQuery(waypoints);
  return {
    waypoints,
    snappedRoute: hasLegs ? snapQuery.data : undefined,
    snapQuery,
    dispatch,
    canApplyAction: action => reduceWaypoints(history, action) !== history,
  };
}
