import { act, renderHook } from '@testing-library/react-native';

import { createLocalFile } from '@/platform/testing/fakeAdapters';
import { createTestEnvironment } from '@/testing/renderScreen';

import { useLeaveDraft } from './useLeaveDraft';

async function openDraft(options = {}) {
  const environment = createTestEnvironment({ routes: { 'POST /attachments': {} }, ...options });
  const hook = renderHook(useLeaveDraft, environment);
  await act(async () => {});
  return { ...environment, ...hook };
}

async function openDraftWithFile() {
  const opened = await openDraft();
  const { uploadQueue } = opened.result.current;
  await act(() => uploadQueue.addFile(createLocalFile(), null));
  return { ...opened, fileId: uploadQueue.uploads[0].id };
}

it('uploads the file of a restored draft again, under the same ids', async () => {
  const { adapters, result, unmount, fileId } = await openDraftWithFile();
  unmount();

  const { api } = await openDraft({ adapters });

  const [{ body }] = api.getRequests('POST /attachments');
  expect([body.get('id'), body.get('ownerId')]).toEqual([fileId, result.current.requestId]);
});

it('deletes the kept file with the draft', async () => {
  const { adapters, result, fileId } = await openDraftWithFile();

  await act(async () => result.current.deleteDraft());

  expect(await adapters.fileStore.getKeptFileUri(fileId)).toBeNull();
});

it("does not restore another user's draft", async () => {
  (await openDraftWithFile()).unmount();

  const { result } = await openDraft({ user: { id: 'user-daniel' } });

  expect(result.current.hasAttachment).toBe(false);
});
