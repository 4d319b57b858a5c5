import { CommonActions, useNavigation, type NavigationState } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { set, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { invalidateKeys } from '@/cache/invalidation';
import { showToast } from '@/components/composites/Toast';
import { useFlowCache } from '@/hooks/flows';
import { queryKeys } from '@/hooks/queryKeys';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { hasErrorCode, isTransientError } from '@/services/ApiError';
import { submitDraft } from '@/services/drafts';
import { fetchFlow } from '@/services/flows';
import type { FlowDetail, FormDetail } from '@/services/generated';
import type { DraftWriter } from '@/stores/drafts/DraftWriter';

import type { FormMethods } from './useDraftForm';

interface SubmitDraftOptions {
  draftId: string;
  form: FormDetail;
  formMethods: FormMethods;
  writer: DraftWriter;
  scrollToFirstError: (errors: FieldErrors) => void;
}

export interface Submission {
  submit: () => Promise<unknown>;
  isSubmitting: boolean;
  errorMessage: string | null;
}

interface SubmitResult {
  flow: FlowDetail;
  /** An earlier attempt or another device submitted the flow, perhaps with other values. */
  wasAlreadySubmitted: boolean;
}

async function syncAndSubmit(draftId: string, writer: DraftWriter): Promise<SubmitResult> {
  try {
    await writer.sync();
    return { flow: await submitDraft(draftId), wasAlreadySubmitted: false };
  } catch (error) {
    const wasAlreadySubmitted = hasErrorCode(error, 'already_submitted');
    if (!wasAlreadySubmitted && !isTransientError(error)) throw error;
    // The server may have committed the submission although its response was lost.
    const flow = await fetchFlow(draftId).catch(() => null);
    if (!flow || flow.status === 'draft') throw error;
    return { flow, wasAlreadySubmitted };
  }
}

/** Replaces the form and the list of forms, so that Back leads to where the user started. */
function createOpenFlowAction(state: NavigationState, flowId: string) {
  const earlierRoutes = state.routes.slice(0, -1).filter(({ name }) => name !== 'StartFlow');
  return CommonActions.reset({
    ...state,
    routes: [
      ...earlierRoutes,
      { key: `FlowDetail-${flowId}`, name: 'FlowDetail', params: { flowId } },
    ],
    index: earlierRoutes.length,
  });
}

/** Validates the form, submits it, and opens the new flow. */
export function useSubmitDraft(options: SubmitDraftOptions): Submission {
  const { draftId, form, formMethods, writer, scrollToFirstError } = options;
  const { t } = useTranslation('formFill');
  const getErrorMessage = useErrorMessage();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { storeFlow } = useFlowCache();

  async function finishSubmission({ flow, wasAlreadySubmitted }: SubmitResult) {
    // The flow is submitted even if the device fails to delete its draft.
    await Promise.allSettled([writer.delete()]);
    storeFlow(flow);
    showToast(t(wasAlreadySubmitted ? 'alreadySubmitted' : 'submitted'));
    if (navigation.isFocused()) {
      navigation.dispatch((state) => createOpenFlowAction(state, flow.id));
    }
  }

  function handleRefusal(error: unknown) {
    if (hasErrorCode(error, 'form_changed', 'form_retired')) {
      void invalidateKeys(queryClient, [queryKeys.form(form.id), queryKeys.formList]);
    } else if (hasErrorCode(error, 'invalid_values')) {
      const errors: FieldErrors = {};
      for (const [path, code] of Object.entries(error.fields)) {
        formMethods.setError(path, { message: code });
        set(errors, path, { message: code });
      }
      scrollToFirstError(errors);
    }
  }

  const { mutateAsync, reset, isPending, error } = useMutation({
    mutationFn: () => syncAndSubmit(draftId, writer),
    onSuccess: finishSubmission,
    onError: handleRefusal,
  });

  function submit() {
    Keyboard.dismiss();
    reset();
    // The promise lasts until the response, so that the button ignores a second tap.
    return formMethods.handleSubmit(
      () => Promise.allSettled([mutateAsync()]),
      scrollToFirstError,
    )();
  }

  const errorMessage = isTransientError(error) ? t('submitUnconfirmed') : getErrorMessage(error);
  // `DraftConflict` explains `draft_changed`.
  const isErrorShown = error !== null && !hasErrorCode(error, 'draft_changed');
  return { submit, isSubmitting: isPending, errorMessage: isErrorShown ? errorMessage : null };
}
