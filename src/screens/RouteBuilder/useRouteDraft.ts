import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {type Dispatch, useReducer} from 'react';

import {useServices} from '../../core/contexts';
import {LOCAL_QUERY_KEY, TRANSIENT_QUERY_OPTIONS} from '../../core/queryClient';
import type {Coordinate} from '../../domain/geo';
import {
  EMPTY_HISTORY,
  getWaypoints,
  reduceWaypoints,
  type SnappedRoute,
  type WaypointAction,
} from '../../domain/routes/waypoints';
import {snapWaypoints} from '../../services/api/routes.api';

export interface RouteDraft {
  waypoints: Coordinate[];
  /** While a change is being snapped, this is the result from before it. */
  snappedRoute: SnappedRoute | undefined;
  snapQuery: UseQueryResult<SnappedRoute>;
  dispatch: Dispatch<WaypointAction>;
  canApplyAction(action: WaypointAction): boolean;
}

export function useRouteDraft(): RouteDraft {
  const {api} = useServices();
  const [history, dispatch] = useReducer(reduceWaypoints, EMPTY_HISTORY);
  const waypoints = getWaypoints(history);
  const hasLegs = waypoints.length > 1;
  const snapQuery = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: [LOCAL_QUERY_KEY, 'routeSnap', waypoints],
    queryFn: () => snapWaypoints(api, waypoints),
    enabled: hasLegs,
    placeholderData: keepPreviousData,
  });
  return {
    waypoints,
    snappedRoute: hasLegs ? snapQuery.data : undefined,
    snapQuery,
    dispatch,
    canApplyAction: action => reduceWaypoints(history, action) !== history,
  };
}
