import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '@/platform/testing/fakeAdapters';
import { createPage, TIMEOUT_FAILURE } from '@/testing/fakeApi';
import {
  createAttachment,
  createCompletedFlow,
  createPendingFlow,
} from '@/testing/flowDetailFactories';
import { DANIEL, LENA, MAYA } from '@/testing/people';
import { setOnline } from '@/testing/renderScreen';

import { pressButton, renderFlowDetail } from './testing/renderFlowDetail';

function createOwnFlow(overrides = {}) {
  const flow = createPendingFlow({
    initiator: MAYA,
    canDecide: false,
    canCancel: true,
    canRemind: true,
  });
  return { ...flow, currentStep: { ...flow.currentStep, approver: LENA }, ...overrides };
}

async function chooseMenuItem(name) {
  await pressButton('More actions');
  await pressButton(name);
}

describe('menu', () => {
  it('is absent for a user who can only read the flow', async () => {
    await renderFlowDetail(createPendingFlow({ canDecide: false }));

    expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
  });

  it('is disabled while offline', async () => {
    await renderFlowDetail(createOwnFlow());
    setOnline(false);

    await pressButton('More actions');

    expect(await screen.findByRole('button', { name: 'Cancel request' })).toBeDisabled();
  });
});

describe('cancel', () => {
  it('cancels the flow after a confirmation', async () => {
    const { updateFlowOn } = await renderFlowDetail(createOwnFlow());
    updateFlowOn('POST /flows/flow-1/cancel', createCompletedFlow({ status: 'cancelled' }));
    await chooseMenuItem('Cancel request');
    await screen.findByRole('heading', { name: 'Cancel this request?' });

    await pressButton('Cancel request');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('is not offered once a step is approved', async () => {
    await renderFlowDetail(createOwnFlow({ canCancel: false }));

    await pressButton('More actions');

    await screen.findByRole('button', { name: 'Send a reminder' });
    expect(screen.queryByRole('button', { name: 'Cancel request' })).toBeNull();
  });
});

describe('remind', () => {
  it('names who was reminded', async () => {
    const { updateFlowOn } = await renderFlowDetail(createOwnFlow());
    updateFlowOn('POST /flows/flow-1/remind', createOwnFlow({ canRemind: false }));

    await chooseMenuItem('Send a reminder');

    expect(await screen.findByText('Reminder sent to Lena Weber')).toBeOnTheScreen();
  });

  it("is disabled after the day's reminder", async () => {
    await renderFlowDetail(createOwnFlow({ canRemind: false }));

    await pressButton('More actions');

    expect(await screen.findByRole('button', { name: 'Send a reminder' })).toBeDisabled();
  });
});

describe('reassign', () => {
  const REASSIGN_ROUTE = 'POST /flows/flow-1/steps/step-1/reassign';

  async function openPersonPicker() {
    const result = await renderFlowDetail(createPendingFlow(), {
      routes: { 'GET /users': createPage([DANIEL, LENA]) },
    });
    await chooseMenuItem('Reassign');
    await screen.findByRole('radio', { name: 'Lena Weber' });
    return result;
  }

  it('does not offer the initiator', async () => {
    await openPersonPicker();

    expect(screen.queryByRole('radio', { name: 'Daniel Reyes' })).toBeNull();
  });

  it('says so when the search finds nobody', async () => {
    const { api } = await openPersonPicker();
    api.setRoute('GET /users', ({ params }) =>
      createPage(params.searchText === 'zz' ? [] : [LENA]),
    );

    fireEvent.changeText(screen.getByLabelText('Search colleagues'), 'zz');

    expect(await screen.findByText('Nobody found')).toBeOnTheScreen();
  });

  it('sends the colleague and the comment', async () => {
    const { api, updateFlowOn } = await openPersonPicker();
    updateFlowOn(REASSIGN_ROUTE, createPendingFlow({ canDecide: false }));
    fireEvent.press(screen.getByRole('radio', { name: 'Lena Weber' }));
    fireEvent.changeText(await screen.findByLabelText('Comment'), 'Your budget.');

    await pressButton('Reassign');

    await screen.findByText('Reassigned to Lena Weber');
    expect(api.getRequests(REASSIGN_ROUTE)).toMatchObject([
      { body: { approverId: LENA.id, comment: 'Your budget.' } },
    ]);
  });
});

describe('copy', () => {
  const COPY_ROUTE = 'POST /flows/flow-1/copy';
  const rejectedFlow = createCompletedFlow({ status: 'rejected', canCopy: true });
  const routes = { [COPY_ROUTE]: createPendingFlow({ id: 'draft-1', status: 'draft' }) };
  const draftRoute = { name: 'FormFill', params: { formId: 'form-1', flowId: 'draft-1' } };

  it('opens a draft of a rejected flow', async () => {
    const { getCurrentRoute } = await renderFlowDetail(rejectedFlow, { routes });

    await pressButton('Edit and resubmit');

    await waitFor(() => expect(getCurrentRoute()).toMatchObject(draftRoute));
  });

  it('opens a draft of a completed flow from the menu', async () => {
    const { getCurrentRoute } = await renderFlowDetail(createCompletedFlow({ canCopy: true }), {
      routes,
    });

    await chooseMenuItem('Copy to a new request');

    await waitFor(() => expect(getCurrentRoute()).toMatchObject(draftRoute));
  });

  it('retries with the same draft id after a timeout', async () => {
    const { api } = await renderFlowDetail(rejectedFlow, {
      routes: { [COPY_ROUTE]: TIMEOUT_FAILURE },
    });
    await pressButton('Edit and resubmit');
    await screen.findByText(/took too long/);
    await screen.findByRole('button', { name: 'Edit and resubmit', busy: false });

    await pressButton('Edit and resubmit');

    await waitFor(() => expect(api.getRequests(COPY_ROUTE)).toHaveLength(2));
    const [first, second] = api.getRequests(COPY_ROUTE);
    expect(second.body).toEqual({ id: first.body.id });
  });
});

describe('Export PDF', () => {
  it.each(['pending', 'rejected', 'cancelled'])('is absent from a %s flow', async (status) => {
    await renderFlowDetail(createCompletedFlow({ status }));

    expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
  });

  it('shares a PDF named after the form and the number', async () => {
    const { adapters } = await renderFlowDetail(createCompletedFlow());

    await pressButton('Export PDF');

    await waitFor(() =>
      expect(adapters.shareSheet.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ name: 'Expense claim 1042.pdf' }),
      ),
    );
  });

  it.each(['downloadFile', 'verifyImage'])('names the image for which %s fails', async (method) => {
    const adapters = createFakeAdapters();
    adapters.fileStore[method].mockRejectedValue(new Error('failed'));
    const attachments = [createAttachment({ name: 'Lunch.jpg', mimeType: 'image/jpeg' })];
    await renderFlowDetail(createCompletedFlow({ attachments }), { adapters });

    await pressButton('Export PDF');

    expect(
      await screen.findByRole('alert', { name: /“Lunch.jpg” couldn’t be loaded/ }),
    ).toBeOnTheScreen();
    expect(adapters.printer.printToPdf).not.toHaveBeenCalled();
  });
});
