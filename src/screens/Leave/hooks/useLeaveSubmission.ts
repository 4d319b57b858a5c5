import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/composites/Toast';
import { useLeaveCache } from '@/hooks/leave';
import { submitLeaveRequest } from '@/services/leave';

import type { LeaveForm } from './useLeaveForm';

export function useLeaveSubmission({ requestId, period, reason, delegate }: LeaveForm) {
  const { t } = useTranslation('leave');
  const navigation = useNavigation();
  const { reloadRequest, storeRequest } = useLeaveCache(requestId);
  const body = period && { id: requestId, ...period, reason, delegateId: delegate?.id ?? null };

  const mutation = useMutation({
    mutationFn: submitLeaveRequest,
    onSuccess(request) {
      void notificationAsync(NotificationFeedbackType.Success);
      storeRequest(request);
      if (request.waitingWith) showToast(t('apply.submitted', { name: request.waitingWith.name }));
    },
    onError() {
      void notificationAsync(NotificationFeedbackType.Error);
      reloadRequest();
    },
  });

  // In an effect, so that the discard guard has seen the success before the screen is replaced.
  useEffect(() => {
    if (mutation.isSuccess) navigation.dispatch(StackActions.replace('LeaveDetail', { requestId }));
  }, [mutation.isSuccess, navigation, requestId]);

  const isErrorCurrent = JSON.stringify(mutation.variables) === JSON.stringify(body);
  return {
    submit: () => body && Promise.allSettled([mutation.mutateAsync(body)]),
    isSubmitting: mutation.isPending,
    isSubmitted: mutation.isSuccess,
    error: isErrorCurrent ? mutation.error : null,
  };
}

export type LeaveSubmissionState = ReturnType<typeof useLeaveSubmission>;
