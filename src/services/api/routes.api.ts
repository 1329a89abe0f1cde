import type {AxiosRequestConfig} from 'axios';
import {pick} from 'lodash';

import type {Coordinate} from '../../domain/geo';
import type {DistanceRange, Route} from '../../domain/routes/route';
import type {SnappedRoute} from '../../domain/routes/waypoints';
import type {ApiClient} from './apiClient';
import {type ApiRequest, buildRequest, resolveNotFoundAsNull, sendRequest} from './requests';
import type {Schemas} from './schemas';

export type RouteListName = 'saved' | 'mine';
export type RouteReference = {routeId: string} | {shareToken: string};
export type RouteSearch = DistanceRange &
  (({text?: undefined} & Coordinate) | ({text: string} & Partial<Coordinate>));

/** Without `text`, the routes within 10 km; with it, the matches anywhere. */
export function searchRoutes(api: ApiClient, query: RouteSearch): Promise<Route[]> {
  return query.text === undefined
    ? sendRequest(api, 'GET /routes/nearby', {query})
    : sendRequest(api, 'GET /routes/search', {query});
}

export function fetchRouteList(api: ApiClient, listName: RouteListName): Promise<Route[]> {
  return sendRequest(api, `GET /routes/${listName}`, {});
}

export function fetchRoute(
  api: ApiClient,
  reference: RouteReference,
  config?: AxiosRequestConfig,
): Promise<Route | null> {
  return resolveNotFoundAsNull(
    'routeId' in reference
      ? sendRequest(api, 'GET /routes/{route_id}', {path: {route_id: reference.routeId}}, config)
      : sendRequest(
          api,
          'GET /shared-routes/{share_token}',
          {
            path: {share_token: reference.shareToken},
          },
          config,
        ),
  );
}

export function createRoute(api: ApiClient, fields: Schemas['RouteCreate']): Promise<Route> {
  return sendRequest(api, 'POST /routes', {body: fields});
}

export function updateRoute(
  api: ApiClient,
  routeId: string,
  update: Schemas['RouteUpdate'],
): Promise<Route> {
  return sendRequest(api, 'PATCH /routes/{route_id}', {path: {route_id: routeId}, body: update});
}

export async function deleteRoute(api: ApiClient, routeId: string): Promise<void> {
  await sendRequest(api, 'DELETE /routes/{route_id}', {path: {route_id: routeId}});
}

export function createRouteLink(api: ApiClient, routeId: string): Promise<Route> {
  return sendRequest(api, 'PUT /routes/{route_id}/link', {path: {route_id: routeId}});
}

export function revokeRouteLink(api: ApiClient, routeId: string): Promise<Route> {
  return sendRequest(api, 'DELETE /routes/{route_id}/link', {path: {route_id: routeId}});
}

export function buildSaveRequest(reference: RouteReference): ApiRequest {
  return 'routeId' in reference
    ? buildRequest('POST /routes/{route_id}/save', {path: {route_id: reference.routeId}})
    : buildRequest('POST /shared-routes/{share_token}/save', {
        path: {share_token: reference.shareToken},
      });
}

export function buildUnsaveRequest(routeId: string): ApiRequest {
  return buildRequest('DELETE /routes/{route_id}/save', {path: {route_id: routeId}});
}

export async function snapWaypoints(
  api: ApiClient,
  waypoints: Coordinate[],
): Promise<SnappedRoute> {
  return {...(await sendRequest(api, 'POST /routes/snap', {body: {waypoints}})), waypoints};
}

export function generateLoops(
  api: ApiClient,
  request: Schemas['LoopRequest'],
): Promise<Schemas['LoopResponse']> {
  return sendRequest(api, 'POST /routes/loops', {body: request});
}

export function fetchRouteTurns(api: ApiClient, polyline: string): Promise<Schemas['RouteTurns']> {
  return sendRequest(api, 'POST /routes/turns', {body: {polyline}});
}

export function findShortestPath(
  api: ApiClient,
  {start, end}: Schemas['ShortestPathRequest'],
  timeoutMs: number,
): Promise<Schemas['ShortestPath'] | null> {
  const body = {start: pick(start, 'lat', 'lng'), end: pick(end, 'lat', 'lng')};
  return sendRequest(api, 'POST /routes/shortest-path', {body}, {timeout: timeoutMs});
}

export function searchPlaces(
  api: ApiClient,
  query: {text: string} & Partial<Coordinate>,
): Promise<Schemas['Place'][]> {
  return sendRequest(api, 'GET /maps/places', {query});
}

export function fetchCoveredRegions(api: ApiClient): Promise<Schemas['CoveredRegion'][]> {
  return sendRequest(api, 'GET /maps/regions', {});
}
