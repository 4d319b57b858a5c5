import { fetchFlowPage, type FlowFilters } from '@/services/flowLists';

import { queryKeys } from './queryKeys';
import { usePagedQuery } from './usePagedQuery';

export function useFlowList(filters: FlowFilters, { enabled = true } = {}) {
  return usePagedQuery({
    queryKey: queryKeys.flowList(filters),
    fetchPage: (cursor) => fetchFlowPage(filters, cursor),
    meta: { persist: !filters.searchText },
    enabled,
  });
}
