import type {ColumnarTrack} from '../../domain/track/trackPoint';
import type {ApiClient} from './apiClient';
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
  const response = await api.post<Schemas['SyncResponse']>(
    '/workouts/sync',
    {mutations},
    {timeout: TRACK_TRANSFER_TIMEOUT_MS},
  );
  return response.data.results;
}

export async function fetchChanges(api: ApiClient, afterRevision: number): Promise<WorkoutChanges> {
  return (await api.get<WorkoutChanges>('/workouts/changes', {params: {afterRevision}})).data;
}

export async function fetchNewestWorkouts(api: ApiClient): Promise<ServerWorkout[]> {
  return (await api.get<ServerWorkout[]>('/workouts/newest')).data;
}

export async function fetchTrack(api: ApiClient, workoutId: string): Promise<ColumnarTrack> {
  const config = {timeout: TRACK_TRANSFER_TIMEOUT_MS};
  return (await api.get<ColumnarTrack>(`/workouts/${workoutId}/track`, config)).data;
}
