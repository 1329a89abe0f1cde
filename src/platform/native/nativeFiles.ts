import {
  CachesDirectoryPath,
  downloadFile,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import Share from 'react-native-share';

import {type Files, getUriFileName, type PickedFile, type SharedFile} from '../files';

const DOWNLOAD_READ_TIMEOUT_MS = 60_000;
const SHARED_FILE_NAME_PATTERN = /\.(gpx|png|zip)$/;

function convertToPickedFile({
  uri,
  name,
  size,
}: Pick<DocumentPickerResponse, 'uri' | 'name' | 'size'>): PickedFile {
  return {
    name: name ?? 'file',
    sizeBytes: size,
    buildFormData(fieldName) {
      const formData = new FormData();
      // Android refuses a file part without a type.
      const filePart = {uri, name: fieldName, type: 'application/octet-stream'};
      // dev/ checks this file against the DOM's FormData, which lacks React Native's file parts.
      formData.append(fieldName, filePart as unknown as Blob);
      return formData;
    },
  };
}

/** On Android, react-native-share can only hand over the app's files from this directory. */
function buildCachePath(file: SharedFile): string {
  return `${CachesDirectoryPath}/${file.name}`;
}

async function shareCachedFile(file: SharedFile): Promise<void> {
  const url = `file://${encodeURI(buildCachePath(file))}`;
  await Share.open({url, type: file.mimeType, failOnCancel: false});
}

export const nativeFiles: Files = {
  async pickFiles() {
    try {
      // Neither system has a registered type for FIT or TCX, so every file can be picked.
      return (await pick({allowMultiSelection: true})).map(convertToPickedFile);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },

  openFile: uri =>
    convertToPickedFile({uri: uri.replace(/#.*/, ''), name: getUriFileName(uri), size: null}),

  async shareTextFile(file, text) {
    await writeFile(buildCachePath(file), text, 'utf8');
    await shareCachedFile(file);
  },

  async shareDownloadedFile(file, {url, headers}) {
    const {statusCode} = await downloadFile({
      fromUrl: url,
      toFile: buildCachePath(file),
      headers,
      readTimeout: DOWNLOAD_READ_TIMEOUT_MS,
    }).promise;
    if (statusCode !== 200) {
      throw new Error(`the download's statusCode must be 200, got ${statusCode}`);
    }
    await shareCachedFile(file);
  },

  async deleteSharedFiles() {
    const names = await readdir(CachesDirectoryPath);
    for (const name of names.filter(item => SHARED_FILE_NAME_PATTERN.test(item))) {
      await unlink(`${CachesDirectoryPath}/${name}`);
    }
  },
};
