import type {PickedFile} from '../../platform/files';
import type {ApiClient} from './apiClient';
import type {Schemas} from './schemas';

export type FileImport = Schemas['ImportResponse'];
export type ImportItem = Schemas['ImportItemResponse'];
export type ImportOutcome = ImportItem['outcome'];
export type RunningForm = Schemas['RunningFormResponse'];

export const IMPORT_ITEM_PAGE_SIZE = 30;

export async function uploadImport(
  api: ApiClient,
  file: PickedFile,
  onProgress: (fraction: number) => void,
): Promise<void> {
  await api.post('/imports', file.buildFormData('file'), {
    params: {fileName: file.name},
    // An archive of several years takes many minutes.
    timeout: 0,
    onUploadProgress: event => onProgress(event.progress ?? 0),
  });
}

export async function fetchImports(api: ApiClient): Promise<FileImport[]> {
  return (await api.get<FileImport[]>('/imports')).data;
}

export async function fetchImportItems(
  api: ApiClient,
  importId: string,
  page: {outcome: ImportOutcome; afterPosition: number},
): Promise<ImportItem[]> {
  const params = {...page, limit: IMPORT_ITEM_PAGE_SIZE};
  return (await api.get<ImportItem[]>(`/imports/${importId}/items`, {params})).data;
}

export async function fetchRunningForm(api: ApiClient, workoutId: string): Promise<RunningForm> {
  return (await api.get<RunningForm>(`/workouts/${workoutId}/running-form`)).data;
}
