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
  shareTextFile(file: SharedFile, text: string): Promise<void>;
  shareDownloadedFile(file: SharedFile, download: FileDownload): Promise<void>;
}
