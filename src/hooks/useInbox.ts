import { fetchInboxPage, type InboxFilters } from '@/services/inbox';

import { queryKeys } from './queryKeys';
import { usePagedQuery } from './usePagedQuery';

export function useInbox(filters: InboxFilters) {
  return usePagedQuery({
    queryKey: queryKeys.inboxList(filters),
    fetchPage: (cursor) => fetchInboxPage({ ...filters, cursor }),
    meta: { persist: !filters.searchText },
  });
}
