import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem } from 'react-native';

import { Banner } from './Banner';
import { CardSkeletons } from './CardSkeletons';
import { QueryFallback } from './QueryFallback';
import type { PagedQueryState } from './queryState';
import { useContentStyle } from './useContentStyle';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> {
  /** An infinite query, or a plain query for a list with a single page. */
  query: PagedQueryState;
  items: readonly Item[];
  renderItem: ListRenderItem<Item>;
  /** Defaults to the item's `id`. */
  keyExtractor?: (item: Item) => string;
  /** Shown when the query has loaded and `items` is empty. */
  empty: ReactElement;
  skeleton?: ReactNode;
  /** Scrolls with the list. */
  header?: ReactElement;
  /** Defaults to refetching `query`. */
  onRefresh?: () => Promise<unknown>;
}

/** A virtualized list with its loading, error, empty, refreshing and next-page states. */
export function PagedList<Item>({
  query,
  items,
  renderItem,
  keyExtractor,
  empty,
  skeleton,
  header,
  onRefresh = query.refetch,
}: PagedListProps<Item>) {
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage?.();
    }
  }

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      keyExtractor={keyExtractor}
      ListHeaderComponent={header}
      ListEmptyComponent={
        query.data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : empty
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      windowSize={9}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

function NextPageStatus({ query }: { query: PagedQueryState }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <CardSkeletons count={1} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Banner
      tone="danger"
      message={t('loadError.nextPage')}
      action={{ label: t('retry'), onPress: () => void query.fetchNextPage?.() }}
    />
  );
}
