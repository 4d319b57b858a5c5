import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSkeletons } from './CardSkeletons';
import { EmptyMessage } from './EmptyMessage';
import { OfflineContext } from './OfflineContext';
import type { QueryState } from './queryState';

interface QueryFallbackProps {
  query: QueryState;
  skeleton?: ReactNode;
}

/** What to show for a query that has no data yet: offline, failed or loading. */
export function QueryFallback({ query, skeleton = <CardSkeletons /> }: QueryFallbackProps) {
  const { t } = useTranslation();
  const isOffline = useContext(OfflineContext);

  if (isOffline) {
    return (
      <EmptyMessage
        icon="cloud-offline-outline"
        title={t('loadError.offlineTitle')}
        description={t('loadError.offlineDescription')}
      />
    );
  }
  if (!query.isError) return skeleton;
  return (
    <EmptyMessage
      icon="alert-circle-outline"
      tone="danger"
      title={t('loadError.title')}
      description={t('loadError.description')}
      action={{ label: t('retry'), onPress: () => query.refetch() }}
    />
  );
}
