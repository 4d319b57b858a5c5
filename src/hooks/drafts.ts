import { onlineManager, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { invalidateKeys } from '@/cache/invalidation';
import { usePlatform } from '@/platform/PlatformProvider';
import { hasErrorCode, isNotFoundError } from '@/services/ApiError';
import { deleteServerDraft } from '@/services/drafts';
import {
  deleteDraft,
  isOnDeviceOnly,
  loadDrafts,
  saveDraft,
  useDraftsStore,
  type Draft,
} from '@/stores/drafts';
import { openDraft, type OpenedDraft } from '@/stores/drafts/opening';

import { queryKeys } from './queryKeys';
import { useCurrentUser } from './useCurrentUser';
import { useIsOnline } from './useIsOnline';

/** Loads the current user's drafts from the device, and returns whether that has finished. */
export function useLoadDrafts(): boolean {
  const userId = useCurrentUser().id;
  useEffect(() => void loadDrafts(userId), [userId]);
  return useDraftsStore((state) => state.userId === userId);
}

/**
 * Returns the drafts to show in addition to the server's, newest first. A synced draft is included
 * only while offline, because another device may have changed, submitted or deleted it.
 */
export function useLocalDrafts(): Draft[] {
  const isLoaded = useLoadDrafts();
  const isOnline = useIsOnline();
  return useDraftsStore(
    useShallow(({ drafts }) =>
      Object.values(isLoaded ? drafts : {})
        .filter((draft) => !draft.isSynced || !isOnline)
        .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt)),
    ),
  );
}

async function deleteServerDraftIfStored(draftId: string): Promise<void> {
  await deleteServerDraft(draftId).catch((error: unknown) => {
    if (!isNotFoundError(error) && !hasErrorCode(error, 'already_submitted')) throw error;
  });
}

/** Deletes a draft, by id, from the server and then from the device. */
export function useDeleteDraft() {
  const userId = useCurrentUser().id;
  const { fileStore } = usePlatform();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (draftId: string) => {
      const draft = useDraftsStore.getState().drafts[draftId];
      // Online, the request is always sent: the response to a first save may have been lost.
      if (onlineManager.isOnline() || !isOnDeviceOnly(draft)) {
        await deleteServerDraftIfStored(draftId);
      }
      await deleteDraft(userId, draftId, fileStore);
    },
    onSuccess: (_result, draftId) => {
      queryClient.removeQueries({ queryKey: queryKeys.flow(draftId) });
      return invalidateKeys(queryClient, [queryKeys.flowLists]);
    },
  });
}

/** Reads a draft once for the life of the caller. From then on the form holds its values. */
export function useOpenedDraft(draftId: string, isNew: boolean) {
  const userId = useCurrentUser().id;
  const { fileStore } = usePlatform();
  return useQuery({
    queryKey: queryKeys.openedDraft(draftId),
    queryFn: () =>
      openDraft({ userId, draftId, isNew, isOnline: onlineManager.isOnline(), fileStore }),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    meta: { persist: false },
  });
}

/** Returns a function that stores `draft` on the device and makes it the result of `useOpenedDraft`. */
export function useReplaceOpenedDraft() {
  const userId = useCurrentUser().id;
  const queryClient = useQueryClient();
  return async (draft: Draft): Promise<void> => {
    // The server has this version, so full storage must not stop it opening.
    await Promise.allSettled([saveDraft(userId, draft)]);
    const opened: OpenedDraft = { status: 'open', draft, wasUnreadable: false };
    queryClient.setQueryData(queryKeys.openedDraft(draft.id), opened);
    // The other device may have had a newer version of the form.
    void invalidateKeys(queryClient, [queryKeys.form(draft.formId), queryKeys.flowLists]);
  };
}
