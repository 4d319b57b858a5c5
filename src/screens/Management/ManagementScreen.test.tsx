import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, createPage } from '@/testing/fakeApi';
import { pressControl } from '@/testing/interactions';
import { createFlowSummary, createLeaveSummary } from '@/testing/listFactories';
import { DANIEL } from '@/testing/people';
import { renderScreen } from '@/testing/renderScreen';

import { ManagementScreen } from './ManagementScreen';

function renderManagement({ isManager = true, routes = {} } = {}) {
  return renderScreen(ManagementScreen, {
    user: { isManager },
    routes: {
      'GET /flows': createPage([createFlowSummary({ initiator: DANIEL })]),
      'GET /leave/requests': createPage([createLeaveSummary()]),
      ...routes,
    },
  });
}

it('says with whom each request of the team is waiting', async () => {
  await renderManagement();

  expect(await screen.findByText('Daniel Reyes · with Priya Nair')).toBeOnTheScreen();
  expect(screen.getByText('Daniel Reyes · with you')).toBeOnTheScreen();
});

it('requests every finished status for the Completed tab', async () => {
  const { api } = await renderManagement();
  const getLastStatus = (route: string) => api.getRequests(route).at(-1).params.status;

  await pressControl('radio', 'Completed');

  await waitFor(() => expect(getLastStatus('GET /leave/requests')).toBe('finished'));
  expect(getLastStatus('GET /flows')).toEqual(['completed', 'rejected', 'cancelled']);
});

it('filters by request type', async () => {
  await renderManagement();

  await pressControl('button', 'Filter by request type');
  await pressControl('radio', 'Leave');

  expect(await screen.findByText('Annual leave')).toBeOnTheScreen();
  expect(screen.queryByText('Expense claim')).toBeNull();
});

it('opens a leave request', async () => {
  const { getCurrentRoute } = await renderManagement();

  await pressControl('button', /^Annual leave,/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'LeaveDetail',
    params: { requestId: 'leave-1' },
  });
});

it('shows an error rather than half of the list', async () => {
  await renderManagement({
    routes: { 'GET /leave/requests': createErrorResponse(500, 'server_error') },
  });

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByText('Expense claim')).toBeNull();
});

it('is unavailable to a user without reports', async () => {
  await renderManagement({ isManager: false });

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});
