import AsyncStorage from '@react-native-async-storage/async-storage';
import { array, boolean, number, object, string } from 'yup';

import type { FormValues } from '@/forms/fields';
import type { FormDetail } from '@/services/generated';

import type { Upload } from '../uploadQueue';

export interface Draft {
  /** The id of the flow. */
  id: string;
  formId: string;
  formVersion: number;
  formName: string;
  formIcon: FormDetail['icon'];
  title: string | null;
  totalAmount: string | null;
  values: FormValues;
  uploads: Upload[];
  updatedAt: string;
  /** Whether the server has these values and files. */
  isSynced: boolean;
  /** The server's revision that the values are based on, or 0 if the server confirmed no save. */
  baseRevision: number;
}

const FORMAT_VERSION = 2;
// Format 1 has no `baseRevision`. The server numbered the drafts that it then had as revision 1.
const FORMAT_1_BASE_REVISION = 1;
// Android writes a larger entry than about 2 MB, and then fails to read it.
const MAX_ENTRY_SIZE_BYTES = 1_500_000;

const uploadSchema = object({
  id: string().required(),
  fieldKey: string().required(),
  name: string().required(),
  mimeType: string().required(),
  sizeBytes: number().required(),
  isUploaded: boolean().required(),
});

const entrySchema = object({
  formatVersion: number().required().oneOf([1, FORMAT_VERSION]),
  draft: object({
    id: string().required(),
    formId: string().required(),
    formVersion: number().required(),
    formName: string().required(),
    formIcon: string().required(),
    title: string().nullable().defined(),
    totalAmount: string().nullable().defined(),
    values: object().required(),
    uploads: array(uploadSchema).required(),
    updatedAt: string().datetime().required(),
    isSynced: boolean().required(),
    baseRevision: number(),
  }).required(),
}).strict();

export class DraftTooLargeError extends Error {}

function getKeyPrefix(userId: string): string {
  return `drafts/${userId}/`;
}

export async function listEntryIds(userId: string): Promise<string[]> {
  const prefix = getKeyPrefix(userId);
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

/** Rejects if the entry is missing, corrupt or of an unknown format version. */
export async function readEntry(userId: string, draftId: string): Promise<Draft> {
  const json = await AsyncStorage.getItem(getKeyPrefix(userId) + draftId);
  const { draft } = entrySchema.validateSync(JSON.parse(json ?? ''));
  return { baseRevision: FORMAT_1_BASE_REVISION, ...draft } as Draft;
}

export async function writeEntry(userId: string, draft: Draft): Promise<void> {
  const json = JSON.stringify({ formatVersion: FORMAT_VERSION, draft });
  const sizeBytes = new TextEncoder().encode(json).length;
  if (sizeBytes > MAX_ENTRY_SIZE_BYTES) {
    throw new DraftTooLargeError(
      `Draft ${draft.id} has ${sizeBytes} bytes; the limit is ${MAX_ENTRY_SIZE_BYTES}`,
    );
  }
  await AsyncStorage.setItem(getKeyPrefix(userId) + draft.id, json);
}

export function removeEntries(userId: string, draftIds: string[]): Promise<void> {
  return AsyncStorage.multiRemove(draftIds.map((draftId) => getKeyPrefix(userId) + draftId));
}
