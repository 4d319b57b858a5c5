import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/composites/ConfirmationSheet';
import { useFlowCache } from '@/hooks/flows';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRequestAction } from '@/screens/shared/hooks/useRequestAction';
import { cancelFlow } from '@/services/flows';

interface CancelSheetProps {
  flowId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function CancelSheet({ flowId, isOpen, onClose }: CancelSheetProps) {
  const { t } = useTranslation('flowDetail', { keyPrefix: 'cancel' });
  const isOnline = useIsOnline();
  const { storeFlow, reloadFlow } = useFlowCache();
  const action = useRequestAction({
    sendRequest: () => cancelFlow(flowId).then(storeFlow),
    successMessage: t('done'),
    onClose,
    onReload: () => reloadFlow(flowId),
  });

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('title')}
      description={t('description')}
      confirmLabel={t('label')}
      cancelLabel={t('keep')}
      isLoading={action.isSubmitting}
      isConfirmDisabled={!isOnline}
      error={action.error}
      onConfirm={() => action.submit()}
    />
  );
}
