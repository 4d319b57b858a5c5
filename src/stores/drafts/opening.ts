import type { FileStore } from '@/platform/fileStore';
import { isNotFoundError } from '@/services/ApiError';
import { fetchFlow } from '@/services/flows';
import type { FlowDetail } from '@/services/generated';

import { deleteDraft, loadDrafts, saveDraft, useDraftsStore, type Draft } from '.';

export type OpenedDraft =
  | { status: 'open'; draft: Draft | null; wasUnreadable: boolean }
  | { status: 'submitted' }
  | { status: 'deleted' };

interface OpenDraftOptions {
  userId: string;
  draftId: string;
  isNew: boolean;
  isOnline: boolean;
  fileStore: FileStore;
}

export function convertServerDraft(flow: FlowDetail): Draft {
  return {
    id: flow.id,
    formId: flow.formId,
    formVersion: flow.formVersion,
    formName: flow.formName,
    formIcon: flow.formIcon,
    title: flow.title,
    totalAmount: flow.totalAmount,
    values: flow.values,
    uploads: flow.attachments.map((attachment) => ({ ...attachment, isUploaded: true })),
    updatedAt: new Date(flow.updatedAt).toISOString(),
    isSynced: true,
    baseRevision: flow.revision,
  };
}

/** Returns the device's copy if it has changes that the server lacks, else the server's copy. */
export async function openDraft(options: OpenDraftOptions): Promise<OpenedDraft> {
  const { userId, draftId, isNew, isOnline, fileStore } = options;
  await loadDrafts(userId);
  const { drafts, unreadableIds } = useDraftsStore.getState();
  const localDraft = drafts[draftId] ?? null;
  const wasUnreadable = unreadableIds.includes(draftId);
  const localResult = { status: 'open', draft: localDraft, wasUnreadable } as const;
  if (isNew || (localDraft && !(localDraft.isSynced && isOnline))) return localResult;

  let flow: FlowDetail | null = null;
  try {
    flow = await fetchFlow(draftId);
  } catch (error) {
    if (!isNotFoundError(error)) {
      if (localDraft) return localResult;
      throw error;
    }
    if (wasUnreadable) return localResult;
  }

  if (flow?.status !== 'draft') {
    await deleteDraft(userId, draftId, fileStore);
    return { status: flow ? 'submitted' : 'deleted' };
  }
  const draft = convertServerDraft(flow);
  // The copy only lets the draft open offline later, so full storage must not stop it opening now.
  await Promise.allSettled([saveDraft(userId, draft)]);
  return { status: 'open', draft, wasUnreadable };
}
