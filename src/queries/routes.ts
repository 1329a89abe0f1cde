import {
  onlineManager,
  type QueryClient,
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {compact, map, memoize, reject} from 'lodash';
import {useCallback, useState} from 'react';
import {v4 as generateUuid} from 'uuid';

import {useServices} from '../core/contexts';
import {showErrorToast} from '../core/toast';
import type {Route} from '../domain/routes/route';
import {
  buildSaveRequest,
  buildUnsaveRequest,
  createRoute,
  createRouteLink,
  deleteRoute,
  fetchRoute,
  fetchRouteList,
  revokeRouteLink,
  type RouteListName,
  type RouteReference,
  type RouteSearch,
  searchRoutes,
  updateRoute,
} from '../services/api/routes.api';
import type {Schemas} from '../services/api/schemas';
import {KEEP_OFFLINE} from './queryClient';
import {enqueueRequest} from './requestQueue';
import {removeExpiredRouteTurns} from './routing';

const ROUTE_LISTS_QUERY_KEY = ['routes', 'lists'];
const ROUTE_DETAILS_QUERY_KEY = ['routes', 'details'];
const SEARCH_CACHE_TIME_MS = 60_000;
/** A run must not wait for a slow connection. */
const ACCESS_CHECK_TIMEOUT_MS = 2_000;

export function useRouteListQuery(listName: RouteListName): UseQueryResult<Route[]> {
  const {api, queryClient} = useServices();
  return useQuery({
    queryKey: [...ROUTE_LISTS_QUERY_KEY, listName],
    queryFn: async () => {
      const routes = await fetchRouteList(api, listName);
      const otherListKey = [...ROUTE_LISTS_QUERY_KEY, listName === 'saved' ? 'mine' : 'saved'];
      const otherRoutes = queryClient.getQueryData<Route[]>(otherListKey) ?? [];
      removeExpiredRouteTurns(queryClient, map([...routes, ...otherRoutes], 'polyline'));
      return routes;
    },
    ...KEEP_OFFLINE,
  });
}

/** A route from a cached list opens at once, also offline. */
export function useRouteQuery(reference: RouteReference): UseQueryResult<Route | null> {
  const {api, queryClient} = useServices();
  return useQuery({
    queryKey: [...ROUTE_DETAILS_QUERY_KEY, reference],
    queryFn: async () => {
      const route = await fetchRoute(api, reference);
      if (route === null && 'routeId' in reference) {
        updateCachedRoute(queryClient, reference.routeId, null);
      }
      return route;
    },
    staleTime: 0,
    initialData: () => {
      const lists = queryClient.getQueriesData<Route[]>({queryKey: ROUTE_LISTS_QUERY_KEY});
      const routes = compact(lists.flatMap(([, list]) => list));
      return routes.find(({id}) => 'routeId' in reference && id === reference.routeId);
    },
    initialDataUpdatedAt: 0,
  });
}

export function useRouteSearchQuery(search: RouteSearch | null): UseQueryResult<Route[]> {
  const {api} = useServices();
  return useQuery({
    queryKey: [...ROUTE_LISTS_QUERY_KEY, 'search', search],
    queryFn: search ? () => searchRoutes(api, search) : skipToken,
    gcTime: SEARCH_CACHE_TIME_MS,
  });
}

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

export function useRefreshRouteLists(): () => void {
  const {queryClient} = useServices();
  return useCallback(() => {
    queryClient.invalidateQueries({queryKey: ROUTE_LISTS_QUERY_KEY}, {cancelRefetch: false});
  }, [queryClient]);
}

/** Resolves to the server's version, null once access is withdrawn, or offline to `route` itself. */
export function useLatestRoute(): (
  route: Route,
  reference?: RouteReference,
) => Promise<Route | null> {
  const {api, queryClient} = useServices();
  return async (route, reference = {routeId: route.id}) => {
    if (route.ownerDetails || !onlineManager.isOnline()) {
      return route;
    }
    const config = {timeout: ACCESS_CHECK_TIMEOUT_MS};
    const latestRoute = await fetchRoute(api, reference, config).catch(() => route);
    if (latestRoute === null) {
      updateCachedRoute(queryClient, route.id, null);
    }
    return latestRoute;
  };
}

export function useUpdateRouteMutation(
  routeId: string,
): UseMutationResult<Route, unknown, Schemas['RouteUpdate']> {
  const {api, queryClient} = useServices();
  return useMutation({
    mutationFn: update => updateRoute(api, routeId, update),
    onSuccess: route => updateCachedRoute(queryClient, routeId, route),
    onError: showErrorToast,
  });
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

export function useCreateRouteMutation(): UseMutationResult<
  Route,
  unknown,
  Omit<Schemas['RouteCreate'], 'id'>
> {
  return useMutation({mutationFn: useCreateRoute(), onError: showErrorToast});
}

export function useDeleteRouteMutation(routeId: string): UseMutationResult<void, unknown, void> {
  const {api, queryClient} = useServices();
  return useMutation({
    mutationFn: () => deleteRoute(api, routeId),
    onSuccess: () => updateCachedRoute(queryClient, routeId, null),
    onError: showErrorToast,
  });
}

/** The link is requested each time, since another phone may have revoked the cached one. */
export function useRouteLink(routeId: string): {
  requestShareUrl(): Promise<string>;
  revokeLink(): Promise<void>;
} {
  const {api, queryClient} = useServices();
  return {
    requestShareUrl: async () => {
      const route = await createRouteLink(api, routeId);
      updateCachedRoute(queryClient, routeId, route);
      return route.ownerDetails!.shareUrl!;
    },
    revokeLink: async () =>
      updateCachedRoute(queryClient, routeId, await revokeRouteLink(api, routeId)),
  };
}
