import { isToday } from 'date-fns/isToday';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/formatting/formatters';

import { Banner } from '../composites/Banner';
import { OfflineContext } from '../composites/OfflineContext';
import type { PagedQueryState } from '../composites/queryState';

/** Says that the screen shows cached data: the app is offline, or the last refetch failed. */
export function FreshnessBanner({ query }: { query?: PagedQueryState }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const isOffline = useContext(OfflineContext);
  const hasRefetchFailed =
    query?.isError && query.data !== undefined && !query.isFetchNextPageError;

  function getOfflineMessage(): string {
    if (!query?.dataUpdatedAt) return t('offline');
    const updatedAt = new Date(query.dataUpdatedAt);
    const time = isToday(updatedAt) ? formatDate(updatedAt, 'time') : formatDateTime(updatedAt);
    return `${t('offline')} · ${t('lastUpdated', { time })}`;
  }

  if (!isOffline && !hasRefetchFailed) return null;
  return (
    <View aria-live="polite" className="px-gutter pb-2.5">
      {isOffline ? (
        <Banner tone="neutral" icon="cloud-offline-outline" message={getOfflineMessage()} />
      ) : (
        <Banner
          tone="warning"
          message={t('loadError.refresh')}
          action={{ label: t('retry'), onPress: () => void query?.refetch() }}
        />
      )}
    </View>
  );
}
