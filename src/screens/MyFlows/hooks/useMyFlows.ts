import { matchesSearch } from '@/formatting/search';
import { useLocalDrafts } from '@/hooks/drafts';
import { useFlowList } from '@/hooks/flows';
import type { MyFlowsStatus } from '@/navigation/routes';
import type { FlowFilters } from '@/services/flows';
import type { FlowStatus, FlowSummary } from '@/services/generated';
import type { Draft } from '@/stores/drafts';

const STATUSES_BY_TAB: Record<MyFlowsStatus, FlowStatus[]> = {
  draft: ['draft'],
  pending: ['pending'],
  completed: ['completed'],
  rejected: ['rejected', 'cancelled'],
};

export type MyFlowsItem = FlowSummary | Draft;

type MyFlowsFilters = Pick<FlowFilters, 'formId' | 'searchText' | 'startDate'>;

function matchesFilters(draft: Draft, { formId, searchText }: MyFlowsFilters): boolean {
  const matchesForm = !formId || draft.formId === formId;
  return matchesForm && matchesSearch(searchText ?? '', [draft.formName, draft.title]);
}

/** Lists one tab. On the Draft tab, a draft on this phone replaces the server's copy of it. */
export function useMyFlows(tab: MyFlowsStatus, filters: MyFlowsFilters) {
  const query = useFlowList({ scope: 'own', status: STATUSES_BY_TAB[tab], ...filters });
  const localDrafts = useLocalDrafts();
  const serverFlows = query.data ?? [];
  if (tab !== 'draft') return { query, items: serverFlows };

  const localIds = new Set(localDrafts.map((draft) => draft.id));
  const items: MyFlowsItem[] = [
    ...localDrafts.filter((draft) => matchesFilters(draft, filters)),
    ...serverFlows.filter((flow) => !localIds.has(flow.id)),
  ];
  items.sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
  return { query, items };
}
