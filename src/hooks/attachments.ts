import { useQuery } from '@tanstack/react-query';

import { usePlatform } from '@/platform/PlatformProvider';
import { getAttachmentUri, type AttachmentFile } from '@/services/attachments';

/** Options for a query that reads the device's files: it runs offline and is never persisted. */
export const LOCAL_FILE_QUERY_OPTIONS = {
  networkMode: 'always',
  meta: { persist: false },
  // A file can be deleted at any time, so each mount resolves it again.
  staleTime: 0,
  gcTime: 0,
  refetchOnWindowFocus: false,
} as const;

export function useAttachmentUri(attachment: AttachmentFile) {
  const { fileStore } = usePlatform();
  return useQuery({
    ...LOCAL_FILE_QUERY_OPTIONS,
    queryKey: ['attachments', attachment.id, 'uri'],
    queryFn: () => getAttachmentUri(fileStore, attachment),
    refetchOnReconnect: (query) => query.state.status === 'error',
  });
}
