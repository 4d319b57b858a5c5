/** The part of a TanStack Query result that layouts and lists read. */
export interface QueryState {
  data: unknown;
  isError: boolean;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

export interface PagedQueryState extends QueryState {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}
