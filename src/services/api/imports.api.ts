import type {PickedFile} from '../../platform/files';
import type {ApiClient} from './apiClient';
import {sendRequest} from './requests';
import type {Schemas} from './schemas';

export type FileImport = Schemas['ImportResponse'];
export type ImportItem = Schemas['ImportItemResponse'];
/** The server counts a duplicate as skipped. The report keeps the two apart. */
export type ImportOutcome = ImportItem['outcome'] | 'duplicate';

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
  {outcome, afterPosition}: {outcome: ImportOutcome; afterPosition: number},
): Promise<ImportItem[]> {
  const query = {
    outcome: outcome === 'duplicate' ? 'skipped' : outcome,
    isDuplicate: outcome === 'duplicate',
    afterPosition,
    limit: IMPORT_ITEM_PAGE_SIZE,
  };
  return sendRequest(api, 'GET /imports/{import_id}/items', {path: {import_id: importId}, query});
}
