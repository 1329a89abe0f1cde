import {type QueryClient, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {reject, unionBy} from 'lodash';

import {useServices} from '../core/contexts';
import {type Shoe, type ShoeSummary, summarizeShoes} from '../domain/shoes';
import {buildDeleteShoeRequest, buildSaveShoeRequest, fetchShoes} from '../services/api/shoes.api';
import {listShoeUsages} from '../services/database/workoutQueries';
import {KEEP_OFFLINE} from './queryClient';
import {enqueueRequest} from './requestQueue';
import {WORKOUTS_QUERY_KEY} from './workouts';

const SHOES_QUERY_KEY = ['shoes'];

interface ShoesQuery extends Pick<UseQueryResult, 'error' | 'isPaused'> {
  data: ShoeSummary[] | undefined;
  refetch(): unknown;
}

/** The account's shoes, with their distances summed from the workouts on this phone. */
export function useShoesQuery(): ShoesQuery {
  const {api, database} = useServices();
  const shoesQuery = useQuery({
    queryKey: SHOES_QUERY_KEY,
    queryFn: () => fetchShoes(api),
    ...KEEP_OFFLINE,
  });
  const usageQuery = useQuery({
    queryKey: [...WORKOUTS_QUERY_KEY, 'shoeUsages'],
    queryFn: () => listShoeUsages(database),
  });
  return {
    data: shoesQuery.data && usageQuery.data && summarizeShoes(shoesQuery.data, usageQuery.data),
    error: shoesQuery.error ?? usageQuery.error,
    isPaused: shoesQuery.isPaused,
    refetch: () => Promise.all([shoesQuery.refetch(), usageQuery.refetch()]),
  };
}

export function listCachedShoes(queryClient: QueryClient): Shoe[] {
  return queryClient.getQueryData(SHOES_QUERY_KEY) ?? [];
}

export function saveShoe(queryClient: QueryClient, shoe: Shoe): void {
  enqueueRequest(queryClient, buildSaveShoeRequest(shoe), [SHOES_QUERY_KEY]);
  queryClient.setQueryData<Shoe[]>(SHOES_QUERY_KEY, shoes => unionBy([shoe], shoes, 'id'));
}

/** Workouts keep the id, and show no shoes. */
export function deleteShoe(queryClient: QueryClient, shoeId: string): void {
  enqueueRequest(queryClient, buildDeleteShoeRequest(shoeId), [SHOES_QUERY_KEY]);
  queryClient.setQueryData<Shoe[]>(SHOES_QUERY_KEY, shoes => reject(shoes, {id: shoeId}));
}
