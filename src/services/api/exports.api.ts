import type {ApiClient} from './apiClient';
import {buildRequest, sendRequest} from './requests';
import type {Schemas} from './schemas';

const GPX_TIMEOUT_MS = 120_000;

export type AccountExport = Schemas['AccountExportResponse'];
export type GpxResource = 'workouts' | 'routes';

const GPX_CONFIG = {responseType: 'text', timeout: GPX_TIMEOUT_MS} as const;

export async function fetchGpx(api: ApiClient, resource: GpxResource, id: string): Promise<string> {
  const request =
    resource === 'workouts'
      ? buildRequest('GET /workouts/{workout_id}/gpx', {path: {workout_id: id}})
      : buildRequest('GET /routes/{route_id}/gpx', {path: {route_id: id}});
  return (await api.request<string>({...request, ...GPX_CONFIG})).data;
}

export function requestAccountExport(api: ApiClient): Promise<AccountExport> {
  return sendRequest(api, 'POST /me/export', {});
}

export function fetchAccountExport(api: ApiClient): Promise<AccountExport | null> {
  return sendRequest(api, 'GET /me/export', {});
}

export function buildAccountArchiveUrl(api: ApiClient): string {
  return api.getUri(buildRequest('GET /me/export/archive', {}));
}
