import { apiClient } from './client';

// Long enough for 15 MB at about 0.4 Mbit/s.
const UPLOAD_TIMEOUT_MS = 5 * 60 * 1000;

interface UploadOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Sends the multipart `body`. Repeating an attachment id stores no second file. */
export async function uploadAttachment(
  body: FormData,
  { signal, onProgress }: UploadOptions,
): Promise<void> {
  await apiClient.post('/attachments', body, {
    // The transport appends the boundary.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}

export async function deleteAttachment(attachmentId: string): Promise<void> {
  await apiClient.delete(`/attachments/${attachmentId}`);
}
