import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '@/platform/testing/fakeAdapters';
import { clearDrafts, loadDrafts, saveDraft } from '@/stores/drafts';
import { createDraft, unloadDrafts } from '@/testing/drafts';
import { NETWORK_FAILURE } from '@/testing/fakeApi';
import { setOnline } from '@/testing/renderScreen';

import {
  createField,
  flushTasks,
  getLocalDrafts,
  pressButton,
  PURPOSE,
  RECEIPTS,
  renderFormFill,
  typeText,
  USER_ID,
} from './testing/renderFormFill';

function createServerDraft(overrides = {}) {
  const values = { purpose: 'From the server' };
  return createDraft({ status: 'draft', values, attachments: [], ...overrides });
}

async function restartAndGetDrafts() {
  screen.unmount();
  await act(async () => {});
  unloadDrafts();
  await loadDrafts(USER_ID);
  return getLocalDrafts();
}

describe('autosave', () => {
  it('stores typed values on the device only', async () => {
    const { api } = await renderFormFill([PURPOSE]);

    typeText('Purpose', 'Team lunch');
    await screen.findByText('Draft saved');

    expect(api.getRequests('PUT /flows/*')).toEqual([]);
    expect(await restartAndGetDrafts()).toMatchObject([{ title: 'Team lunch', isSynced: false }]);
  });

  it('creates no draft for an untouched form', async () => {
    await renderFormFill([PURPOSE]);

    expect(await restartAndGetDrafts()).toEqual([]);
  });

  it('stores the last keystroke when the screen closes, as on token expiry', async () => {
    await renderFormFill([PURPOSE]);

    typeText('Purpose', 'Team lunch');

    expect(await restartAndGetDrafts()).toMatchObject([{ values: { purpose: 'Team lunch' } }]);
  });

  it('does not write a draft back after sign-out', async () => {
    await renderFormFill([PURPOSE]);
    typeText('Purpose', 'Team lunch');

    await clearDrafts(USER_ID, createFakeAdapters().fileStore);

    expect(await restartAndGetDrafts()).toEqual([]);
  });

  it('reports full storage and keeps the input', async () => {
    await renderFormFill([PURPOSE]);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

    typeText('Purpose', 'Team lunch');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t store your draft/);
    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Team lunch');
  });
});

describe('Save draft', () => {
  it('sends invalid values to the server as typed', async () => {
    const { api } = await renderFormFill([PURPOSE, createField('number', 'Price')]);
    typeText('Price', 'about 5');

    await pressButton('Save draft');

    expect(api.getRequests('PUT /flows/*')[0].body).toEqual({
      formId: 'form-1',
      formVersion: 1,
      baseRevision: 0,
      values: { purpose: '', price: 'about 5' },
    });
    expect(getLocalDrafts()).toMatchObject([{ isSynced: true }]);
  });

  it('saves on the device while offline', async () => {
    const { api } = await renderFormFill([PURPOSE]);
    setOnline(false);

    await pressButton('Save draft');

    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
    expect(api.getRequests('PUT /flows/*')).toEqual([]);
  });

  it('does not overwrite later edits when its response arrives after the screen closed', async () => {
    let respond;
    const routes = { 'PUT /flows/*': () => new Promise((resolve) => (respond = resolve)) };
    await renderFormFill([PURPOSE], { draft: createDraft(), routes });
    await pressButton('Save draft');
    screen.unmount();
    await saveDraft(USER_ID, createDraft({ title: 'Edited later' }));

    respond({ attachments: [] });
    await flushTasks();

    expect(getLocalDrafts()).toMatchObject([{ title: 'Edited later' }]);
  });

  it('leaves the draft unsynced if the request fails', async () => {
    await renderFormFill([PURPOSE], { routes: { 'PUT /flows/*': NETWORK_FAILURE } });

    await pressButton('Save draft');

    expect(getLocalDrafts()).toMatchObject([{ isSynced: false }]);
  });
});

describe('opening a draft', () => {
  const routes = { 'GET /flows/*': createServerDraft() };

  it('prefers unsynced changes to the server’s copy', async () => {
    await renderFormFill([PURPOSE], { draft: createDraft(), routes });

    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Team lunch');
  });

  it('prefers the server’s copy to a synced one', async () => {
    await renderFormFill([PURPOSE], { draft: createDraft({ isSynced: true }), routes });

    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('From the server');
  });

  it('uses the synced copy if the server does not answer', async () => {
    const draft = createDraft({ isSynced: true });

    await renderFormFill([PURPOSE], { draft, routes: { 'GET /flows/*': NETWORK_FAILURE } });

    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Team lunch');
  });

  it('shows the files of a resubmitted copy', async () => {
    const attachments = [
      {
        id: 'a',
        fieldKey: 'receipts',
        name: 'taxi.pdf',
        mimeType: 'application/pdf',
        sizeBytes: 1,
      },
    ];

    await renderFormFill([RECEIPTS], {
      flowId: 'draft-1',
      routes: { 'GET /flows/*': createServerDraft({ attachments }) },
    });

    expect(screen.getByText('taxi.pdf')).toBeOnTheScreen();
  });

  it('keeps the values of an older version and says that the form changed', async () => {
    await renderFormFill([PURPOSE], { draft: createDraft(), form: { version: 2 } });

    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Team lunch');
    expect(screen.getByText(/This form has changed/)).toBeOnTheScreen();
  });

  it('opens the flow if it was submitted elsewhere', async () => {
    const { getCurrentRoute } = await renderFormFill([PURPOSE], {
      draft: createDraft({ isSynced: true }),
      routes: { 'GET /flows/*': createServerDraft({ status: 'pending' }) },
    });

    expect(getCurrentRoute().name).toBe('FlowDetail');
    expect(getLocalDrafts()).toEqual([]);
  });

  it('says that a draft deleted elsewhere is no longer available', async () => {
    await renderFormFill([PURPOSE], { draft: createDraft({ isSynced: true }) });

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });
});

describe('a corrupt entry', () => {
  beforeEach(() => AsyncStorage.setItem(`drafts/${USER_ID}/draft-1`, '{"formatVersion":1,"dra'));

  it('is replaced by the server’s copy', async () => {
    const routes = { 'GET /flows/*': createServerDraft() };

    await renderFormFill([PURPOSE], { flowId: 'draft-1', routes });

    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('From the server');
    expect(screen.getByText(/copy on this phone was damaged/)).toBeOnTheScreen();
  });

  it('offers a blank form if the server has no copy', async () => {
    await renderFormFill([PURPOSE], { flowId: 'draft-1' });

    expect(screen.getByText(/You can start again here/)).toBeOnTheScreen();
  });
});
