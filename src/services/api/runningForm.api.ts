import type {ApiClient} from './apiClient';
import {sendRequest} from './requests';
import type {Schemas} from './schemas';

export type RunningForm = Schemas['RunningFormResponse'];

export function fetchRunningForm(api: ApiClient, workoutId: string): Promise<RunningForm> {
  return sendRequest(api, 'GET /workouts/{workout_id}/running-form', {
    path: {workout_id: workoutId},
  });
}
