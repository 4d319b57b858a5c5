import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createProfile } from '@/testing/factories';
import { createErrorResponse, neverRespond } from '@/testing/fakeApi';
import { getLatestSocket } from '@/testing/fakeWebSocket';
import { createPendingFlow } from '@/testing/flowDetailFactories';
import { pressControl } from '@/testing/interactions';
import { createDashboard } from '@/testing/listFactories';
import { createSignedInAdapters, renderApp, setAppState } from '@/testing/renderApp';

import { createFakeAdapters } from './platform/testing/fakeAdapters';

const DASHBOARD_TEXT = 'Client workshop';
const LAUNCH_ROUTES = {
  'GET /dashboard': createDashboard(),
  'GET /me': createProfile(),
  'GET /notifications/unread-count': { count: 0 },
  'POST /auth/refresh': { token: 'renewed-token' },
};

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function launchApp(routes) {
  const result = await renderApp({ routes: { ...LAUNCH_ROUTES, ...routes } });
  await act(async () => getLatestSocket().accept());
  await advanceTime(2_000);
  return result;
}

/** Launches the app, closes it, and launches it again with `routes`. */
async function relaunchApp(routes) {
  const { adapters } = await launchApp();
  screen.unmount();
  return renderApp({ adapters, routes });
}

it('opens on Sign-in without a session', async () => {
  const { getCurrentRoute } = await renderApp({ adapters: createFakeAdapters() });

  expect(getCurrentRoute().name).toBe('SignIn');
});

it('shows cached content before any response', async () => {
  await relaunchApp();

  expect(screen.getByText(DASHBOARD_TEXT)).toBeOnTheScreen();
});

it('sends every request of a warm start without waiting for a response', async () => {
  const { api } = await relaunchApp();

  expect(api.requests.map(({ route }) => route).sort()).toEqual(Object.keys(LAUNCH_ROUTES));
});

it('repeats no request of a warm start', async () => {
  const { api } = await relaunchApp(LAUNCH_ROUTES);

  await act(async () => getLatestSocket().accept());
  await advanceTime(2_000);

  expect(api.requests).toHaveLength(Object.keys(LAUNCH_ROUTES).length);
});

it('refetches after an event that preceded the subscription', async () => {
  const { api } = await relaunchApp(LAUNCH_ROUTES);

  await act(async () => getLatestSocket().accept({ msSinceLastEvent: 0 }));

  expect(api.getRequests('GET /dashboard')).toHaveLength(2);
});

it('replaces a first request that an event has outdated', async () => {
  const { api } = await launchApp({ 'GET /dashboard': neverRespond });
  api.setRoute('GET /dashboard', createDashboard());

  getLatestSocket().receive({ type: 'flow.changed', id: 'flow-1' });

  expect(await screen.findByText(DASHBOARD_TEXT)).toBeOnTheScreen();
});

it('shows a visited screen from cache while its one request is pending', async () => {
  const { api } = await launchApp({ 'GET /flows/*': createPendingFlow() });
  await pressControl('button', /^Expense claim,/);
  await screen.findByRole('heading', { name: 'Approvals' });
  await pressControl('button', 'Back');
  jest.setSystemTime(Date.now() + 60_000);
  api.setRoute('GET /flows/*', neverRespond);
  const requestCount = api.requests.length;

  await pressControl('button', /^Expense claim,/);

  expect(screen.getByRole('heading', { name: 'Approvals' })).toBeOnTheScreen();
  expect(api.requests.slice(requestCount)).toMatchObject([{ route: 'GET /flows/flow-1' }]);
});

it('stores the renewed token', async () => {
  const { adapters } = await launchApp();

  const storedSession = JSON.parse(await adapters.secureStorage.getItem('session'));

  expect(storedSession.token).toBe('renewed-token');
});

it('connects over WSS when the API uses HTTPS', async () => {
  await launchApp();

  expect(getLatestSocket().url).toBe('wss://countersign.test/ws');
});

it('updates the bell when a notification arrives', async () => {
  const { api } = await launchApp();
  api.setRoute('GET /notifications/unread-count', { count: 1 });

  getLatestSocket().receive({ type: 'notification.created', id: 'notification-1' });

  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

it('refetches on return to the foreground', async () => {
  const { api } = await launchApp();

  await setAppState('background');
  await setAppState('active');

  expect(api.getRequests('GET /dashboard')).toHaveLength(2);
});

it('refetches after the socket reconnects', async () => {
  const { api } = await launchApp();

  getLatestSocket().disconnect();
  await advanceTime(1_000);
  await act(async () => getLatestSocket().accept());

  expect(api.getRequests('GET /dashboard')).toHaveLength(2);
});

it('signs out as soon as the server closes the socket of a revoked device', async () => {
  const { api } = await launchApp();
  api.setRoute('GET /me', createErrorResponse(401, 'device_revoked'));

  await act(async () => getLatestSocket().disconnect(4401));

  expect(await screen.findByText(/This device was removed/)).toBeOnTheScreen();
});

it('opens the app only after a temporary password is replaced', async () => {
  const adapters = await createSignedInAdapters({ mustChangePassword: true });
  const { getCurrentRoute } = await renderApp({
    adapters,
    routes: { 'POST /auth/password': null },
  });

  fireEvent.changeText(screen.getByLabelText('Temporary password'), 'temporary 123');
  fireEvent.changeText(screen.getByLabelText('New password'), 'correct horse 1');
  await pressControl('button', 'Save password');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
});

it('recovers from a render error without the data that caused it', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const routes = { 'GET /dashboard': createDashboard({ flowsInProgress: [null] }) };
  const { api } = await renderApp({ routes });
  await screen.findByText('Something went wrong');
  api.setRoute('GET /dashboard', createDashboard());

  await pressControl('button', 'Reopen Countersign');

  expect(await screen.findByText(DASHBOARD_TEXT)).toBeOnTheScreen();
  logError.mockRestore();
});
