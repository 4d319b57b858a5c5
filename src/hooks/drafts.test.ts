import { act, renderHook } from '@testing-library/react-native';

import { loadDrafts, saveDraft, useDraftsStore } from '@/stores/drafts';
import { createDraft, unloadDrafts } from '@/testing/drafts';
import { createProfile } from '@/testing/factories';
import { NETWORK_FAILURE } from '@/testing/fakeApi';
import { createTestEnvironment } from '@/testing/renderScreen';

import { useDeleteDraft, useLocalDrafts } from './drafts';

const USER_ID = createProfile().id;

beforeEach(async () => {
  unloadDrafts();
  await loadDrafts(USER_ID);
  await saveDraft(USER_ID, createDraft({ id: 'unsynced' }));
  await saveDraft(
    USER_ID,
    createDraft({ id: 'synced', isSynced: true, updatedAt: '2027-03-05T10:00:00.000Z' }),
  );
});

describe('useLocalDrafts', () => {
  it.each([
    [true, ['unsynced']],
    [false, ['synced', 'unsynced']],
  ])('with isOnline %p returns %p', (isOnline, expected) => {
    const { result } = renderHook(useLocalDrafts, createTestEnvironment({ isOnline }));

    expect(result.current.map(({ id }) => id)).toEqual(expected);
  });
});

describe('useDeleteDraft', () => {
  async function deleteAndListIds(draftId, routes) {
    const { result } = renderHook(useDeleteDraft, createTestEnvironment({ routes }));
    await act(() => Promise.allSettled([result.current.mutateAsync(draftId)]));
    return Object.keys(useDraftsStore.getState().drafts);
  }

  it('deletes a draft that the server never had', async () => {
    expect(await deleteAndListIds('unsynced')).toEqual(['synced']);
  });

  it('asks the server too, which may have a first save whose response was lost', async () => {
    const environment = createTestEnvironment();
    const { result } = renderHook(useDeleteDraft, environment);

    await act(() => result.current.mutateAsync('unsynced'));

    expect(environment.api.getRequests('DELETE /flows/unsynced')).toHaveLength(1);
  });

  it('keeps the device’s copy if the request fails', async () => {
    const routes = { 'DELETE /flows/*': NETWORK_FAILURE };

    expect(await deleteAndListIds('synced', routes)).toContain('synced');
  });
});
