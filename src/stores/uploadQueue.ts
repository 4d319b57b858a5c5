import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import type { FileStore, LocalFile } from '@/platform/fileStore';
import { isTransientError } from '@/services/ApiError';
import { uploadAttachment } from '@/services/uploads';

/** A file that the user attached. The device keeps its content under `id`. */
export interface Upload extends Omit<LocalFile, 'uri'> {
  id: string;
  fieldKey: string | null;
  isUploaded: boolean;
}

interface UploadOwner {
  type: 'flow' | 'leave';
  id: string;
  /** If it rejects, the upload fails with its error. */
  beforeUpload?: () => Promise<void>;
  /** If it rejects, the file stays attached. */
  beforeRemove?: (attachmentId: string) => Promise<void>;
}

interface UploadQueueState {
  uploads: Upload[];
  /** The reason of each failed upload, by id. */
  errors: Record<string, unknown>;
  /** The upload in progress. */
  transfer: { id: string; fraction: number } | null;
}

export class MissingFileError extends Error {}

/** Uploads the attachments of one flow or leave request, one at a time. It starts paused. */
export class UploadQueue {
  readonly store;
  private isPaused = true;
  private abortController = new AbortController();

  constructor(
    private readonly owner: UploadOwner,
    private readonly fileStore: FileStore,
    uploads: Upload[] = [],
  ) {
    this.store = createStore<UploadQueueState>(() => ({ uploads, errors: {}, transfer: null }));
  }

  get uploads(): Upload[] {
    return this.store.getState().uploads;
  }

  /** Rejects, and attaches nothing, if the device cannot keep a copy of `file`. */
  async addFile(file: LocalFile, fieldKey: string | null): Promise<void> {
    const id = randomUUID();
    await this.fileStore.keepFile(id, file);
    const { name, mimeType, sizeBytes } = file;
    const upload = { id, fieldKey, name, mimeType, sizeBytes, isUploaded: false };
    this.store.setState({ uploads: [...this.uploads, upload] });
    void this.uploadNext();
  }

  async removeFile(id: string): Promise<void> {
    await this.owner.beforeRemove?.(id);
    if (this.store.getState().transfer?.id === id) {
      this.abortController.abort();
    }
    this.store.setState({ uploads: this.uploads.filter((upload) => upload.id !== id) });
    this.clearError(id);
    await this.fileStore.deleteKeptFile(id);
  }

  /** Queues a file again, after a failure or because the server no longer has it. */
  retryUpload(id: string): void {
    this.setIsUploaded(id, false);
    this.clearError(id);
    void this.uploadNext();
  }

  /** Starts the queued uploads, and retries those that failed because of the connection. */
  resume(): void {
    this.isPaused = false;
    for (const [id, error] of Object.entries(this.store.getState().errors)) {
      if (isTransientError(error)) this.clearError(id);
    }
    void this.uploadNext();
  }

  /** Cancels the upload in progress, which stays queued. */
  pause(): void {
    this.isPaused = true;
    this.abortController.abort();
  }

  private async uploadNext(): Promise<void> {
    const { errors, transfer } = this.store.getState();
    const upload = this.uploads.find(({ id, isUploaded }) => !isUploaded && !(id in errors));
    if (this.isPaused || transfer || !upload) return;

    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const setProgress = (fraction: number) =>
      this.store.setState({ transfer: { id: upload.id, fraction } });
    setProgress(0);
    try {
      const body = await this.createRequestBody(upload);
      await this.owner.beforeUpload?.();
      await uploadAttachment(body, { signal, onProgress: setProgress });
      this.setIsUploaded(upload.id, true);
    } catch (error) {
      if (!signal.aborted) {
        this.store.setState((state) => ({ errors: { ...state.errors, [upload.id]: error } }));
      }
    }
    this.store.setState({ transfer: null });
    await this.uploadNext();
  }

  private async createRequestBody({ id, fieldKey, name, mimeType }: Upload): Promise<FormData> {
    const uri = await this.fileStore.getKeptFileUri(id);
    if (uri === null) {
      throw new MissingFileError(`The device has no kept file with id ${id}`);
    }
    const body = new FormData();
    body.append('id', id);
    body.append('ownerType', this.owner.type);
    body.append('ownerId', this.owner.id);
    if (fieldKey !== null) body.append('fieldKey', fieldKey);
    await this.fileStore.appendToFormData(body, 'file', { uri, name, mimeType });
    return body;
  }

  private setIsUploaded(id: string, isUploaded: boolean): void {
    this.store.setState({
      uploads: this.uploads.map((upload) =>
        upload.id === id ? { ...upload, isUploaded } : upload,
      ),
    });
  }

  private clearError(id: string): void {
    const { [id]: _clearedError, ...errors } = this.store.getState().errors;
    this.store.setState({ errors });
  }
}
