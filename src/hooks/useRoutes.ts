import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {compact} from 'lodash';

import {useServices} from '../core/contexts';
import {KEEP_OFFLINE} from '../core/queryClient';
import type {Route} from '../domain/routes/route';
import {
  fetchRoute,
  fetchRouteList,
  type RouteListName,
  type RouteReference,
} from '../services/api/routes.api';

export const ROUTE_LISTS_QUERY_KEY = ['routes', 'lists'];
export const ROUTE_DETAILS_QUERY_KEY = ['routes', 'details'];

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
