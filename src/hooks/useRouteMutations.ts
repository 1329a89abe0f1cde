import type {QueryClient} from '@tanstack/react-query';
import {memoize, reject} from 'lodash';
import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';

import {useServices} from '../core/contexts';
import type {Route} from '../domain/routes/route';
import {enqueueRequest} from '../services/api/requestQueue';
import {
  buildSaveRequest,
  buildUnsaveRequest,
  createRoute,
  type RouteReference,
} from '../services/api/routes.api';
import type {Schemas} from '../services/api/schemas';
import {ROUTE_DETAILS_QUERY_KEY, ROUTE_LISTS_QUERY_KEY, useRouteListQuery} from './useRoutes';

/** Shows the server's new version of a route everywhere. `route` is null after a deletion. */
export function updateCachedRoute(
  queryClient: QueryClient,
  routeId: string,
  route: Route | null,
): void {
  queryClient.setQueriesData<Route | null>({queryKey: ROUTE_DETAILS_QUERY_KEY}, cachedRoute =>
    cachedRoute?.id === routeId ? route : undefined,
  );
  queryClient.setQueriesData<Route[]>({queryKey: ROUTE_LISTS_QUERY_KEY}, routes =>
    routes?.flatMap(cachedRoute => (cachedRoute.id === routeId ? (route ?? []) : cachedRoute)),
  );
  queryClient.invalidateQueries({queryKey: ROUTE_LISTS_QUERY_KEY});
}

export function useCreateRoute(): (fields: Omit<Schemas['RouteCreate'], 'id'>) => Promise<Route> {
  const {api, queryClient} = useServices();
  // Sending the same polyline again after a lost response must not create a second route.
  const [getRouteId] = useState(() => memoize((_polyline: string) => generateUuid()));
  return async fields => {
    const route = await createRoute(api, {...fields, id: getRouteId(fields.polyline)});
    queryClient.setQueryData<Route[]>([...ROUTE_LISTS_QUERY_KEY, 'mine'], routes => [
      route,
      ...reject(routes, {id: route.id}),
    ]);
    queryClient.invalidateQueries({queryKey: ROUTE_LISTS_QUERY_KEY});
    return route;
  };
}

/** The change shows at once, and is sent when the server can be reached. */
export function useSavedRoute(
  route: Route,
  reference: RouteReference = {routeId: route.id},
): {isSaved: boolean; toggleSaved(): void} {
  const {queryClient} = useServices();
  const savedRoutes = useRouteListQuery('saved').data ?? [];
  const isSaved = savedRoutes.some(({id}) => id === route.id);

  function toggleSaved(): void {
    const queryKey = [...ROUTE_LISTS_QUERY_KEY, 'saved'];
    const request = isSaved ? buildUnsaveRequest(route.id) : buildSaveRequest(reference);
    enqueueRequest(queryClient, request, [queryKey]);
    queryClient.setQueryData(
      queryKey,
      isSaved ? reject(savedRoutes, {id: route.id}) : [route, ...savedRoutes],
    );
  }

  return {isSaved, toggleSaved};
}
