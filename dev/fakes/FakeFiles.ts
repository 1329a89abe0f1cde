import {
  type FileDownload,
  type Files,
  getUriFileName,
  type PickedFile,
  type SharedFile,
} from '../../src/platform/files';

export class FakeFiles implements Files {
  /** What the user chooses in the picker. */
  selection: Pick<PickedFile, 'name' | 'sizeBytes'>[] = [];
  readonly sharedFiles: (SharedFile & {content: string | FileDownload})[] = [];

  async pickFiles(): Promise<PickedFile[]> {
    return this.selection.map(file => ({...file, buildFormData: () => new FormData()}));
  }

  openFile(uri: string): PickedFile {
    return {name: getUriFileName(uri), sizeBytes: null, buildFormData: () => new FormData()};
  }

  async shareTextFile(file: SharedFile, text: string): Promise<void> {
    this.sharedFiles.push({...file, content: text});
  }

  async shareDownloadedFile(file: SharedFile, download: FileDownload): Promise<void> {
    this.sharedFiles.push({...file, content: download});
  }

  async deleteSharedFiles(): Promise<void> {
    this.sharedFiles.length = 0;
  }
}
