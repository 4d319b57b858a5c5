import { useQuery, useQueryClient } from '@tanstack/react-query';

import { invalidateFlow } from '@/cache/invalidation';
import { fetchFlow, fetchFlowPage, type FlowFilters } from '@/services/flows';
import type { FlowDetail } from '@/services/generated';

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

export function useFlow(flowId: string) {
  return useQuery({ queryKey: queryKeys.flow(flowId), queryFn: () => fetchFlow(flowId) });
}

export function useFlowCache() {
  const queryClient = useQueryClient();

  function reloadFlow(flowId: string): void {
    void invalidateFlow(queryClient, flowId);
  }

  /** Shows the response of a write at once, and refetches the lists that contain the flow. */
  function storeFlow(flow: FlowDetail): FlowDetail {
    queryClient.setQueryData(queryKeys.flow(flow.id), flow);
    reloadFlow(flow.id);
    return flow;
  }

  return { reloadFlow, storeFlow };
}
