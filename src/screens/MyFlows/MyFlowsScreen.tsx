import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/composites/ChipGroup';
import { SearchInput } from '@/components/composites/SearchInput';
import { ListLayout } from '@/components/layouts/ListLayout';
import { IconButton } from '@/components/primitives/IconButton';
import { useFormatters } from '@/formatting/formatters';
import type { TabScreenProps } from '@/navigation/routes';
import { ActiveFilters } from '@/screens/shared/ActiveFilters';
import { useFormFilter } from '@/screens/shared/hooks/useFormFilter';
import { useSearch } from '@/screens/shared/hooks/useSearch';
import { NoResultsMessage } from '@/screens/shared/NoResultsMessage';
import { UnreadableDraftsBanner } from '@/screens/shared/UnreadableDraftsBanner';

import { MyFlowsEmptyMessage } from './components/MyFlowsEmptyMessage';
import { MyFlowsList } from './components/MyFlowsList';
import { useMyFlows } from './hooks/useMyFlows';

const TABS = ['draft', 'pending', 'completed', 'rejected'] as const;

/** The tab and the filters are route parameters, so that a dashboard tile can set them. */
export function MyFlowsScreen({ navigation, route }: TabScreenProps<'MyFlows'>) {
  const { t } = useTranslation(['lists', 'common']);
  const { formatShortDate } = useFormatters();
  const { formId, startDate, search = '' } = route.params ?? {};
  const tab = TABS.find((status) => status === route.params?.status) ?? 'pending';
  const { inputProps, searchText, clearSearch } = useSearch(search, (text) =>
    navigation.setParams({ search: text }),
  );
  const formFilter = useFormFilter(formId, (id) => navigation.setParams({ formId: id }));
  const { query, items } = useMyFlows(tab, { formId, startDate, searchText });

  const dateFilter = {
    label: startDate && t('myFlows.since', { date: formatShortDate(startDate) }),
    onRemove: () => navigation.setParams({ startDate: undefined }),
  };

  function clearFilters() {
    clearSearch();
    navigation.setParams({ formId: undefined, startDate: undefined });
  }

  const controls = (
    <>
      <SearchInput placeholder={t('myFlows.search')} {...inputProps} trailing={formFilter.button} />
      <ChipGroup
        label={t('filters.status')}
        options={TABS.map((value) => ({ value, label: t(`common:status.${value}`) }))}
        value={tab}
        onChange={(status) => navigation.setParams({ status, startDate: undefined })}
      />
      <ActiveFilters filters={[formFilter, dateFilter]} />
      {tab === 'draft' && <UnreadableDraftsBanner />}
    </>
  );
  const isFiltered = Boolean(searchText ?? formId ?? startDate);
  const empty = isFiltered ? (
    <NoResultsMessage onClear={clearFilters} />
  ) : (
    <MyFlowsEmptyMessage tab={tab} />
  );

  return (
    <ListLayout
      isTabRoot
      title={t('myFlows.title')}
      action={<StartFlowButton />}
      query={query}
      controls={controls}
    >
      <MyFlowsList key={tab} query={query} items={items} empty={empty} />
      {formFilter.sheet}
    </ListLayout>
  );
}

function StartFlowButton() {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="add"
      variant="primary"
      label={t('startFlow.title')}
      onPress={() => navigation.navigate('StartFlow')}
    />
  );
}
