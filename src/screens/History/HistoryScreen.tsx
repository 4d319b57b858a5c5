import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DateRange } from '@/components/composites/CalendarDay';
import { EmptyMessage } from '@/components/composites/EmptyMessage';
import { PagedList } from '@/components/composites/PagedList';
import { SearchInput } from '@/components/composites/SearchInput';
import { ListLayout } from '@/components/layouts/ListLayout';
import { Chip } from '@/components/primitives/Chip';
import { useFormatters } from '@/formatting/formatters';
import { useFlowList } from '@/hooks/useFlowList';
import type { StackScreenProps } from '@/navigation/routes';
import { FlowRow } from '@/screens/shared/FlowRow';
import { NoResultsMessage } from '@/screens/shared/NoResultsMessage';
import { useFormFilter } from '@/screens/shared/useFormFilter';
import { useSearch } from '@/screens/shared/useSearch';

import { DateRangeSheet } from './components/DateRangeSheet';

export function HistoryScreen({ navigation }: StackScreenProps<'History'>) {
  const { t } = useTranslation('lists');
  const { formatDateRange } = useFormatters();
  const [formId, setFormId] = useState<string>();
  const [range, setRange] = useState<DateRange | null>(null);
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const { inputProps, searchText, clearSearch } = useSearch();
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
        <FilterChip
          name={t('history.dateTitle')}
          value={range && formatDateRange(range.start, range.end)}
          placeholder={t('history.anyDate')}
          onPress={() => setIsChoosingDates(true)}
        />
      </View>
    </>
  );
  const isFiltered = Boolean(searchText ?? formId ?? range);
  const empty = isFiltered ? (
    <NoResultsMessage onClear={clearFilters} />
  ) : (
    <EmptyMessage
      icon="time-outline"
      tone="info"
      title={t('history.empty')}
      description={t('history.emptyDescription')}
      action={{ label: t('startFlow.title'), onPress: () => navigation.navigate('StartFlow') }}
    />
  );

  return (
    <ListLayout title={t('history.title')} query={query} controls={controls}>
      <PagedList
        query={query}
        items={query.data ?? []}
        renderItem={({ item }) => <FlowRow flow={item} />}
        empty={empty}
      />
      {formFilter.sheet}
      {isChoosingDates && (
        <DateRangeSheet
          value={range}
          onChange={setRange}
          onClosed={() => setIsChoosingDates(false)}
        />
      )}
    </ListLayout>
  );
}

interface FilterChipProps {
  name: string;
  value: string | null | undefined;
  placeholder: string;
  onPress: () => void;
}

function FilterChip({ name, value, placeholder, onPress }: FilterChipProps) {
  const label = value ?? placeholder;
  return (
    <Chip
      role="button"
      label={label}
      aria-label={`${name}: ${label}`}
      trailingIcon="chevron-down"
      isSelected={Boolean(value)}
      onPress={onPress}
    />
  );
}
