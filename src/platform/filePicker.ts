import type { LocalFile } from './fileStore';

export type PickResult =
  { status: 'picked'; files: LocalFile[] } | { status: 'cancelled' } | { status: 'denied' };

/** Picked files are temporary (see `FileStore.keepFile`). Photos are upright JPEGs. */
export interface FilePicker {
  takePhoto(): Promise<PickResult>;
  pickPhotos(options: { maxCount: number }): Promise<PickResult>;
  /** The system picker has no count limit, so the caller checks the number of files. */
  pickDocuments(options: { mimeTypes: string[]; allowsMultiple: boolean }): Promise<PickResult>;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSettings(): Promise<void>;
}
