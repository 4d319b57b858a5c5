import { useQuery } from '@tanstack/react-query';

import { usePlatform } from '@/platform/PlatformProvider';
import { getAttachmentUri, type AttachmentFile } from '@/services/attachments';

import { queryKeys } from './queryKeys';

/** Options for a query that reads the device's files: it runs offline and is never persisted. */
export const LOCAL_FILE_QUERY_OPTIONS = {
  networkMode: 'always',
  meta: { persist: false },
  // A file can be deleted at any time, so each mount resolves it again.
  staleTime: 0,
  gcTime: 0,
} as const;

export function useAttachmentUri(attachment: AttachmentFile) {
  const { fileStore } = usePlatform();
  return useQuery({
    ...LOCAL_FILE_QUERY_OPTIONS,
    queryKey: queryKeys.attachmentUri(attachment.id),
    queryFn: () => getAttachmentUri(fileStore, attachment),
    refetchOnReconnect: (query) => query.state.status === 'error',
  });
}
