import { screen, waitFor } from '@testing-library/react-native';

import { loadDrafts, saveDraft, useDraftsStore } from '@/stores/drafts';
import { createPage } from '@/testing/fakeApi';
import { pressControl, typeSearchText } from '@/testing/interactions';
import { createFlowSummary, createFormSummary } from '@/testing/listFactories';
import { MAYA } from '@/testing/people';
import { renderScreen } from '@/testing/renderScreen';

import { MyFlowsScreen } from './MyFlowsScreen';

function renderMyFlows({ flows = [], ...options } = {}) {
  const routes = {
    'GET /flows': createPage(flows),
    'GET /forms': [createFormSummary()],
    'DELETE /flows/*': null,
  };
  return renderScreen(MyFlowsScreen, { routes, ...options });
}

function expectLastListRequest(api, params: object) {
  return waitFor(() => expect(api.getRequests('GET /flows').at(-1).params).toMatchObject(params));
}

describe('submitted flows', () => {
  it('opens on the Pending tab', async () => {
    const { api } = await renderMyFlows();

    await expectLastListRequest(api, { scope: 'own', status: ['pending'] });
  });

  it('requests rejected and cancelled flows for the Rejected tab', async () => {
    const { api } = await renderMyFlows();

    await pressControl('radio', 'Rejected');

    await expectLastListRequest(api, { status: ['rejected', 'cancelled'] });
  });

  it('labels a cancelled flow', async () => {
    const flows = [createFlowSummary({ status: 'cancelled', currentStep: null })];

    await renderMyFlows({ flows, params: { status: 'rejected' } });

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('filters by form', async () => {
    const { api } = await renderMyFlows();

    await pressControl('button', 'Filter by form');
    await pressControl('radio', 'Expense claim');

    await expectLastListRequest(api, { formId: 'form-expense' });
  });

  it('removes the start date that the dashboard set', async () => {
    const { api } = await renderMyFlows({
      params: { status: 'completed', startDate: '2020-02-05' },
    });

    await pressControl('button', 'Remove filter: Since 5 Feb 2020');

    await expectLastListRequest(api, { status: ['completed'], startDate: undefined });
  });
});

describe('drafts', () => {
  const params = { status: 'draft' };
  const serverDraft = createFlowSummary({ status: 'draft', number: null, currentStep: null });

  async function saveLocalDraft(title: string, baseRevision = 2) {
    await loadDrafts(MAYA.id);
    const { id, formId, formName, formIcon, updatedAt } = serverDraft;
    const content = { formVersion: 1, totalAmount: null, values: {}, uploads: [], isSynced: false };
    await saveDraft(MAYA.id, {
      id,
      formId,
      formName,
      formIcon,
      updatedAt,
      title,
      baseRevision,
      ...content,
    });
  }

  beforeEach(() => useDraftsStore.setState(useDraftsStore.getInitialState()));

  it("shows the phone's draft instead of the server's copy", async () => {
    await saveLocalDraft('Edited on the train');

    await renderMyFlows({ flows: [serverDraft], params });

    const rows = await screen.findAllByRole('button', { name: /^Expense claim,/ });
    expect(rows).toHaveLength(1);
    expect(rows[0]).toHaveAccessibleName(/Edited on the train, On this phone/);
  });

  it("lists the phone's drafts while offline with nothing cached", async () => {
    await saveLocalDraft('Edited on the train');

    await renderMyFlows({ params, isOnline: false });

    expect(await screen.findByText('Edited on the train')).toBeOnTheScreen();
  });

  it("searches the phone's drafts", async () => {
    await saveLocalDraft('Edited on the train');
    await renderMyFlows({ params });

    await typeSearchText('hotel');

    expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
  });

  it('reopens a draft in its form', async () => {
    const { getCurrentRoute } = await renderMyFlows({ flows: [serverDraft], params });

    await pressControl('button', /^Expense claim,/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'FormFill',
      params: { formId: 'form-expense', flowId: 'flow-1' },
    });
  });

  it('deletes a draft after a confirmation', async () => {
    const { api } = await renderMyFlows({ flows: [serverDraft], params });
    await pressControl('button', 'Delete draft: Client workshop');
    api.setRoute('GET /flows', createPage([]));

    await pressControl('button', 'Delete draft');

    await screen.findByText('Draft deleted');
    expect(api.getRequests('DELETE /flows/flow-1')).toHaveLength(1);
  });

  it('deletes a draft that never reached the server while offline', async () => {
    await saveLocalDraft('Edited on the train', 0);
    const { api } = await renderMyFlows({ params, isOnline: false });
    await pressControl('button', 'Delete draft: Edited on the train');

    await pressControl('button', 'Delete draft');

    await screen.findByText('Draft deleted');
    expect(useDraftsStore.getState().drafts).toEqual({});
    expect(api.getRequests('DELETE /flows/*')).toEqual([]);
  });

  it('needs a connection to delete a draft that the server has', async () => {
    await saveLocalDraft('Edited on the train');
    await renderMyFlows({ params, isOnline: false });

    await pressControl('button', 'Delete draft: Edited on the train');

    expect(await screen.findByRole('button', { name: 'Delete draft' })).toBeDisabled();
  });
});
