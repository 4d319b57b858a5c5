import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { showToast } from '@/components/composites/Toast';
import { useFlowCache } from '@/hooks/flows';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { copyFlow } from '@/services/flows';

/** Creates a draft from the flow, and opens it. */
export function useCopyFlow(flowId: string) {
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { storeFlow } = useFlowCache();
  // A retry after a lost response sends the same id, so that it creates no second draft.
  const [draftId, setDraftId] = useState(randomUUID);

  return useMutation({
    mutationFn: () => copyFlow({ flowId, draftId }).then(storeFlow),
    onSuccess(draft) {
      setDraftId(randomUUID());
      navigation.navigate('FormFill', { formId: draft.formId, flowId: draft.id });
    },
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
}
