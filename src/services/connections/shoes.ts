import type {QueryClient} from '@tanstack/react-query';
import {reject, unionBy} from 'lodash';

import {type Shoe, summarizeShoes} from '../../domain/connections/shoes';
import {buildDeleteShoeRequest, buildSaveShoeRequest, SHOES_QUERY_KEY} from '../api/devices.api';
import {enqueueRequest} from '../api/requestQueue';
import type {CoreServices} from '../coreServices';
import {listShoeUsages} from '../database/workoutQueries';

export function saveShoe(queryClient: QueryClient, shoe: Shoe): void {
  enqueueRequest(queryClient, buildSaveShoeRequest(shoe), [SHOES_QUERY_KEY]);
  queryClient.setQueryData<Shoe[]>(SHOES_QUERY_KEY, shoes => unionBy([shoe], shoes, 'id'));
}

/** Workouts keep the id, and show no shoes. */
export function deleteShoe(queryClient: QueryClient, shoeId: string): void {
  enqueueRequest(queryClient, buildDeleteShoeRequest(shoeId), [SHOES_QUERY_KEY]);
  queryClient.setQueryData<Shoe[]>(SHOES_QUERY_KEY, shoes => reject(shoes, {id: shoeId}));
}

/** The pair that Pre-record would select. It reads the cached list, so it works offline. */
export async function findDefaultShoeId({
  database,
  queryClient,
}: CoreServices): Promise<string | null> {
  const shoes = reject(queryClient.getQueryData<Shoe[]>(SHOES_QUERY_KEY), 'isRetired');
  return summarizeShoes(shoes, await listShoeUsages(database))[0]?.id ?? null;
}
