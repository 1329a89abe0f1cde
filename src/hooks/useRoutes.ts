import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {compact} from 'lodash';

import {useServices} from '../core/contexts';
import {KEEP_OFFLINE} from '../core/queryClient';
import {calculateRunningSpeedMps, type Route} from '../domain/routes/route';
import {
  fetchRoute,
  fetchRouteList,
  type RouteListName,
  type RouteReference,
} from '../services/api/routes.api';
import {useRecentWorkoutsQuery} from './useWorkouts';

export const ROUTE_LISTS_QUERY_KEY = ['routes', 'lists'];
export const ROUTE_DETAILS_QUERY_KEY = ['routes', 'details'];

/** For a server query under `LOCAL_QUERY_KEY`, whose result is not worth persisting. */
export const TRANSIENT_QUERY_OPTIONS = {
  networkMode: 'online',
  staleTime: Infinity,
  gcTime: 60_000,
} as const;

const PACE_WORKOUT_COUNT = 20;
/** 6:40 per kilometre. */
const DEFAULT_SPEED_MPS = 2.5;

export function useRouteListQuery(listName: RouteListName): UseQueryResult<Route[]> {
  const {api} = useServices();
  return useQuery({
    queryKey: [...ROUTE_LISTS_QUERY_KEY, listName],
    queryFn: () => fetchRouteList(api, listName),
    ...KEEP_OFFLINE,
  });
}

/** A route from a cached list opens at once, also offline. */
export function useRouteQuery(reference: RouteReference): UseQueryResult<Route | null> {
  const {api, queryClient} = useServices();
  return useQuery({
    queryKey: [...ROUTE_DETAILS_QUERY_KEY, reference],
    queryFn: () => fetchRoute(api, reference),
    initialData: () => {
      const lists = queryClient.getQueriesData<Route[]>({queryKey: ROUTE_LISTS_QUERY_KEY});
      const routes = compact(lists.flatMap(([, list]) => list));
      return routes.find(({id}) => 'routeId' in reference && id === reference.routeId);
    },
    initialDataUpdatedAt: 0,
  });
}

/** The speed of the user's recent runs, or an easy one if there are none. */
export function useRunningSpeed(): {speedMps: number; isPersonal: boolean} {
  const speedMps = calculateRunningSpeedMps(useRecentWorkoutsQuery(PACE_WORKOUT_COUNT).data ?? []);
  return {speedMps: speedMps ?? DEFAULT_SPEED_MPS, isPersonal: speedMps !== null};
}
