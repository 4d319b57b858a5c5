import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/composites/ChipGroup';
import { SearchInput } from '@/components/composites/SearchInput';
import { DetailLayout } from '@/components/layouts/DetailLayout';
import { ListLayout } from '@/components/layouts/ListLayout';
import { IconButton } from '@/components/primitives/IconButton';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { StackScreenProps } from '@/navigation/routes';
import { ActiveFilters } from '@/screens/shared/ActiveFilters';
import { useSearch } from '@/screens/shared/hooks/useSearch';

import { TeamRequestList } from './components/TeamRequestList';
import { useKindFilter } from './hooks/useKindFilter';
import { useTeamRequests, type ManagementTab } from './hooks/useTeamRequests';

const TABS = ['pending', 'completed'] as const;

export function ManagementScreen(props: StackScreenProps<'Management'>) {
  const { t } = useTranslation('lists');
  const { isManager } = useCurrentUser();
  return isManager ? (
    <TeamOverview {...props} />
  ) : (
    <DetailLayout title={t('management.title')} isUnavailable />
  );
}

function TeamOverview({ navigation }: StackScreenProps<'Management'>) {
  const { t } = useTranslation(['lists', 'common']);
  const [tab, setTab] = useState<ManagementTab>('pending');
  const [search, setSearch] = useState('');
  const { inputProps, searchText, clearSearch } = useSearch(search, setSearch);
  const kindFilter = useKindFilter();
  const { query, requests } = useTeamRequests({ tab, kind: kindFilter.kind, searchText });

  function clearFilters() {
    clearSearch();
    kindFilter.onRemove();
  }

  const controls = (
    <>
      <SearchInput placeholder={t('filters.search')} {...inputProps} trailing={kindFilter.button} />
      <ChipGroup
        label={t('filters.status')}
        options={TABS.map((value) => ({ value, label: t(`common:status.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <ActiveFilters filters={[kindFilter]} />
    </>
  );
  const calendarButton = (
    <IconButton
      icon="calendar-outline"
      label={t('management.calendar')}
      onPress={() => navigation.navigate('TeamCalendar')}
    />
  );

  return (
    <ListLayout
      title={t('management.title')}
      action={calendarButton}
      query={query}
      controls={controls}
    >
      <TeamRequestList
        key={tab}
        tab={tab}
        query={query}
        requests={requests}
        isFiltered={Boolean(searchText ?? kindFilter.kind)}
        onClearFilters={clearFilters}
      />
      {kindFilter.sheet}
    </ListLayout>
  );
}
