import { useState, type ReactElement } from 'react';

import { PagedList } from '@/components/composites/PagedList';
import type { PagedQueryState } from '@/components/composites/queryState';
import { FlowRow } from '@/screens/shared/FlowRow';

import type { MyFlowsItem } from '../hooks/useMyFlows';
import { DeleteDraftSheet } from './DeleteDraftSheet';
import { DraftRow } from './DraftRow';

interface MyFlowsListProps {
  query: PagedQueryState;
  items: MyFlowsItem[];
  empty: ReactElement;
}

export function MyFlowsList({ query, items, empty }: MyFlowsListProps) {
  const [draftToDelete, setDraftToDelete] = useState<MyFlowsItem | null>(null);

  function renderItem({ item }: { item: MyFlowsItem }) {
    const isSubmitted = 'status' in item && item.status !== 'draft';
    return isSubmitted ? (
      <FlowRow flow={item} />
    ) : (
      <DraftRow draft={item} onDelete={setDraftToDelete} />
    );
  }

  return (
    <>
      <PagedList query={query} items={items} renderItem={renderItem} empty={empty} />
      {draftToDelete && (
        <DeleteDraftSheet draft={draftToDelete} onClosed={() => setDraftToDelete(null)} />
      )}
    </>
  );
}
