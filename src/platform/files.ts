import {attempt, isError} from 'lodash';

const MAX_FILE_NAME_LENGTH = 255;

export interface PickedFile {
  name: string;
  /** Null when the file's provider does not say. */
  sizeBytes: number | null;
  /** A multipart body that refers to the file, whose content never enters JavaScript. */
  buildFormData(fieldName: string): FormData;
}

export interface SharedFile {
  name: string;
  mimeType: string;
}

export interface FileDownload {
  url: string;
  headers: Record<string, string>;
}

/** The share methods open the system share sheet, and also resolve when it is dismissed. */
export interface Files {
  /** Empty when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /** A file that the share sheet or a file manager has handed over. */
  openFile(uri: string): PickedFile;
  shareTextFile(file: SharedFile, text: string): Promise<void>;
  shareDownloadedFile(file: SharedFile, download: FileDownload): Promise<void>;
  /** Deletes the app's own copies of the files and images that it has shared. */
  deleteSharedFiles(): Promise<void>;
}

/** Android's main activity adds the display name as the fragment, since its URIs are often ids. */
export function getUriFileName(uri: string): string {
  const encodedName = uri.split(/[/#]/).pop() || 'file';
  const name = attempt(decodeURIComponent, encodedName);
  return (isError(name) ? encodedName : name).slice(-MAX_FILE_NAME_LENGTH);
}
