import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { invalidateKeys } from '@/cache/invalidation';
import { isTransientError } from '@/services/ApiError';
import { decideStep } from '@/services/flows';
import { fetchInboxPage, type InboxFilters, type InboxItem } from '@/services/inbox';
import { decideLeaveRequest } from '@/services/leave';

import { queryKeys } from './queryKeys';
import { usePagedQuery } from './usePagedQuery';

export function useInbox(filters: InboxFilters) {
  return usePagedQuery({
    queryKey: queryKeys.inboxList(filters),
    fetchPage: (cursor) => fetchInboxPage({ ...filters, cursor }),
    meta: { persist: !filters.searchText },
  });
}

export type ApprovalResult = { isApproved: true } | { isApproved: false; error: unknown };

/** Keyed by item id. An item without a result was not sent. */
type ApprovalResults = Record<string, ApprovalResult>;

const APPROVAL = { action: 'approve' } as const;

function approveItem(item: InboxItem): Promise<unknown> {
  if (item.kind === 'leave') return decideLeaveRequest(item.leave, APPROVAL);
  const { currentStep } = item.flow;
  if (!currentStep) throw new Error(`Inbox flow ${item.id} has no currentStep`);
  return decideStep({ flowId: item.id, stepId: currentStep.id }, APPROVAL);
}

/** Stops at the first transient error, because each further request would wait for its timeout. */
async function approveItems(items: InboxItem[]): Promise<ApprovalResults> {
  const results: ApprovalResults = {};
  for (const item of items) {
    try {
      await approveItem(item);
      results[item.id] = { isApproved: true };
    } catch (error) {
      results[item.id] = { isApproved: false, error };
      if (isTransientError(error)) break;
    }
  }
  return results;
}

function invalidateDecidedItems(queryClient: QueryClient): Promise<void> {
  return invalidateKeys(queryClient, [
    queryKeys.inbox,
    queryKeys.dashboard,
    queryKeys.flowLists,
    queryKeys.flowDetails,
    queryKeys.leaveSummaries,
    queryKeys.leaveRequests,
  ]);
}

/** Approves several inbox items. The mutation succeeds with one result per item that was sent. */
export function useBulkApproval() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: approveItems,
    onSettled: () => void invalidateDecidedItems(queryClient),
  });
}
