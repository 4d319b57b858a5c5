import type { LocalFile } from './fileStore';

export interface ShareSheet {
  shareFile(file: Omit<LocalFile, 'sizeBytes'>): Promise<void>;
}
