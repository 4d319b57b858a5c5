import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FooterActions } from '@/components/layouts/FooterActions';
import { Button } from '@/components/primitives/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { InboxItem } from '@/services/inbox';

import type { InboxSelection } from '../hooks/useInboxSelection';
import { BulkApprovalSheet } from './BulkApprovalSheet';

interface SelectionFooterProps {
  selection: InboxSelection;
  loadedItems: InboxItem[];
  hasNextPage: boolean;
}

export function SelectionFooter({ selection, loadedItems, hasNextPage }: SelectionFooterProps) {
  const { t } = useTranslation(['lists', 'common']);
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const selectedItems = selection.selectedItems ?? [];
  const count = selectedItems.length;
  const isAllSelected = count > 0 && count >= loadedItems.length;
  const selectLabel = hasNextPage
    ? t('inbox.selectLoaded', { count: loadedItems.length })
    : t('inbox.selectAll');
  return (
    <>
      <FooterActions note={isOnline ? undefined : t('common:needsConnection')}>
        <Button
          variant="secondary"
          label={isAllSelected ? t('inbox.deselectAll') : selectLabel}
          onPress={() => selection.setSelectedItems(isAllSelected ? [] : loadedItems)}
        />
        <Button
          variant="approve"
          icon="checkmark"
          label={count > 0 ? t('inbox.approveSelected', { count }) : t('inbox.approve')}
          isDisabled={count === 0 || !isOnline}
          onPress={() => setIsConfirming(true)}
        />
      </FooterActions>
      {isConfirming && (
        <BulkApprovalSheet
          items={selectedItems}
          onCancelled={() => setIsConfirming(false)}
          onFinished={selection.stopSelecting}
        />
      )}
    </>
  );
}
