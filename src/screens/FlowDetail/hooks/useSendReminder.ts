import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/composites/Toast';
import { useFlowCache } from '@/hooks/flows';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { sendReminder } from '@/services/flows';

export function useSendReminder(flowId: string) {
  const { t } = useTranslation('flowDetail');
  const getErrorMessage = useErrorMessage();
  const { storeFlow, reloadFlow } = useFlowCache();

  return useMutation({
    mutationFn: () => sendReminder(flowId).then(storeFlow),
    onSuccess: (flow) => showToast(t('remind.done', { name: flow.currentStep?.approver.name })),
    onError(error) {
      showToast(getErrorMessage(error), 'error');
      reloadFlow(flowId);
    },
  });
}
