import type {ColumnarTrack} from '../../domain/track/trackPoint';
import type {ApiClient} from './apiClient';
import {sendRequest} from './requests';
import type {Schemas} from './schemas';

/** A long track is several megabytes, which takes minutes on a weak signal. */
const TRACK_TRANSFER_TIMEOUT_MS = 300_000;

export type ServerWorkout = Schemas['WorkoutResponse'];
export type WorkoutMutation = Schemas['SyncRequest']['mutations'][number];
export type MutationResult = Schemas['SyncResponse']['results'][number];
export type WorkoutChanges = Schemas['WorkoutChanges'];
export type Tombstone = Schemas['Tombstone'];

export async function pushMutations(
  api: ApiClient,
  mutations: WorkoutMutation[],
): Promise<MutationResult[]> {
  const config = {timeout: TRACK_TRANSFER_TIMEOUT_MS};
  return (await sendRequest(api, 'POST /workouts/sync', {body: {mutations}}, config)).results;
}

export function fetchChanges(api: ApiClient, afterRevision: number): Promise<WorkoutChanges> {
  return sendRequest(api, 'GET /workouts/changes', {query: {afterRevision}});
}

export function fetchNewestWorkouts(api: ApiClient): Promise<ServerWorkout[]> {
  return sendRequest(api, 'GET /workouts/newest', {});
}

export function fetchTrack(api: ApiClient, workoutId: string): Promise<ColumnarTrack> {
  const config = {timeout: TRACK_TRANSFER_TIMEOUT_MS};
  return sendRequest(
    api,
    'GET /workouts/{workout_id}/track',
    {path: {workout_id: workoutId}},
    config,
  );
}
