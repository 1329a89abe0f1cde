import type {UseQueryResult} from '@tanstack/react-query';
import {mapValues, pick, round} from 'lodash';
import {useMemo} from 'react';

import type {Coordinate} from '../domain/geo';
import {type DistanceRange, filterRoutes, type Route} from '../domain/routes/route';
import {useRefreshRouteLists, useRouteListQuery, useRouteSearchQuery} from '../queries/routes';
import type {RouteListName, RouteSearch} from '../services/api/routes.api';
import {useFocusRefresh} from './useFocusRefresh';

/** About 100 m: the server needs no more, and nearby positions share a cached result. */
const COORDINATE_PRECISION = 3;
const REFRESH_INTERVAL_MS = 60_000;

export interface RouteFilter {
  listName: 'nearby' | RouteListName;
  text: string;
  distanceRange: DistanceRange;
}

export const NEARBY_FILTER: RouteFilter = {listName: 'nearby', text: '', distanceRange: {}};

export interface RouteResults {
  routes: Route[];
  query: UseQueryResult<Route[]>;
}

function buildSearch(
  text: string,
  distanceRange: DistanceRange,
  center: Coordinate | null,
): RouteSearch | null {
  const position =
    center &&
    mapValues(pick(center, 'lat', 'lng'), degrees => round(degrees, COORDINATE_PRECISION));
  return text ? {...distanceRange, ...position, text} : position && {...distanceRange, ...position};
}

/** The server filters Nearby. Saved and Mine are filtered here, so that they work offline. */
export function useRouteResults(
  {listName, text, distanceRange}: RouteFilter,
  center: Coordinate | null,
): RouteResults {
  useFocusRefresh(useRefreshRouteLists(), REFRESH_INTERVAL_MS);
  const queriesByListName = {
    nearby: useRouteSearchQuery(
      listName === 'nearby' ? buildSearch(text, distanceRange, center) : null,
    ),
    saved: useRouteListQuery('saved'),
    mine: useRouteListQuery('mine'),
  };
  const query = queriesByListName[listName];
  const routes = useMemo(() => {
    const allRoutes = query.data ?? [];
    return listName === 'nearby' ? allRoutes : filterRoutes(allRoutes, text, distanceRange);
  }, [query.data, listName, text, distanceRange]);
  return {routes, query};
}
