import type { PagedQueryState } from '@/components/composites/queryState';
import { useFlowList } from '@/hooks/flows';
import { useLeaveList } from '@/hooks/leave';
import type { InboxKind } from '@/services/generated';

import { mergeTeamRequests } from '../teamRequests';

export type ManagementTab = 'pending' | 'completed';

interface TeamFilters {
  tab: ManagementTab;
  kind: InboxKind | undefined;
  searchText: string | undefined;
}

/** Presents the team's flows and leave requests as one paged list. */
export function useTeamRequests({ tab, kind, searchText }: TeamFilters) {
  const isPending = tab === 'pending';
  const listsByKind = {
    flow: useFlowList({
      scope: 'team',
      status: isPending ? ['pending'] : ['completed', 'rejected', 'cancelled'],
      searchText,
    }),
    leave: useLeaveList({
      scope: 'team',
      status: isPending ? 'pending' : 'finished',
      searchText,
    }),
  };
  const lists = kind ? [listsByKind[kind]] : Object.values(listsByKind);
  const isLoaded = lists.every((list) => list.data !== undefined);
  const { requests, limitingList } = mergeTeamRequests(lists);

  const query: PagedQueryState = {
    data: isLoaded ? requests : undefined,
    isError: lists.some((list) => list.isError),
    dataUpdatedAt: Math.min(...lists.map((list) => list.dataUpdatedAt)),
    refetch: () => Promise.all(lists.map((list) => list.refetch())),
    hasNextPage: limitingList?.hasNextPage,
    isFetchingNextPage: limitingList?.isFetchingNextPage,
    isFetchNextPageError: limitingList?.isFetchNextPageError,
    fetchNextPage: limitingList?.fetchNextPage,
  };
  return { query, requests: isLoaded ? requests : [] };
}
