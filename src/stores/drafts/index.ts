import { create } from 'zustand';

import type { FileStore } from '@/platform/fileStore';

import { listEntryIds, readEntry, removeEntries, writeEntry, type Draft } from './storage';

export type { Draft };

interface DraftsState {
  /** The user whose drafts are loaded. */
  userId: string | null;
  drafts: Record<string, Draft>;
  /** Stored entries that are corrupt. They stay until they are replaced or deleted. */
  unreadableIds: string[];
}

const INITIAL_STATE: DraftsState = { userId: null, drafts: {}, unreadableIds: [] };

export const useDraftsStore = create<DraftsState>(() => INITIAL_STATE);

function isLoaded(userId: string): boolean {
  return useDraftsStore.getState().userId === userId;
}

/** Whether the server has confirmed no save of `draft`. */
export function isOnDeviceOnly(draft: Draft | undefined): boolean {
  return draft?.baseRevision === 0;
}

/** Reads the stored drafts of `userId` into memory, unless they are already there. */
export async function loadDrafts(userId: string): Promise<void> {
  if (isLoaded(userId)) return;
  const draftIds = await listEntryIds(userId).catch((error: unknown) => {
    console.warn(`The drafts of user ${userId} could not be listed`, error);
    return [];
  });
  const results = await Promise.allSettled(draftIds.map((id) => readEntry(userId, id)));
  const drafts = Object.fromEntries(
    results.filter((result) => result.status === 'fulfilled').map(({ value }) => [value.id, value]),
  );
  // A concurrent call may have finished first, and a draft may have been saved since.
  if (isLoaded(userId)) return;
  const unreadableIds = draftIds.filter((id) => !(id in drafts));
  useDraftsStore.setState({ userId, drafts, unreadableIds });
}

/** Rejects if the device cannot store `draft`, which then stays in memory only. */
export async function saveDraft(userId: string, draft: Draft): Promise<void> {
  // A form that unmounts after sign-out must not write its draft back.
  if (!isLoaded(userId)) return;
  useDraftsStore.setState(({ drafts, unreadableIds }) => ({
    drafts: { ...drafts, [draft.id]: draft },
    unreadableIds: unreadableIds.filter((id) => id !== draft.id),
  }));
  await writeEntry(userId, draft);
}

/** Deletes the entry and the files of `draftId` from the device. */
export async function deleteDraft(
  userId: string,
  draftId: string,
  fileStore: FileStore,
): Promise<void> {
  const { drafts, unreadableIds } = useDraftsStore.getState();
  const { [draftId]: draft, ...otherDrafts } = drafts;
  useDraftsStore.setState({
    drafts: otherDrafts,
    unreadableIds: unreadableIds.filter((id) => id !== draftId),
  });
  await removeEntries(userId, [draftId]);
  await Promise.all(draft?.uploads.map(({ id }) => fileStore.deleteKeptFile(id)) ?? []);
}

export async function deleteUnreadableDrafts(userId: string): Promise<void> {
  await removeEntries(userId, useDraftsStore.getState().unreadableIds);
  useDraftsStore.setState({ unreadableIds: [] });
}

/** Deletes every draft of `userId`, with its files, from the device. */
export async function clearDrafts(userId: string, fileStore: FileStore): Promise<void> {
  useDraftsStore.setState(INITIAL_STATE);
  await Promise.all([
    listEntryIds(userId).then((draftIds) => removeEntries(userId, draftIds)),
    fileStore.deleteKeptFiles(),
  ]);
}
