import {findWorkout} from '../../../src/services/database/workoutQueries';

export const SYNC_ENDPOINT = 'POST /workouts/sync';

export function readWorkout({services}, workoutId) {
  return findWorkout(services.database, workoutId);
}

export function syncPhone({services}) {
  return services.workoutSync.syncWorkouts();
}

export function listSentBatches({server}) {
  return server.listRequests(SYNC_ENDPOINT).map(request => request.body.mutations);
}

/** Handles the next sync request only. `handler` also receives the default handler. */
export function interceptNextSync({server}, handler) {
  const defaultHandler = server.setHandler(SYNC_ENDPOINT, request => {
    server.setHandler(SYNC_ENDPOINT, defaultHandler);
    return handler(request, defaultHandler);
  });
}
