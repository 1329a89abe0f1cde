import type {ApiClient} from './apiClient';
import type {Schemas} from './schemas';

const GPX_TIMEOUT_MS = 120_000;

export type AccountExport = Schemas['AccountExportResponse'];
export type GpxResource = 'workouts' | 'routes';

export async function fetchGpx(api: ApiClient, resource: GpxResource, id: string): Promise<string> {
  const config = {responseType: 'text', timeout: GPX_TIMEOUT_MS} as const;
  return (await api.get<string>(`/${resource}/${id}/gpx`, config)).data;
}

export async function requestAccountExport(api: ApiClient): Promise<AccountExport> {
  return (await api.post<AccountExport>('/me/export')).data;
}

export async function fetchAccountExport(api: ApiClient): Promise<AccountExport | null> {
  return (await api.get<AccountExport | null>('/me/export')).data;
}

export function buildAccountArchiveUrl(api: ApiClient): string {
  return api.getUri({url: '/me/export/archive'});
}
