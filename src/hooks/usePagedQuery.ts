import { useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  enabled?: boolean;
  meta?: { persist: boolean };
}

function selectItems<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** An infinite query over a cursor-paged route. Its `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>({ fetchPage, ...options }: PagedQueryOptions<Item>) {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: selectItems<Item>,
  });
}
