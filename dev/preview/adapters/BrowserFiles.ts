import axios from 'axios';

import {
  type FileDownload,
  type Files,
  getUriFileName,
  type PickedFile,
  type SharedFile,
} from '../../../src/platform/files';

function convertToPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    buildFormData(fieldName) {
      const formData = new FormData();
      formData.append(fieldName, file);
      return formData;
    },
  };
}

/** Empty when the user cancels. */
export function openFileDialog(options: {multiple: boolean; accept?: string}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {type: 'file', ...options});
  return new Promise(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function saveFile(file: SharedFile, content: Blob | string): void {
  const href = URL.createObjectURL(new Blob([content], {type: file.mimeType}));
  Object.assign(document.createElement('a'), {href, download: file.name}).click();
  URL.revokeObjectURL(href);
}

/** Picks with the browser's file dialog, and saves a download in place of the share sheet. */
export class BrowserFiles implements Files {
  async pickFiles(): Promise<PickedFile[]> {
    return (await openFileDialog({multiple: true})).map(convertToPickedFile);
  }

  /** A page cannot read a file by its URI, so the file is empty. */
  openFile(uri: string): PickedFile {
    return convertToPickedFile(new File([], getUriFileName(uri)));
  }

  async shareTextFile(file: SharedFile, text: string): Promise<void> {
    saveFile(file, text);
  }

  async shareDownloadedFile(file: SharedFile, {url, headers}: FileDownload): Promise<void> {
    saveFile(file, (await axios.get<Blob>(url, {headers, responseType: 'blob'})).data);
  }

  /** The page keeps no copy of a download. */
  async deleteSharedFiles(): Promise<void> {}
}
