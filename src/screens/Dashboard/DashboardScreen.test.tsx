import { screen } from '@testing-library/react-native';

import { pullToRefresh } from '@/components/testing/pullToRefresh';
import { createErrorResponse } from '@/testing/fakeApi';
import { pressControl } from '@/testing/interactions';
import { createDashboard } from '@/testing/listFactories';
import { renderScreen, setOnline } from '@/testing/renderScreen';

import { DashboardScreen } from './DashboardScreen';

function renderDashboard({ dashboard = createDashboard(), user = {} } = {}) {
  return renderScreen(DashboardScreen, { routes: { 'GET /dashboard': dashboard }, user });
}

it.each([
  ['Awaiting my action: 4', { name: 'Inbox' }],
  ['My pending flows: 2', { name: 'MyFlows', params: { status: 'pending' } }],
  [
    'Completed (30 days): 11',
    { name: 'MyFlows', params: { status: 'completed', startDate: '2020-02-05' } },
  ],
  ['Leave balance (days): 14.5', { name: 'Leave' }],
])('opens the list behind the tile "%s"', async (name, expectedRoute) => {
  const { getCurrentRoute } = await renderDashboard();

  await pressControl('button', name);

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

it('opens the oldest waiting request on Review', async () => {
  const { getCurrentRoute } = await renderDashboard();

  await pressControl('button', 'Review');

  expect(getCurrentRoute()).toMatchObject({
    name: 'FlowDetail',
    params: { flowId: 'flow-9', fromInbox: true },
  });
});

it('says how long the oldest request has waited', async () => {
  await renderDashboard();

  expect(await screen.findByText('Oldest has waited 3 days')).toBeOnTheScreen();
});

it('has no Review button when nothing is waiting', async () => {
  await renderDashboard({
    dashboard: createDashboard({ inboxCounts: { flow: 0, leave: 0 }, oldestInboxEntry: null }),
  });

  await screen.findByText('You’re all caught up');
  expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();
});

it('says what, how much and with whom for a flow in progress', async () => {
  await renderDashboard();

  expect(await screen.findByRole('button', { name: /^Expense claim,/ })).toHaveAccessibleName(
    'Expense claim, #1042, Client workshop, 1,219.75, With Priya Nair · step 2 of 3, Pending',
  );
});

it.each([
  [true, 1],
  [false, 0],
])('offers My team only to a manager (isManager: %s)', async (isManager, expectedCount) => {
  await renderDashboard({ user: { isManager } });

  await screen.findByRole('button', { name: 'History' });
  expect(screen.queryAllByRole('button', { name: 'My team' })).toHaveLength(expectedCount);
});

it('loads on Retry after a failure', async () => {
  const { api } = await renderDashboard({ dashboard: createErrorResponse(500, 'server_error') });
  await screen.findByText('This didn’t load');
  api.setRoute('GET /dashboard', createDashboard());

  await pressControl('button', 'Retry');

  expect(await screen.findByRole('button', { name: 'Review' })).toBeOnTheScreen();
});

it('keeps the counts under an Offline banner', async () => {
  await renderDashboard();
  const tile = await screen.findByRole('button', { name: 'My pending flows: 2' });

  setOnline(false);

  expect(screen.getByText(/^Offline · last updated/)).toBeOnTheScreen();
  expect(tile).toBeOnTheScreen();
});

it.each(['GET /dashboard', 'GET /notifications/unread-count'])(
  'repeats %s on a pull to refresh',
  async (route) => {
    const { api } = await renderDashboard();

    await pullToRefresh();

    expect(api.getRequests(route)).toHaveLength(2);
  },
);
