import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { queryKeys } from '@/hooks/queryKeys';

/** Returns the keys of the detail of `flowId`, and of the lists and counts that can contain it. */
export function getFlowKeys(flowId: string): QueryKey[] {
  return [queryKeys.flow(flowId), queryKeys.flowLists, queryKeys.inbox, queryKeys.dashboard];
}

/** Returns the keys of the detail of `requestId`, and of everything that depends on its status. */
export function getLeaveRequestKeys(requestId: string): QueryKey[] {
  return [
    queryKeys.leaveRequest(requestId),
    queryKeys.leaveSummaries,
    queryKeys.delegations,
    queryKeys.inbox,
    queryKeys.dashboard,
  ];
}

/** Whether `query` awaits its first response from the server, as opposed to the device. */
function isFirstRequest({ state, options }: Query): boolean {
  return (
    state.fetchStatus === 'fetching' && state.data === undefined && options.networkMode !== 'always'
  );
}

export async function invalidateKeys(queryClient: QueryClient, keys: QueryKey[]): Promise<void> {
  await Promise.all(
    keys.map((queryKey) => {
      // Invalidation restarts a refetch but not a first request, whose response may be outdated too.
      void queryClient.cancelQueries({ queryKey, predicate: isFirstRequest });
      return queryClient.invalidateQueries({ queryKey });
    }),
  );
}

export function invalidateFlow(queryClient: QueryClient, flowId: string): Promise<void> {
  return invalidateKeys(queryClient, getFlowKeys(flowId));
}

export function invalidateLeaveRequest(queryClient: QueryClient, requestId: string): Promise<void> {
  return invalidateKeys(queryClient, getLeaveRequestKeys(requestId));
}
