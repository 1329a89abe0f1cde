import {chunk} from 'lodash';

import {getErrorStatus} from '../../core/apiError';
import type {ApiClient} from '../api/apiClient';
import {type MutationResult, pushMutations, type WorkoutMutation} from '../api/workouts.api';
import {buildNextBatch} from './pendingMutations';
import {applyMutationResult} from './serverChanges';
import type {SyncDependencies} from './syncDependencies';

const TOO_LARGE_RESULT: MutationResult = {
  status: 'rejected',
  fieldErrors: [{field: 'track', code: 'content_too_large', message: 'the upload got status 413'}],
};

/** A proxy's body limit may be below the batch size, and must not block the other workouts. */
async function sendBatch(api: ApiClient, mutations: WorkoutMutation[]): Promise<MutationResult[]> {
  try {
    return await pushMutations(api, mutations);
  } catch (error) {
    if (getErrorStatus(error) !== 413) {
      throw error;
    }
    if (mutations.length === 1) {
      return [TOO_LARGE_RESULT];
    }
    const [firstHalf, secondHalf] = chunk(mutations, Math.ceil(mutations.length / 2));
    return [...(await sendBatch(api, firstHalf!)), ...(await sendBatch(api, secondHalf!))];
  }
}

function isInternalError(result: MutationResult): boolean {
  return result.status === 'rejected' && result.fieldErrors[0]?.code === 'internal_error';
}

/** Returns false if no change was pending. */
async function pushNextBatch(
  dependencies: SyncDependencies,
  failedIds: string[],
): Promise<boolean> {
  const {api, clock, database, cache} = dependencies;
  const mutations = await buildNextBatch(database, clock.getTimeMs(), failedIds);
  if (mutations.length === 0) {
    return false;
  }
  const results = await sendBatch(api, mutations);
  await database.runTransaction(async transaction => {
    for (const [index, mutation] of mutations.entries()) {
      const result = results[index]!;
      if (isInternalError(result)) {
        failedIds.push(mutation.workoutId);
      } else {
        await applyMutationResult(transaction, mutation, result);
      }
    }
  });
  cache.invalidateWorkouts();
  return true;
}

/**
 * Uploads every pending change, with one batch in memory. Returns whether there were any.
 * A workout on which the server failed stays pending, is added to `failedIds` and is then skipped.
 */
export async function pushChanges(
  dependencies: SyncDependencies,
  failedIds: string[],
): Promise<boolean> {
  let hasChanges = false;
  while (await pushNextBatch(dependencies, failedIds)) {
    hasChanges = true;
  }
  return hasChanges;
}
