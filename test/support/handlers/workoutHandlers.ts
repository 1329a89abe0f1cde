import {orderBy, pick, sortBy} from 'lodash';

import {decodeTrack} from '../../../src/domain/track/trackPoint';
import type {
  MutationResult,
  WorkoutChanges,
  WorkoutMutation,
} from '../../../src/services/api/workouts.api';
import {buildWorkoutChange} from '../../../src/services/workouts/workoutChange';
import type {InMemoryServer} from '../InMemoryServer';

const CHANGES_PAGE_SIZE = 200;
const NEWEST_PAGE_SIZE = 50;

/** The real server recalculates what follows from an edit, as the app does. */
function applyEdit(server: InMemoryServer, {workoutId, workout, editTimes}: WorkoutMutation) {
  if (!editTimes) {
    return workout;
  }
  const track = server.tracks.get(workoutId);
  const edit = pick(workout, Object.keys(editTimes));
  return buildWorkoutChange(
    server.workouts.get(workoutId),
    edit,
    track && decodeTrack(track),
    server.user,
  ).fields;
}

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
    baseUpdatedAt: updatedAt,
    editedAt: {},
    trackVersion: 0,
    suggestedTrim: null,
    ...server.workouts.get(workoutId),
    ...(mutation.kind === 'edit' ? applyEdit(server, mutation) : mutation.workout),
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
  server.setHandler('GET /progress', () => ({
    fitness: null,
    steadySpeed: {referenceHr: null, runCount: 0, weeks: [], trends: []},
    yearBests: [],
    estimatedEfforts: {},
  }));
  server.setHandler('GET /progress/map', () => ({workoutIds: []}));
  server.setHandler('GET /workouts/:workoutId/track', ({pathParams}) =>
    server.tracks.get(pathParams.workoutId),
  );
}
