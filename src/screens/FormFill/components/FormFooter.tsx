import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/composites/Banner';
import { showToast } from '@/components/composites/Toast';
import { FooterActions } from '@/components/layouts/FooterActions';
import { Button } from '@/components/primitives/Button';
import { useUploadStatus } from '@/hooks/uploads';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { hasErrorCode, isTransientError } from '@/services/ApiError';
import type { FormDetail } from '@/services/generated';
import type { DraftWriter } from '@/stores/drafts/DraftWriter';

import { useRouteNote } from '../hooks/useRouteNote';
import type { Submission } from '../hooks/useSubmitDraft';
import { DraftConflict } from './DraftConflict';

interface FormFooterProps {
  form: FormDetail;
  writer: DraftWriter;
  submission: Submission;
}

export function FormFooter({ form, writer, submission }: FormFooterProps) {
  const { t } = useTranslation(['formFill', 'common']);
  const isOnline = useIsOnline();
  const saveStatus = useStore(writer.statusStore);
  const hasConflict = useStore(writer.conflictStore, (otherDraft) => otherDraft !== null);
  const uploadStatus = useUploadStatus(writer.uploadQueue);
  const routeNote = useRouteNote(form);
  const saving = useSaveDraft(writer);

  function getBlockingReason(): string | undefined {
    if (!isOnline) return t('common:needsConnection');
    if (hasConflict) return t('conflict.blocksSubmit');
    return uploadStatus === 'complete' ? undefined : t(`upload.${uploadStatus}`);
  }
  const blockingReason = getBlockingReason();

  return (
    <>
      {(saveStatus === 'storageFull' || saveStatus === 'tooLarge') && (
        <Banner tone="danger" message={t(`draft.${saveStatus}`)} />
      )}
      <DraftConflict fields={form.fields} writer={writer} onKept={() => saving.mutate(isOnline)} />
      {submission.errorMessage ? <Banner tone="danger" message={submission.errorMessage} /> : null}
      <FooterActions note={blockingReason ?? routeNote}>
        <Button
          variant="secondary"
          label={t('saveDraft')}
          isLoading={saving.isPending}
          isDisabled={submission.isSubmitting}
          onPress={() => saving.mutateAsync(isOnline)}
        />
        <Button
          label={t('submit')}
          isLoading={submission.isSubmitting}
          isDisabled={blockingReason !== undefined || !form.isActive}
          onPress={submission.submit}
        />
      </FooterActions>
    </>
  );
}

/** Saves to the device and, if online, to the server, then says where the draft is. */
function useSaveDraft(writer: DraftWriter) {
  const { t } = useTranslation('formFill');
  const getErrorMessage = useErrorMessage();

  async function saveDraft(isOnline: boolean): Promise<void> {
    const isOnDevice = (await writer.save()) === 'saved';
    try {
      if (isOnline) {
        await writer.sync();
        showToast(t('draft.savedToAccount'));
      } else if (isOnDevice) {
        showToast(t('draft.savedOnPhone'));
      }
    } catch (error) {
      const canSaveLater = isTransientError(error) || hasErrorCode(error, 'draft_changed');
      if (isOnDevice && canSaveLater) showToast(t('draft.savedOnPhone'));
      else showToast(getErrorMessage(error), 'error');
    }
  }

  return useMutation({ mutationFn: saveDraft });
}
