/** A file on the device. Never persist `uri`: iOS moves the app's directory on each update. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface DownloadRequest {
  fileId: string;
  name: string;
  url: string;
  headers: Record<string, string>;
}

export interface FileStore {
  /** Copies a temporary file to storage that survives a restart, under `fileId`. */
  keepFile(fileId: string, file: LocalFile): Promise<void>;
  /** Returns the current URI of a kept file, or null if there is none. */
  getKeptFileUri(fileId: string): Promise<string | null>;
  deleteKeptFile(fileId: string): Promise<void>;
  deleteKeptFiles(): Promise<void>;

  /** Returns the URI of the cached copy, and downloads it first if there is none. */
  downloadFile(request: DownloadRequest): Promise<string>;
  /** Writes `base64` to a temporary file. */
  createTemporaryFile(name: string, mimeType: string, base64: string): Promise<LocalFile>;
  /** Deletes downloads, exported PDFs and picker results. Kept files remain. */
  deleteTemporaryFiles(): Promise<void>;

  /** Adds `file` to a multipart body as the part named `partName`. */
  appendToFormData(
    formData: FormData,
    partName: string,
    file: Omit<LocalFile, 'sizeBytes'>,
  ): Promise<void>;
  readBase64(uri: string): Promise<string>;
  /** Rejects if the file is not an image that the device can decode. */
  verifyImage(uri: string): Promise<void>;
  /** Reads a text asset of the app, given the value of its import. */
  readAssetText(assetModule: number): Promise<string>;
}
