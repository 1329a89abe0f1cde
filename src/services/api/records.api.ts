import type {ApiClient} from './apiClient';
import type {Schemas} from './schemas';

export type Records = Schemas['RecordsResponse'];

export async function fetchRecords(api: ApiClient): Promise<Records> {
  return (await api.get<Records>('/records')).data;
}
