import {reject} from 'lodash';

import {summarizeShoes} from '../../domain/shoes';
import type {CoreServices} from '../coreServices';
import {listShoeUsages} from '../database/workoutQueries';

/** The pair that Pre-record would select. It reads the cached list, so it works offline. */
export async function findDefaultShoeId({cache, database}: CoreServices): Promise<string | null> {
  const shoes = reject(cache.listShoes(), 'isRetired');
  return summarizeShoes(shoes, await listShoeUsages(database))[0]?.id ?? null;
}
