import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {mapValues, round} from 'lodash';
import {useMemo} from 'react';

import {useServices} from '../core/contexts';
import type {Coordinate} from '../domain/geo';
import {type DistanceRange, filterRoutes, type Route} from '../domain/routes/route';
import {type RouteListName, searchRoutes} from '../services/api/routes.api';
import {ROUTE_LISTS_QUERY_KEY, useRouteListQuery} from './useRoutes';

const SEARCH_CACHE_TIME_MS = 60_000;
/** About 100 m: the server needs no more, and nearby positions share a cached result. */
const COORDINATE_PRECISION = 3;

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

/** The server filters Nearby. Saved and Mine are filtered here, so that they work offline. */
export function useRouteResults(
  {listName, text, distanceRange}: RouteFilter,
  center: Coordinate | null,
): RouteResults {
  const {api} = useServices();
  const search = {
    ...distanceRange,
    ...mapValues(center, degrees => round(degrees, COORDINATE_PRECISION)),
    text: text || undefined,
  };
  const canSearch = listName === 'nearby' && (center !== null || text !== '');
  const queriesByListName = {
    nearby: useQuery({
      queryKey: [...ROUTE_LISTS_QUERY_KEY, 'search', search],
      queryFn: canSearch ? () => searchRoutes(api, search) : skipToken,
      gcTime: SEARCH_CACHE_TIME_MS,
    }),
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
