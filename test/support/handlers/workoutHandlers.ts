import {orderBy, sortBy} from 'lodash';

import type {
  MutationResult,
  WorkoutChanges,
  WorkoutMutation,
} from '../../../src/services/api/workouts.api';
import type {InMemoryServer} from '../InMemoryServer';

const CHANGES_PAGE_SIZE = 200;
const NEWEST_PAGE_SIZE = 50;

function storeMutation(server: InMemoryServer, mutation: WorkoutMutation): MutationResult {
  const {workoutId, updatedAt} = mutation;
  const revision = ++server.revision;
  if (mutation.kind === 'delete') {
    const tombstone = {workoutId, revision, mergedIntoId: null};
    server.workouts.delete(workoutId);
    server.tombstones.set(workoutId, tombstone);
    return {status: 'deleted', ...tombstone};
  }
  if (mutation.kind === 'create' && mutation.track) {
    server.tracks.set(workoutId, mutation.track);
  }
  const hasTrack = server.tracks.has(workoutId);
  const workout = {
    ...server.workouts.get(workoutId),
    ...mutation.workout,
    id: workoutId,
    revision,
    updatedAt,
    hasTrack,
  };
  server.workouts.set(workoutId, workout);
  return {status: 'stored', workout};
}

function listChanges(server: InMemoryServer, afterRevision: number): WorkoutChanges {
  const changedWorkouts = [...server.workouts.values()].filter(
    ({revision}) => revision > afterRevision,
  );
  const workouts = sortBy(changedWorkouts, 'revision').slice(0, CHANGES_PAGE_SIZE);
  const hasMore = changedWorkouts.length > CHANGES_PAGE_SIZE;
  return {
    syncEpoch: server.syncEpoch,
    workouts,
    tombstones: [...server.tombstones.values()].filter(({revision}) => revision > afterRevision),
    lastRevision: hasMore ? workouts.at(-1).revision : server.revision,
    hasMore,
  };
}

export function registerWorkoutHandlers(server: InMemoryServer) {
  server.setHandler('POST /workouts/sync', ({body}) => ({
    results: body.mutations.map(mutation => storeMutation(server, mutation)),
  }));
  server.setHandler('GET /workouts/changes', ({params}) =>
    listChanges(server, params.afterRevision),
  );
  server.setHandler('GET /workouts/newest', () =>
    orderBy([...server.workouts.values()], 'startAt', 'desc').slice(0, NEWEST_PAGE_SIZE),
  );
  server.setHandler('GET /workouts/:workoutId/track', ({pathParams}) =>
    server.tracks.get(pathParams.workoutId),
  );
}
