import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { queryKeys } from '@/hooks/queryKeys';

export async function invalidateKeys(queryClient: QueryClient, keys: QueryKey[]): Promise<void> {
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** Refetches the detail of `flowId` and the lists and counts that can contain it. */
export function invalidateFlow(queryClient: QueryClient, flowId: string): Promise<void> {
  return invalidateKeys(queryClient, [
    queryKeys.flow(flowId),
    queryKeys.flowLists,
    queryKeys.inbox,
    queryKeys.dashboard,
  ]);
}

/** Refetches the detail of `requestId` and the balances, lists and counts that depend on it. */
export function invalidateLeaveRequest(queryClient: QueryClient, requestId: string): Promise<void> {
  return invalidateKeys(queryClient, [
    queryKeys.leaveRequest(requestId),
    queryKeys.leaveSummaries,
    queryKeys.delegations,
    queryKeys.inbox,
    queryKeys.dashboard,
  ]);
}
