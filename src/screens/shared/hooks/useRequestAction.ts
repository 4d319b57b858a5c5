import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/composites/Toast';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { ApiError, isTransientError } from '@/services/ApiError';

// The request changed on the server: the action is no longer possible, whatever the user types.
const OUTDATED_STATUSES: (number | null)[] = [403, 404, 409];

interface RequestActionOptions<Input> {
  sendRequest: (input: Input) => Promise<unknown>;
  successMessage: string;
  onClose: () => void;
  onReload: () => void;
  onSuccess?: () => void;
}

function isOutdatedError(error: unknown): boolean {
  return error instanceof ApiError && OUTDATED_STATUSES.includes(error.status);
}

/** Runs the action that a sheet confirms on a flow or a leave request. */
export function useRequestAction<Input = void>(options: RequestActionOptions<Input>) {
  const { t } = useTranslation('flowDetail');
  const getErrorMessage = useErrorMessage();

  const mutation = useMutation({
    mutationFn: options.sendRequest,
    onSuccess() {
      void notificationAsync(NotificationFeedbackType.Success);
      options.onClose();
      showToast(options.successMessage);
      options.onSuccess?.();
    },
    onError(error) {
      void notificationAsync(NotificationFeedbackType.Error);
      // Without a response, only a reload tells whether the server applied the action.
      options.onReload();
      if (isOutdatedError(error)) {
        options.onClose();
        showToast(getErrorMessage(error), 'info');
      }
    },
  });

  function getSheetError(error: Error | null): string | undefined {
    if (!error || isOutdatedError(error)) return undefined;
    return isTransientError(error) ? t('unconfirmed') : getErrorMessage(error);
  }

  return {
    /** Resolves once the request has settled. `onError` above has handled any failure. */
    submit: (input: Input) => Promise.allSettled([mutation.mutateAsync(input)]),
    isSubmitting: mutation.isPending,
    error: getSheetError(mutation.error),
  };
}
