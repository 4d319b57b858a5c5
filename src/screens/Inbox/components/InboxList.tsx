import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyMessage } from '@/components/composites/EmptyMessage';
import { PagedList } from '@/components/composites/PagedList';
import { useDashboard } from '@/hooks/dashboard';
import type { useInbox } from '@/hooks/inbox';
import { useOpenInboxItem } from '@/screens/shared/hooks/useOpenNextInboxItem';
import { NoResultsMessage } from '@/screens/shared/NoResultsMessage';
import type { InboxFilters, InboxItem } from '@/services/inbox';

import type { InboxSelection } from '../hooks/useInboxSelection';
import { InboxRow } from './InboxRow';

interface InboxListProps {
  query: ReturnType<typeof useInbox>;
  filters: InboxFilters;
  selection: InboxSelection;
  onClearFilters: () => void;
}

export function InboxList({ query, filters, selection, onClearFilters }: InboxListProps) {
  const { refetch: refetchCounts } = useDashboard();
  const openInboxItem = useOpenInboxItem();
  const openItem = useCallback(
    (item: InboxItem) => openInboxItem(item, filters),
    [openInboxItem, filters],
  );
  const isFiltered = Object.values(filters).some(Boolean);
  return (
    <PagedList
      query={query}
      items={query.data ?? []}
      renderItem={({ item }) => (
        <InboxRow
          item={item}
          isSelected={selection.selectedItems?.some(({ id }) => id === item.id)}
          onOpen={openItem}
          onToggle={selection.toggleItem}
        />
      )}
      empty={isFiltered ? <NoResultsMessage onClear={onClearFilters} /> : <InboxEmptyMessage />}
      onRefresh={() => Promise.all([query.refetch(), refetchCounts()])}
    />
  );
}

function InboxEmptyMessage() {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  return (
    <EmptyMessage
      icon="checkmark-done-outline"
      tone="success"
      title={t('inbox.empty')}
      description={t('inbox.emptyDescription')}
      action={{ label: t('inbox.viewHistory'), onPress: () => navigation.navigate('History') }}
    />
  );
}
