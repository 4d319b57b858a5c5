import { createStore } from 'zustand';

import type { FormValues } from '@/forms/fields';
import { getTitle, getTotalAmount } from '@/forms/values';
import type { FileStore } from '@/platform/fileStore';
import { hasErrorCode } from '@/services/ApiError';
import { putDraft } from '@/services/drafts';
import { fetchFlow } from '@/services/flows';
import type { FlowDetail, FormDetail } from '@/services/generated';

import { UploadQueue, type Upload } from '../uploadQueue';
import { deleteDraft, saveDraft, type Draft } from '.';
import { convertServerDraft } from './opening';
import { DraftTooLargeError } from './storage';

const AUTOSAVE_DELAY_MS = 400;

type SaveStatus = 'empty' | 'saved' | 'storageFull' | 'tooLarge';

interface DraftWriterOptions {
  userId: string;
  draftId: string;
  form: FormDetail;
  /** The draft as it was opened, or null for a new one. */
  openedDraft: Draft | null;
  uploads: Upload[];
  fileStore: FileStore;
  getValues: () => FormValues;
  onSynced: () => void;
}

/** Saves the draft of an open form to the device as it changes, and to the server on request. */
export class DraftWriter {
  readonly uploadQueue: UploadQueue;
  readonly statusStore;
  /** The other device's version, from a refused save until the user chooses one. */
  readonly conflictStore = createStore<Draft | null>(() => null);
  private draft: Draft | null;
  private baseRevision: number;
  /** The values that the device and the server last received, as JSON. */
  private savedJson: string;
  private syncedJson: string | null;
  private lastSync: Promise<void> = Promise.resolve();
  private autosaveTimer: ReturnType<typeof setTimeout> | undefined;
  private isDeleted = false;
  private isOpen = false;

  constructor(private readonly options: DraftWriterOptions) {
    const { draftId, form, openedDraft, uploads, fileStore, getValues } = options;
    const owner = { type: 'flow', id: draftId, beforeUpload: () => this.sync() } as const;
    this.uploadQueue = new UploadQueue(owner, fileStore, uploads);
    this.statusStore = createStore<SaveStatus>(() => (openedDraft ? 'saved' : 'empty'));
    this.draft = openedDraft;
    this.baseRevision = openedDraft?.baseRevision ?? 0;
    this.savedJson = JSON.stringify(getValues());
    const isSynced = openedDraft?.isSynced && openedDraft.formVersion === form.version;
    this.syncedJson = isSynced ? this.savedJson : null;
  }

  open(): void {
    this.isOpen = true;
  }

  /** Saves for the last time: a late response must not overwrite what a reopened form has saved. */
  close(): void {
    this.saveChanges();
    this.isOpen = false;
  }

  scheduleSave(): void {
    clearTimeout(this.autosaveTimer);
    this.autosaveTimer = setTimeout(() => this.saveChanges(), AUTOSAVE_DELAY_MS);
  }

  /** Saves now if the values changed. Returns the draft, or null if nothing was ever entered. */
  saveChanges(): Draft | null {
    clearTimeout(this.autosaveTimer);
    if (JSON.stringify(this.options.getValues()) !== this.savedJson) void this.save();
    return this.draft;
  }

  /** Writes the draft to the device. A failure is reported as the status, never as a rejection. */
  async save(): Promise<SaveStatus> {
    if (!this.isOpen || this.isDeleted) return 'empty';
    this.savedJson = JSON.stringify(this.options.getValues());
    // The draft needs its own copy: the form mutates its table rows in place.
    this.draft = this.createDraft(JSON.parse(this.savedJson));
    const status = await saveDraft(this.options.userId, this.draft).then(
      (): SaveStatus => 'saved',
      (error: unknown) => (error instanceof DraftTooLargeError ? 'tooLarge' : 'storageFull'),
    );
    this.statusStore.setState(status);
    return status;
  }

  /** Sends the draft to the server. Requests run in order, so older values never win. */
  sync(): Promise<void> {
    const sendDraft = () => this.sendDraft();
    this.lastSync = this.lastSync.then(sendDraft, sendDraft);
    return this.lastSync;
  }

  /** Resolves the conflict: the next sync may replace `otherDraft` on the server. */
  keepOwnVersion(otherDraft: Draft): void {
    this.baseRevision = otherDraft.baseRevision;
    this.conflictStore.setState(null);
    for (const [id, error] of Object.entries(this.uploadQueue.store.getState().errors)) {
      if (hasErrorCode(error, 'draft_changed')) this.uploadQueue.retryUpload(id);
    }
  }

  /** Deletes the draft from the device, and ignores later saves. */
  async delete(): Promise<void> {
    const { userId, draftId, fileStore } = this.options;
    this.isDeleted = true;
    await deleteDraft(userId, draftId, fileStore);
  }

  private async sendDraft(): Promise<void> {
    const { getValues, onSynced } = this.options;
    const values = getValues();
    const json = JSON.stringify(values);
    const finishedUploads = this.uploadQueue.uploads.filter((upload) => upload.isUploaded);

    const flow = await this.putValues(values);

    // Another device may have removed a file from the server's draft.
    for (const { id } of finishedUploads) {
      const isStored = flow.attachments.some((attachment) => attachment.id === id);
      if (!isStored) this.uploadQueue.retryUpload(id);
    }
    this.syncedJson = json;
    this.baseRevision = flow.revision;
    this.conflictStore.setState(null);
    await this.save();
    onSynced();
  }

  private async putValues(values: FormValues): Promise<FlowDetail> {
    const { draftId, form } = this.options;
    const content = { formId: form.id, formVersion: form.version, values };
    try {
      return await putDraft(draftId, { ...content, baseRevision: this.baseRevision });
    } catch (error) {
      if (hasErrorCode(error, 'draft_changed')) {
        this.syncedJson = null;
        this.conflictStore.setState(convertServerDraft(await fetchFlow(draftId)));
      }
      throw error;
    }
  }

  private createDraft(values: FormValues): Draft {
    const { draftId, form } = this.options;
    const { uploads } = this.uploadQueue;
    return {
      id: draftId,
      formId: form.id,
      formVersion: form.version,
      formName: form.name,
      formIcon: form.icon,
      title: getTitle(form.fields, values),
      totalAmount: getTotalAmount(form.fields, values),
      values,
      uploads,
      updatedAt: new Date().toISOString(),
      isSynced: this.savedJson === this.syncedJson && uploads.every((upload) => upload.isUploaded),
      baseRevision: this.baseRevision,
    };
  }
}
