import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchInput } from '@/components/composites/SearchInput';
import { ListLayout } from '@/components/layouts/ListLayout';
import { useInbox } from '@/hooks/inbox';
import type { TabScreenProps } from '@/navigation/routes';
import { ActiveFilters } from '@/screens/shared/ActiveFilters';
import { useFormFilter } from '@/screens/shared/hooks/useFormFilter';
import { useSearch } from '@/screens/shared/hooks/useSearch';

import { InboxHeaderAction } from './components/InboxHeaderAction';
import { InboxList } from './components/InboxList';
import { KindChips } from './components/KindChips';
import { SelectionFooter } from './components/SelectionFooter';
import { useInboxSelection } from './hooks/useInboxSelection';

/** The filters are route parameters, so that opening the screen from the dashboard resets them. */
export function InboxScreen({ navigation, route }: TabScreenProps<'Inbox'>) {
  const { t } = useTranslation('lists');
  const { kind, formId, search = '' } = route.params ?? {};
  const { inputProps, searchText, clearSearch } = useSearch(search, (text) =>
    navigation.setParams({ search: text }),
  );
  const formFilter = useFormFilter(formId, (id) =>
    navigation.setParams({ formId: id, kind: undefined }),
  );
  const filters = useMemo(() => ({ kind, formId, searchText }), [kind, formId, searchText]);
  const query = useInbox(filters);
  const selection = useInboxSelection();
  const items = query.data ?? [];
  const selectedCount = selection.selectedItems?.length;
  const isInboxEmpty = query.data?.length === 0 && !(kind ?? formId ?? inputProps.value);

  function clearFilters() {
    clearSearch();
    navigation.setParams({ kind: undefined, formId: undefined });
  }

  const controls = (
    <>
      <SearchInput placeholder={t('filters.search')} {...inputProps} trailing={formFilter.button} />
      <KindChips
        value={kind}
        onChange={(value) => navigation.setParams({ kind: value })}
        hasCounts={!formId && !searchText}
      />
      <ActiveFilters filters={[formFilter]} />
    </>
  );

  return (
    <ListLayout
      isTabRoot
      title={
        selectedCount === undefined
          ? t('inbox.title')
          : t('inbox.selectedCount', { count: selectedCount })
      }
      action={<InboxHeaderAction selection={selection} hasItems={items.length > 0} />}
      query={query}
      controls={!isInboxEmpty && controls}
      footer={
        selection.selectedItems && (
          <SelectionFooter
            selection={selection}
            loadedItems={items}
            hasNextPage={query.hasNextPage}
          />
        )
      }
    >
      <InboxList
        query={query}
        filters={filters}
        selection={selection}
        onClearFilters={clearFilters}
      />
      {formFilter.sheet}
    </ListLayout>
  );
}
