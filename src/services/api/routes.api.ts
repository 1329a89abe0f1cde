import type {Coordinate} from '../../domain/geo';
import type {DistanceRange, Route} from '../../domain/routes/route';
import type {SnappedRoute} from '../../domain/routes/waypoints';
import type {ApiClient} from './apiClient';
import {fetchOrNull} from './fetching';
import type {QueuedRequest} from './requestQueue';
import type {Schemas} from './schemas';

export type RouteListName = 'saved' | 'mine';
export type RouteReference = {routeId: string} | {shareToken: string};
type RouteSearch = DistanceRange & Partial<Coordinate> & {text?: string};

function getRouteUrl(reference: RouteReference): string {
  return 'routeId' in reference
    ? `/routes/${reference.routeId}`
    : `/shared-routes/${encodeURIComponent(reference.shareToken)}`;
}

/** Without `text`, the routes within 10 km; with it, the matches anywhere. */
export async function searchRoutes(api: ApiClient, params: RouteSearch): Promise<Route[]> {
  return (await api.get<Route[]>(params.text ? '/routes/search' : '/routes/nearby', {params})).data;
}

export async function fetchRouteList(api: ApiClient, listName: RouteListName): Promise<Route[]> {
  return (await api.get<Route[]>(`/routes/${listName}`)).data;
}

export function fetchRoute(api: ApiClient, reference: RouteReference): Promise<Route | null> {
  return fetchOrNull(api, getRouteUrl(reference));
}

export async function createRoute(api: ApiClient, fields: Schemas['RouteCreate']): Promise<Route> {
  return (await api.post<Route>('/routes', fields)).data;
}

export async function updateRoute(
  api: ApiClient,
  routeId: string,
  update: Schemas['RouteUpdate'],
): Promise<Route> {
  return (await api.patch<Route>(`/routes/${routeId}`, update)).data;
}

export async function deleteRoute(api: ApiClient, routeId: string): Promise<void> {
  await api.delete(`/routes/${routeId}`);
}

export async function createRouteLink(api: ApiClient, routeId: string): Promise<Route> {
  return (await api.put<Route>(`/routes/${routeId}/link`)).data;
}

export async function revokeRouteLink(api: ApiClient, routeId: string): Promise<Route> {
  return (await api.delete<Route>(`/routes/${routeId}/link`)).data;
}

export function buildSaveRequest(reference: RouteReference): QueuedRequest {
  return {method: 'POST', url: `${getRouteUrl(reference)}/save`};
}

export function buildUnsaveRequest(routeId: string): QueuedRequest {
  return {method: 'DELETE', url: `/routes/${routeId}/save`};
}

export async function snapWaypoints(
  api: ApiClient,
  waypoints: Coordinate[],
): Promise<SnappedRoute> {
  const response = await api.post<Schemas['SnapResponse']>('/routes/snap', {waypoints});
  return {...response.data, waypoints};
}

export async function generateLoops(
  api: ApiClient,
  request: Schemas['LoopRequest'],
): Promise<Schemas['LoopResponse']> {
  return (await api.post<Schemas['LoopResponse']>('/routes/loops', request)).data;
}
