import { useQuery, useQueryClient } from '@tanstack/react-query';

import { invalidateFlow } from '@/cache/invalidation';
import { fetchFlow } from '@/services/flowDetail';
import type { FlowDetail } from '@/services/generated';

import { queryKeys } from './queryKeys';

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
