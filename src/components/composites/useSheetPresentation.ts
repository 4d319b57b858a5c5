import { useCallback, useEffect, useId } from 'react';
import { create } from 'zustand';

// iOS freezes when a modal is presented over another, so one sheet at a time holds this lock.
const usePresentationLock = create<{ holderId: string | null }>(() => ({ holderId: null }));

/** Presents the calling sheet once `isOpen` is true and every other sheet has closed. */
export function useSheetPresentation(isOpen: boolean) {
  const sheetId = useId();
  const isPresented = usePresentationLock((lock) => lock.holderId === sheetId);
  const canAcquireLock = usePresentationLock((lock) => isOpen && lock.holderId === null);

  const releaseLock = useCallback(() => {
    usePresentationLock.setState((lock) => (lock.holderId === sheetId ? { holderId: null } : lock));
  }, [sheetId]);

  useEffect(() => {
    if (!canAcquireLock) return;
    usePresentationLock.setState((lock) => ({ holderId: lock.holderId ?? sheetId }));
  }, [canAcquireLock, sheetId]);

  useEffect(() => releaseLock, [releaseLock]);

  return { isPresented, releaseLock };
}
