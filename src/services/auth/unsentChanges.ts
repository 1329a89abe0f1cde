import {chunk} from 'lodash';

import {buildEndLiveSessionRequest} from '../api/live.api';
import {type ApiRequest, buildRequest} from '../api/requests';
import type {WorkoutMutation} from '../api/workouts.api';
import type {Database} from '../database/database';
import {findStoredSession} from '../live/sessionStorage';
import {buildNextBatch} from '../sync/pendingMutations';

const BATCH_MUTATION_COUNT = 100;

/**
 * The requests that withdraw what others can still see: deletions, edits, and the end of the live
 * link of a workout that has not synced. New workouts are too large to keep outside the database.
 */
export async function buildWithdrawalRequests(
  database: Database,
  nowMs: number,
): Promise<ApiRequest[]> {
  const workoutIds: string[] = [];
  const changes: WorkoutMutation[] = [];
  const liveRequests: ApiRequest[] = [];
  let batch: WorkoutMutation[];
  do {
    batch = await buildNextBatch(database, nowMs, workoutIds);
    for (const mutation of batch) {
      workoutIds.push(mutation.workoutId);
      const session = await findStoredSession(database, mutation.workoutId);
      if (session) {
        liveRequests.push(buildEndLiveSessionRequest(session.id));
      }
    }
    changes.push(...batch.filter(({kind}) => kind !== 'create'));
  } while (batch.length > 0);
  const syncRequests = chunk(changes, BATCH_MUTATION_COUNT).map(mutations =>
    buildRequest('POST /workouts/sync', {body: {mutations}}),
  );
  return [...liveRequests, ...syncRequests];
}
