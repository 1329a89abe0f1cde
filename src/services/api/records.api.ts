import type {ApiClient} from './apiClient';
import {sendRequest} from './requests';
import type {Schemas} from './schemas';

export type Records = Schemas['RecordsResponse'];

export function fetchRecords(api: ApiClient): Promise<Records> {
  return sendRequest(api, 'GET /records', {});
}
