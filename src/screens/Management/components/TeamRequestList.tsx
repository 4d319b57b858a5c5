import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyMessage } from '@/components/composites/EmptyMessage';
import { PagedList } from '@/components/composites/PagedList';
import type { PagedQueryState } from '@/components/composites/queryState';
import { FlowRow } from '@/screens/shared/FlowRow';
import { NoResultsMessage } from '@/screens/shared/NoResultsMessage';

import type { ManagementTab } from '../hooks/useTeamRequests';
import { isFlow, type TeamRequest } from '../teamRequests';
import { TeamLeaveRow } from './TeamLeaveRow';

interface TeamRequestListProps {
  tab: ManagementTab;
  query: PagedQueryState;
  requests: TeamRequest[];
  isFiltered: boolean;
  onClearFilters: () => void;
}

function renderRequest({ item }: { item: TeamRequest }) {
  return isFlow(item) ? <FlowRow flow={item} /> : <TeamLeaveRow request={item} />;
}

export function TeamRequestList({
  tab,
  query,
  requests,
  isFiltered,
  onClearFilters,
}: TeamRequestListProps) {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const empty = isFiltered ? (
    <NoResultsMessage onClear={onClearFilters} />
  ) : (
    <EmptyMessage
      icon="people-outline"
      tone="info"
      title={t(`management.empty.${tab}`)}
      description={t(`management.emptyDescription.${tab}`)}
      action={{
        label: t('dashboard.whoIsAway'),
        onPress: () => navigation.navigate('TeamCalendar'),
      }}
    />
  );
  return <PagedList query={query} items={requests} renderItem={renderRequest} empty={empty} />;
}
