import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeAdapters } from '@/platform/testing/fakeAdapters';
import { createDraft, unloadDrafts } from '@/testing/drafts';

import { clearDrafts, deleteDraft, loadDrafts, saveDraft, useDraftsStore } from '.';
import { DraftTooLargeError } from './storage';

const UPLOAD = {
  id: 'file-1',
  fieldKey: 'receipts',
  name: 'receipt.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 1,
  isUploaded: false,
};

async function restartAs(userId) {
  unloadDrafts();
  await loadDrafts(userId);
  return useDraftsStore.getState();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await restartAs('maya');
});

it('restores a draft and its files after a restart', async () => {
  const draft = createDraft({ uploads: [UPLOAD] });
  await saveDraft('maya', draft);

  expect((await restartAs('maya')).drafts).toEqual({ [draft.id]: draft });
});

it('loads a draft of format 1 unchanged, as based on revision 1', async () => {
  const { baseRevision: _baseRevision, ...draft } = createDraft({ uploads: [UPLOAD] });
  await AsyncStorage.setItem('drafts/maya/draft-1', JSON.stringify({ formatVersion: 1, draft }));

  expect((await restartAs('maya')).drafts).toEqual({ [draft.id]: { ...draft, baseRevision: 1 } });
});

it('does not load another user’s drafts', async () => {
  await saveDraft('maya', createDraft());

  await loadDrafts('daniel');

  expect(useDraftsStore.getState().drafts).toEqual({});
});

it.each([
  ['invalid JSON', '{"formatVersion":'],
  ['a missing property', JSON.stringify({ formatVersion: 1, draft: { id: 'other' } })],
  ['a future format', JSON.stringify({ formatVersion: 3, draft: createDraft({ id: 'other' }) })],
])('loads the remaining drafts beside an entry with %s', async (_name, json) => {
  await saveDraft('maya', createDraft());
  await AsyncStorage.setItem('drafts/maya/other', json);

  const { drafts, unreadableIds } = await restartAs('maya');

  expect(Object.keys(drafts)).toEqual(['draft-1']);
  expect(unreadableIds).toEqual(['other']);
});

it('keeps the previous entry when a draft outgrows the size limit in bytes', async () => {
  await saveDraft('maya', createDraft());

  const result = saveDraft('maya', createDraft({ values: { purpose: '領'.repeat(600_000) } }));

  await expect(result).rejects.toThrow(DraftTooLargeError);
  expect((await restartAs('maya')).drafts['draft-1'].values).toEqual({ purpose: 'Team lunch' });
});

it('deletes a draft with its files', async () => {
  const { fileStore } = createFakeAdapters();
  await saveDraft('maya', createDraft({ uploads: [UPLOAD] }));

  await deleteDraft('maya', 'draft-1', fileStore);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(fileStore.deleteKeptFile).toHaveBeenCalledWith(UPLOAD.id);
});

it('clears drafts that were never loaded, and no other key', async () => {
  await saveDraft('maya', createDraft());
  await AsyncStorage.setItem('preferences', '{}');
  unloadDrafts();

  await clearDrafts('maya', createFakeAdapters().fileStore);

  expect(await AsyncStorage.getAllKeys()).toEqual(['preferences']);
});
