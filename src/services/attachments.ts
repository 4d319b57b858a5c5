import type { FileStore } from '@/platform/fileStore';

import { buildApiUrl, getAuthorizationHeaders } from './client';
import type { AttachmentSummary } from './generated';

export type AttachmentFile = Omit<AttachmentSummary, 'fieldKey'>;

/** Returns a local URI of `attachment`: that of the draft's own copy, else that of a download. */
export async function getAttachmentUri(
  fileStore: FileStore,
  { id, name }: AttachmentFile,
): Promise<string> {
  const keptUri = await fileStore.getKeptFileUri(id);
  return (
    keptUri ??
    fileStore.downloadFile({
      fileId: id,
      name,
      url: buildApiUrl(`/attachments/${id}`),
      headers: getAuthorizationHeaders(),
    })
  );
}

export function isImage({ mimeType }: AttachmentFile): boolean {
  return mimeType.startsWith('image/');
}

export function isPdf({ mimeType }: AttachmentFile): boolean {
  return mimeType === 'application/pdf';
}
