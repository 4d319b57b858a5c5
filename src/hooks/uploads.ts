import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { usePlatform } from '@/platform/PlatformProvider';
import { isNotFoundError } from '@/services/ApiError';
import { deleteAttachment } from '@/services/uploads';
import { UploadQueue, type Upload } from '@/stores/uploadQueue';

import { useIsOnline } from './useIsOnline';

/** Runs `queue` while the caller is mounted and the server is reachable. */
export function useRunUploads(queue: UploadQueue): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    queue.resume();
    return () => queue.pause();
  }, [queue, isOnline]);
}

/** Returns the state of all uploads together. Only `complete` allows a submission. */
export function useUploadStatus(queue: UploadQueue): 'complete' | 'uploading' | 'failed' {
  return useStore(queue.store, ({ uploads, errors }) => {
    if (Object.keys(errors).length > 0) return 'failed';
    return uploads.every((upload) => upload.isUploaded) ? 'complete' : 'uploading';
  });
}

async function deleteAttachmentIfStored(attachmentId: string): Promise<void> {
  await deleteAttachment(attachmentId).catch((error: unknown) => {
    if (!isNotFoundError(error)) throw error;
  });
}

/** Returns the running queue of a leave request. */
export function useLeaveUploads(requestId: string, initialUploads: Upload[]): UploadQueue {
  const { fileStore } = usePlatform();
  const [queue] = useState(
    () =>
      new UploadQueue(
        { type: 'leave', id: requestId, beforeRemove: deleteAttachmentIfStored },
        fileStore,
        initialUploads,
      ),
  );
  useRunUploads(queue);
  return queue;
}
