import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { invalidateLeaveRequest } from '@/cache/invalidation';
import type { DateRange, LeavePeriod, LeaveRequestDetail, LeaveScope } from '@/services/generated';
import {
  fetchDelegateOffer,
  fetchLeaveBalances,
  fetchLeaveCalendar,
  fetchLeaveOverview,
  fetchLeaveRequest,
  fetchLeaveRequestCalendar,
  fetchLeaveRequests,
  previewLeave,
  type LeaveListFilters,
} from '@/services/leave';

import { queryKeys } from './queryKeys';
import { usePagedQuery } from './usePagedQuery';

export function useLeaveOverview() {
  return useQuery({
    queryKey: queryKeys.leaveOverview,
    queryFn: fetchLeaveOverview,
  });
}

export function useLeaveBalances(year: number, { enabled }: { enabled: boolean }) {
  return useQuery({
    queryKey: queryKeys.leaveBalances(year),
    queryFn: () => fetchLeaveBalances(year),
    enabled,
  });
}

export function useDelegateOffer() {
  return useQuery({ queryKey: queryKeys.delegateOffer, queryFn: fetchDelegateOffer });
}

export function useLeaveCalendar(scope: LeaveScope, range: DateRange) {
  return useQuery({
    queryKey: queryKeys.leaveCalendar({ scope, ...range }),
    queryFn: () => fetchLeaveCalendar(scope, range),
  });
}

/** Sends no request while `period` is null. */
export function useLeavePreview(period: LeavePeriod | null) {
  return useQuery({
    queryKey: queryKeys.leavePreview({ period }),
    queryFn: period ? () => previewLeave(period) : skipToken,
    meta: { persist: false },
  });
}

export function useLeaveRequest(requestId: string) {
  return useQuery({
    queryKey: queryKeys.leaveRequest(requestId),
    queryFn: () => fetchLeaveRequest(requestId),
  });
}

export function useLeaveRequestCalendar(requestId: string) {
  return useQuery({
    queryKey: queryKeys.leaveCalendar({ requestId }),
    queryFn: () => fetchLeaveRequestCalendar(requestId),
  });
}

export function useLeaveCache(requestId: string) {
  const queryClient = useQueryClient();

  function reloadRequest(): void {
    void invalidateLeaveRequest(queryClient, requestId);
  }

  /** Shows the response of a write at once, and refetches what depends on the request. */
  function storeRequest(request: LeaveRequestDetail): void {
    queryClient.setQueryData(queryKeys.leaveRequest(requestId), request);
    reloadRequest();
  }

  return { reloadRequest, storeRequest };
}

export function useLeaveList(filters: LeaveListFilters) {
  return usePagedQuery({
    queryKey: queryKeys.leaveList(filters),
    fetchPage: (cursor) => fetchLeaveRequests(filters, cursor),
    meta: { persist: !filters.searchText },
  });
}
