import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/composites/Banner';
import { ConfirmationSheet } from '@/components/composites/ConfirmationSheet';
import { showToast } from '@/components/composites/Toast';
import { useDeleteDraft } from '@/hooks/drafts';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isOnDeviceOnly } from '@/stores/drafts';

import type { MyFlowsItem } from '../hooks/useMyFlows';

interface DeleteDraftSheetProps {
  draft: MyFlowsItem;
  onClosed: () => void;
}

/** Opens when it is mounted. */
export function DeleteDraftSheet({ draft, onClosed }: DeleteDraftSheetProps) {
  const { t } = useTranslation(['lists', 'common']);
  const [isOpen, setIsOpen] = useState(true);
  const isOnline = useIsOnline();
  const canDelete = isOnline || ('baseRevision' in draft && isOnDeviceOnly(draft));
  const deletion = useDeleteDraft();
  const getErrorMessage = useErrorMessage();

  function handleDeleted() {
    setIsOpen(false);
    showToast(t('myFlows.deleted'));
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onClosed={onClosed}
      title={t('myFlows.deleteTitle')}
      description={t('myFlows.deleteDescription', { name: draft.title || draft.formName })}
      confirmLabel={t('myFlows.deleteDraft')}
      onConfirm={() => deletion.mutate(draft.id, { onSuccess: handleDeleted })}
      isLoading={deletion.isPending}
      isConfirmDisabled={!canDelete}
      error={deletion.error ? getErrorMessage(deletion.error) : undefined}
    >
      {!canDelete && (
        <Banner tone="neutral" icon="cloud-offline-outline" message={t('common:needsConnection')} />
      )}
    </ConfirmationSheet>
  );
}
