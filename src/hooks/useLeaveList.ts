import { fetchLeaveRequests, type LeaveListFilters } from '@/services/leave';

import { queryKeys } from './queryKeys';
import { usePagedQuery } from './usePagedQuery';

export function useLeaveList(filters: LeaveListFilters) {
  return usePagedQuery({
    queryKey: queryKeys.leaveList(filters),
    fetchPage: (cursor) => fetchLeaveRequests(filters, cursor),
    meta: { persist: !filters.searchText },
  });
}
