import {
  keepPreviousData,
  type QueryClient,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {round} from 'lodash';

import {useServices} from '../core/contexts';
import type {Coordinate} from '../domain/geo';
import {reversePolyline} from '../domain/routes/followedRoute';
import type {RouteTurns} from '../domain/routes/turns';
import type {SnappedRoute} from '../domain/routes/waypoints';
import type {ApiClient} from '../services/api/apiClient';
import {
  fetchCoveredRegions,
  fetchRouteTurns,
  generateLoops,
  searchPlaces,
  snapWaypoints,
} from '../services/api/routes.api';
import type {Schemas} from '../services/api/schemas';
import {CACHE_TIME_MS, KEEP_OFFLINE, LOCAL_QUERY_KEY, TRANSIENT_QUERY_OPTIONS} from './queryClient';

const TURNS_QUERY_KEY = 'routeTurns';
const MIN_PLACE_TEXT_LENGTH = 2;
/** Turns and coverage change only when the operator imports a map. */
const MAP_STALE_TIME_MS = 3_600_000;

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

function buildTurnsQueryKey(polyline: string | null): string[] {
  return [TURNS_QUERY_KEY, polyline ?? ''];
}

/** The result is persisted, so a route that was loaded once has its turns offline. */
export function useRouteTurnsQuery(polyline: string | null): UseQueryResult<RouteTurns> {
  const {api, queryClient} = useServices();
  return useQuery({
    queryKey: buildTurnsQueryKey(polyline),
    initialData: () => (polyline ? findCachedRouteTurns(queryClient, polyline) : undefined),
    queryFn: polyline ? () => fetchRouteTurns(api, polyline) : skipToken,
    staleTime: MAP_STALE_TIME_MS,
    ...KEEP_OFFLINE,
  });
}

/** Turns expire like any other response, except those of `keptPolylines`. */
export function removeExpiredRouteTurns(queryClient: QueryClient, keptPolylines: string[]): void {
  queryClient.removeQueries({
    queryKey: [TURNS_QUERY_KEY],
    type: 'inactive',
    predicate: ({queryKey, state}) =>
      state.data !== undefined &&
      Date.now() - state.dataUpdatedAt > CACHE_TIME_MS &&
      !keptPolylines.includes(queryKey[1] as string),
  });
}

export function prefetchRouteTurns(
  queryClient: QueryClient,
  api: ApiClient,
  polyline: string,
): void {
  queryClient.prefetchQuery({
    queryKey: buildTurnsQueryKey(polyline),
    queryFn: () => fetchRouteTurns(api, polyline),
  });
}

/** The turns of a route also serve its reverse. */
export function findCachedRouteTurns(
  queryClient: QueryClient,
  polyline: string,
): RouteTurns | undefined {
  const turns = queryClient.getQueryData<RouteTurns>(buildTurnsQueryKey(polyline));
  if (turns) {
    return turns;
  }
  const reverseKey = buildTurnsQueryKey(reversePolyline(polyline));
  const reverseTurns = queryClient.getQueryData<RouteTurns>(reverseKey);
  return reverseTurns && {forward: reverseTurns.backward, backward: reverseTurns.forward};
}

export function usePlacesQuery(
  text: string,
  center: Coordinate | null,
): UseQueryResult<Schemas['Place'][]> {
  const {api} = useServices();
  const query = {text, ...(center && {lat: round(center.lat, 2), lng: round(center.lng, 2)})};
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: [LOCAL_QUERY_KEY, 'places', query],
    queryFn: text.length >= MIN_PLACE_TEXT_LENGTH ? () => searchPlaces(api, query) : skipToken,
  });
}

export function useCoveredRegionsQuery(): UseQueryResult<Schemas['CoveredRegion'][]> {
  const {api} = useServices();
  return useQuery({
    queryKey: ['coveredRegions'],
    queryFn: () => fetchCoveredRegions(api),
    staleTime: MAP_STALE_TIME_MS,
  });
}
