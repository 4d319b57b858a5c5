import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { DateRange, UserSummary } from '@/services/generated';

import type { Upload } from './uploadQueue';

/** What the user entered. A null choice falls back to its preset. */
export interface LeaveInput {
  leaveTypeId: string | null;
  dates: DateRange | null;
  halfDay: boolean;
  reason: string;
  isDelegating: boolean | null;
  delegate: UserSummary | null;
}

/** The open leave form, stored so that it survives an ended session, a crash and a restart. */
export interface LeaveDraft {
  userId: string;
  /** One id for every attempt, so that a retry after a lost response creates no second request. */
  requestId: string;
  input: LeaveInput;
  uploads: Upload[];
}

interface LeaveDraftState {
  draft: LeaveDraft | null;
}

export const useLeaveDraftStore = create<LeaveDraftState>()(
  persist((): LeaveDraftState => ({ draft: null }), {
    name: 'leaveDraft',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Replaces the draft, or deletes it if `draft` is null. If storage is full, it stays in memory. */
export async function setLeaveDraft(draft: LeaveDraft | null): Promise<void> {
  try {
    await useLeaveDraftStore.setState({ draft });
  } catch (error) {
    console.warn('The leave draft could not be written', error);
  }
}
