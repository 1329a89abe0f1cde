import {keepPreviousData, skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useServices} from '../core/contexts';
import type {Coordinate} from '../domain/geo';
import type {SnappedRoute} from '../domain/routes/waypoints';
import {generateLoops, snapWaypoints} from '../services/api/routes.api';
import type {Schemas} from '../services/api/schemas';
import {LOCAL_QUERY_KEY, TRANSIENT_QUERY_OPTIONS} from './queryClient';

export function useLoopsQuery(
  request: Schemas['LoopRequest'] | null,
): UseQueryResult<Schemas['LoopResponse']> {
  const {api} = useServices();
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: [LOCAL_QUERY_KEY, 'loops', request],
    queryFn: request ? () => generateLoops(api, request) : skipToken,
  });
}

/** While a change is being snapped, the data is the result from before it. */
export function useSnapQuery(waypoints: Coordinate[]): UseQueryResult<SnappedRoute> {
  const {api} = useServices();
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: [LOCAL_QUERY_KEY, 'routeSnap', waypoints],
    queryFn: () => snapWaypoints(api, waypoints),
    enabled: waypoints.length > 1,
    placeholderData: keepPreviousData,
  });
}
