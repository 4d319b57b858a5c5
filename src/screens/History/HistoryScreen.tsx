import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DateRange } from '@/components/composites/CalendarDay';
import { EmptyMessage } from '@/components/composites/EmptyMessage';
import { PagedList } from '@/components/composites/PagedList';
import { SearchInput } from '@/components/composites/SearchInput';
import { ListLayout } from '@/components/layouts/ListLayout';
import { useFlowList } from '@/hooks/flows';
import { FlowRow } from '@/screens/shared/FlowRow';
import { useFormFilter } from '@/screens/shared/hooks/useFormFilter';
import { useSearch } from '@/screens/shared/hooks/useSearch';
import { NoResultsMessage } from '@/screens/shared/NoResultsMessage';

import { DateRangeFilter } from './components/DateRangeFilter';
import { FilterChip } from './components/FilterChip';

export function HistoryScreen() {
  const { t } = useTranslation('lists');
  const [formId, setFormId] = useState<string>();
  const [range, setRange] = useState<DateRange | null>(null);
  const [search, setSearch] = useState('');
  const { inputProps, searchText, clearSearch } = useSearch(search, setSearch);
  const formFilter = useFormFilter(formId, setFormId);
  const query = useFlowList({
    scope: 'history',
    formId,
    searchText,
    startDate: range?.start,
    endDate: range?.end,
  });

  function clearFilters() {
    clearSearch();
    setFormId(undefined);
    setRange(null);
  }

  const controls = (
    <>
      <SearchInput placeholder={t('filters.search')} {...inputProps} />
      <View className="flex-row flex-wrap gap-x-2">
        <FilterChip
          name={t('filters.form')}
          value={formFilter.label}
          placeholder={t('filters.allForms')}
          onPress={formFilter.openSheet}
        />
        <DateRangeFilter value={range} onChange={setRange} />
      </View>
    </>
  );
  const isFiltered = Boolean(searchText ?? formId ?? range);
  const empty = isFiltered ? <NoResultsMessage onClear={clearFilters} /> : <HistoryEmptyMessage />;

  return (
    <ListLayout title={t('history.title')} query={query} controls={controls}>
      <PagedList
        query={query}
        items={query.data ?? []}
        renderItem={({ item }) => <FlowRow flow={item} />}
        empty={empty}
      />
      {formFilter.sheet}
    </ListLayout>
  );
}

function HistoryEmptyMessage() {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  return (
    <EmptyMessage
      icon="time-outline"
      tone="info"
      title={t('history.empty')}
      description={t('history.emptyDescription')}
      action={{ label: t('startFlow.title'), onPress: () => navigation.navigate('StartFlow') }}
    />
  );
}
