import { screen } from '@testing-library/react-native';

import { pullToRefresh } from '@/components/testing/pullToRefresh';
import { createErrorResponse, createPage } from '@/testing/fakeApi';
import { pressControl } from '@/testing/interactions';
import { createLeaveSummary } from '@/testing/listFactories';
import { renderScreen } from '@/testing/renderScreen';

import { LeaveHomeScreen } from './LeaveHomeScreen';
import { createOverview, freezeDate } from './testing/leaveFactories';

freezeDate();

function renderHome(routes = {}) {
  const defaults = {
    'GET /leave/overview': createOverview(),
    'GET /leave/requests': createPage([createLeaveSummary()]),
  };
  return renderScreen(LeaveHomeScreen, { routes: { ...defaults, ...routes } });
}

it('shows the available, used and pending days of a leave type', async () => {
  await renderHome();

  expect(await screen.findByText('14.5')).toBeOnTheScreen();
  expect(
    screen.getByRole('progressbar', { name: 'Annual leave: 7.5 used and 3 pending, of 25' }),
  ).toBeOnTheScreen();
});

it.each(['GET /leave/overview', 'GET /leave/requests'])(
  'repeats %s on a pull to refresh',
  async (route) => {
    const { api } = await renderHome();

    await pullToRefresh();

    expect(api.getRequests(route)).toHaveLength(2);
  },
);

it('names the next holiday', async () => {
  await renderHome();

  expect(await screen.findByText('Next holiday: Good Friday, 10 Apr')).toBeOnTheScreen();
});

it.each([
  ['Apply for leave', { name: 'ApplyLeave' }],
  ['Team calendar', { name: 'TeamCalendar' }],
  [
    'Annual leave, 24 – 26 Mar · 3 days, Pending',
    { name: 'LeaveDetail', params: { requestId: 'leave-1' } },
  ],
])('navigates on "%s"', async (name, expectedRoute) => {
  const { getCurrentRoute } = await renderHome();

  await pressControl('button', name);

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

it('labels approved leave whose withdrawal is pending', async () => {
  const request = createLeaveSummary({ status: 'approved', isWithdrawalPending: true });

  await renderHome({ 'GET /leave/requests': createPage([request]) });

  expect(await screen.findByText('Withdrawing')).toBeOnTheScreen();
});

it('says when there is no history', async () => {
  await renderHome({ 'GET /leave/requests': createPage([]) });

  expect(await screen.findByText('No leave history yet')).toBeOnTheScreen();
});

it('loads the balances again on Retry', async () => {
  const { api } = await renderHome({
    'GET /leave/overview': createErrorResponse(500, 'internal_error'),
  });
  await screen.findByRole('alert');
  api.setRoute('GET /leave/overview', createOverview());

  await pressControl('button', 'Retry');

  expect(await screen.findByText('14.5')).toBeOnTheScreen();
});
