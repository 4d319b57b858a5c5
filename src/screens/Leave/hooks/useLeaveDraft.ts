import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useLeaveUploads } from '@/hooks/uploads';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { usePlatform } from '@/platform/PlatformProvider';
import {
  setLeaveDraft,
  useLeaveDraftStore,
  type LeaveDraft,
  type LeaveInput,
} from '@/stores/leaveDraft';

const EMPTY_INPUT: LeaveInput = {
  leaveTypeId: null,
  dates: null,
  halfDay: false,
  reason: '',
  isDelegating: null,
  delegate: null,
};

function openLeaveDraft(userId: string): LeaveDraft {
  const { draft } = useLeaveDraftStore.getState();
  if (draft?.userId !== userId) {
    return { userId, requestId: randomUUID(), input: EMPTY_INPUT, uploads: [] };
  }
  // The server deletes an unreferenced file after 24 hours, so each one is uploaded again.
  return { ...draft, uploads: draft.uploads.map((upload) => ({ ...upload, isUploaded: false })) };
}

/** Holds the form's input and files, and keeps them on the device until `deleteDraft` is called. */
export function useLeaveDraft() {
  const userId = useCurrentUser().id;
  const { fileStore } = usePlatform();
  const [openedDraft] = useState(() => openLeaveDraft(userId));
  const { requestId } = openedDraft;
  const [input, setInput] = useState(openedDraft.input);
  const uploadQueue = useLeaveUploads(requestId, openedDraft.uploads);
  const uploads = useStore(uploadQueue.store, (state) => state.uploads);
  const isDeleted = useRef(false);

  useEffect(() => {
    // An upload can finish while the screen is closing.
    if (!isDeleted.current) void setLeaveDraft({ userId, requestId, input, uploads });
  }, [userId, requestId, input, uploads]);

  const deleteDraft = useCallback(() => {
    isDeleted.current = true;
    void setLeaveDraft(null);
    void Promise.allSettled(uploadQueue.uploads.map(({ id }) => fileStore.deleteKeptFile(id)));
  }, [fileStore, uploadQueue]);

  return {
    requestId,
    input,
    uploadQueue,
    hasAttachment: uploads.length > 0,
    updateInput: (changes: Partial<LeaveInput>) =>
      setInput((current) => ({ ...current, ...changes })),
    deleteDraft,
  };
}
