import type { FlowSummary, LeaveRequestSummary } from '@/services/generated';

export type TeamRequest = FlowSummary | LeaveRequestSummary;

interface LoadedPages {
  data: TeamRequest[] | undefined;
  hasNextPage: boolean;
}

export function isFlow(request: TeamRequest): request is FlowSummary {
  return 'formId' in request;
}

/** The server lists flows by their last change and leave by its first day, latest first. */
function getSortTime(request: TeamRequest): number {
  return Date.parse(isFlow(request) ? request.updatedAt : request.start);
}

/** Returns the time before which `list` may have requests that are not loaded yet. */
function getLoadedBoundary({ data, hasNextPage }: LoadedPages): number {
  const lastRequest = data?.at(-1);
  return hasNextPage && lastRequest ? getSortTime(lastRequest) : -Infinity;
}

/**
 * Merges paged lists, latest first. Requests older than a list's unloaded part are held back, so
 * that a next page only appends rows. `limitingList` is the list whose next page releases them.
 */
export function mergeTeamRequests<List extends LoadedPages>(lists: List[]) {
  const boundary = Math.max(...lists.map(getLoadedBoundary));
  const requests = lists
    .flatMap((list) => list.data ?? [])
    .filter((request) => getSortTime(request) >= boundary)
    .sort((first, second) => getSortTime(second) - getSortTime(first));
  const limitingList = lists.find(
    (list) => list.hasNextPage && getLoadedBoundary(list) === boundary,
  );
  return { requests, limitingList };
}
