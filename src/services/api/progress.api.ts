import type {ApiClient} from './apiClient';
import {sendRequest} from './requests';
import type {Schemas} from './schemas';

export type Progress = Schemas['ProgressResponse'];
export type FitnessProgress = Schemas['FitnessProgress'];
export type SteadySpeedProgress = Schemas['SteadySpeedProgress'];
export type Trend = Schemas['Trend'];
export type WeekValue = Schemas['WeekValue'];

export function fetchProgress(api: ApiClient): Promise<Progress> {
  return sendRequest(api, 'GET /progress', {});
}

export function fetchRunMap(api: ApiClient): Promise<Schemas['RunMapResponse']> {
  return sendRequest(api, 'GET /progress/map', {});
}
