import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { pullToRefresh } from '@/components/testing/pullToRefresh';
import { FORMATTERS } from '@/formatting/formatters';
import { createErrorResponse, createPage, TIMEOUT_FAILURE } from '@/testing/fakeApi';
import { pressControl, typeSearchText } from '@/testing/interactions';
import {
  createDashboard,
  createFlowInboxItem,
  createFlowSummary,
  createLeaveInboxItem,
} from '@/testing/listFactories';
import { PRIYA } from '@/testing/people';
import { renderScreen, setOnline } from '@/testing/renderScreen';

import { InboxScreen } from './InboxScreen';

const FLOW_APPROVAL = 'POST /flows/flow-1/steps/step-2/act';
const LEAVE_APPROVAL = 'POST /leave/requests/leave-1/act';

function renderInbox({
  items = [createFlowInboxItem(), createLeaveInboxItem()],
  routes = {},
} = {}) {
  return renderScreen(InboxScreen, {
    routes: {
      'GET /inbox': createPage(items),
      'GET /dashboard': createDashboard(),
      'GET /forms': [],
      [FLOW_APPROVAL]: {},
      [LEAVE_APPROVAL]: {},
      ...routes,
    },
  });
}

describe('list', () => {
  it('marks a request that has waited two days or more', async () => {
    await renderInbox();

    expect(
      await screen.findByRole('button', { name: /^Expense claim.*Daniel Reyes, Waiting 3 days$/ }),
    ).toBeOnTheScreen();
  });

  it('labels a withdrawal', async () => {
    await renderInbox({ items: [createLeaveInboxItem({ isWithdrawalPending: true })] });

    expect(await screen.findByText('Withdrawal · 24 – 26 Mar 2020')).toBeOnTheScreen();
  });

  it('names the person that a delegate decides for', async () => {
    const currentStep = { ...createFlowSummary().currentStep, onBehalfOf: PRIYA };

    await renderInbox({ items: [createFlowInboxItem({ currentStep })] });

    expect(await screen.findByText('Daniel Reyes · for Priya Nair')).toBeOnTheScreen();
  });

  it('opens a leave request', async () => {
    const { getCurrentRoute } = await renderInbox();

    await pressControl('button', /^Annual leave,/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'LeaveDetail',
      params: { requestId: 'leave-1', fromInbox: true },
    });
  });

  it('filters by kind', async () => {
    const { api } = await renderInbox();

    await pressControl('radio', 'Leave · 1');

    await waitFor(() => expect(api.getRequests('GET /inbox').at(-1).params.kind).toBe('leave'));
  });

  it('sends one search request for several keystrokes', async () => {
    const { api } = await renderInbox();
    api.setRoute('GET /inbox', createPage([]));

    await typeSearchText('so');
    await typeSearchText('sofia ');

    await screen.findByText('Nothing matches');
    expect(api.getRequests('GET /inbox').map(({ params }) => params.searchText)).toEqual([
      undefined,
      'sofia',
    ]);
  });

  it('shows "No pending items" when empty', async () => {
    await renderInbox({ items: [] });

    expect(await screen.findByText('No pending items')).toBeOnTheScreen();
  });

  it.each(['GET /inbox', 'GET /dashboard'])('repeats %s on a pull to refresh', async (route) => {
    const { api } = await renderInbox();

    await pullToRefresh();

    expect(api.getRequests(route)).toHaveLength(2);
  });
});

describe('bulk approval', () => {
  async function selectAllItems() {
    await pressControl('button', 'Select several');
    await pressControl('button', 'Select all');
  }

  async function confirmApproval(count: number) {
    await pressControl('button', `Approve ${count}`);
    await pressControl('button', 'Confirm approval');
    await screen.findByRole('button', { name: 'Done' });
  }

  function listWrittenRoutes(api) {
    return api.requests.map(({ route }) => route).filter((route) => route.startsWith('POST'));
  }

  if (Platform.OS === 'android') {
    it('ends selection mode on Back', async () => {
      await renderInbox();
      await selectAllItems();

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.getByRole('button', { name: 'Select several' })).toBeOnTheScreen();
    });
  }

  it('approves only the selected items', async () => {
    const { api } = await renderInbox();
    await selectAllItems();
    await pressControl('checkbox', /^Expense claim,/);

    await confirmApproval(1);

    expect(listWrittenRoutes(api)).toEqual([LEAVE_APPROVAL]);
  });

  it('reports "Already decided" and continues with the next item', async () => {
    await renderInbox({ routes: { [FLOW_APPROVAL]: createErrorResponse(409, 'already_decided') } });
    await selectAllItems();

    await confirmApproval(2);

    expect(screen.getByRole('heading', { name: '1 of 2 approved' })).toBeOnTheScreen();
    expect(screen.getByText('Already decided')).toBeOnTheScreen();
  });

  it('lists a failure before the approved items', async () => {
    await renderInbox({
      routes: { [LEAVE_APPROVAL]: createErrorResponse(409, 'already_decided') },
    });
    await selectAllItems();

    await confirmApproval(2);

    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(/Already decided/);
  });

  it('offers to select the loaded items when the list has a further page', async () => {
    const items = [createFlowInboxItem(), createLeaveInboxItem()];
    await renderInbox({ routes: { 'GET /inbox': { items, nextCursor: 'page-2' } } });

    await pressControl('button', 'Select several');

    expect(screen.getByRole('button', { name: 'Select first 2' })).toBeOnTheScreen();
  });

  it('does not send the remaining items after a timeout', async () => {
    const { api } = await renderInbox({ routes: { [FLOW_APPROVAL]: TIMEOUT_FAILURE } });
    await selectAllItems();

    await confirmApproval(2);

    expect(listWrittenRoutes(api)).toEqual([FLOW_APPROVAL]);
    expect(screen.getByText(/^Not sent/)).toBeOnTheScreen();
  });

  it('targets the step that was selected, even after a refetch', async () => {
    const { api, queryClient } = await renderInbox({ items: [createFlowInboxItem()] });
    await selectAllItems();
    const currentStep = { ...createFlowSummary().currentStep, id: 'step-3' };
    api.setRoute('GET /inbox', createPage([createFlowInboxItem({ currentStep })]));
    await act(() => queryClient.invalidateQueries());

    await confirmApproval(1);

    expect(listWrittenRoutes(api)).toEqual([FLOW_APPROVAL]);
  });

  it('re-renders only the row that is toggled', async () => {
    const amounts = ['1', '2', '3'];
    await renderInbox({
      items: amounts.map((amount) => createFlowInboxItem({ id: amount, totalAmount: amount })),
    });
    await selectAllItems();
    // Each render of a row formats its amount once.
    const formatAmount = jest.spyOn(FORMATTERS.en, 'formatAmount');

    await pressControl('checkbox', /, 2\.00,/);

    expect(formatAmount.mock.calls).toEqual([['2']]);
  });

  it('leaves selection mode after the results', async () => {
    await renderInbox();
    await selectAllItems();
    await confirmApproval(2);

    await pressControl('button', 'Done');

    expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
  });

  it('is disabled while offline', async () => {
    await renderInbox();
    await selectAllItems();

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Approve 2' })).toBeDisabled();
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });
});
