import type {PickedFile} from '../../platform/files';
import type {ApiClient} from './apiClient';
import {sendRequest} from './requests';
import type {Schemas} from './schemas';

export type FileImport = Schemas['ImportResponse'];
export type ImportItem = Schemas['ImportItemResponse'];
export type ImportOutcome = ImportItem['outcome'];

export const IMPORT_ITEM_PAGE_SIZE = 30;

export async function uploadImport(
  api: ApiClient,
  file: PickedFile,
  onProgress: (fraction: number) => void,
): Promise<void> {
  await sendRequest(
    api,
    'POST /imports',
    {query: {fileName: file.name}},
    {
      data: file.buildFormData('file'),
      // An archive of several years takes many minutes.
      timeout: 0,
      onUploadProgress: event => onProgress(event.progress ?? 0),
    },
  );
}

export function fetchImports(api: ApiClient): Promise<FileImport[]> {
  return sendRequest(api, 'GET /imports', {});
}

export function fetchImportItems(
  api: ApiClient,
  importId: string,
  page: {outcome: ImportOutcome; afterPosition: number},
): Promise<ImportItem[]> {
  const query = {...page, limit: IMPORT_ITEM_PAGE_SIZE};
  return sendRequest(api, 'GET /imports/{import_id}/items', {path: {import_id: importId}, query});
}
