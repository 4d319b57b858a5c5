import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '@/platform/testing/fakeAdapters';
import { useDraftsStore } from '@/stores/drafts';
import { useSessionStore } from '@/stores/session';
import { createProfile } from '@/testing/factories';
import { NETWORK_FAILURE } from '@/testing/fakeApi';
import { pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';
import { renderScreen } from '@/testing/renderScreen';

import { SettingsScreen } from './SettingsScreen';

const getSwitch = (name) => screen.getByRole('switch', { name });
const updateProfile = ({ body }) => createProfile(body);

async function openSettingsInApp(routes) {
  const result = await renderApp({ routes });
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  return result;
}

async function confirmSignOut() {
  await pressControl('button', 'Sign out');
  await screen.findByText('Sign out?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
}

it.each(['Maya Okafor', 'maya@alder.example', 'Alder & Finch', 'Lena Weber'])(
  'shows %s in the profile',
  async (text) => {
    await renderScreen(SettingsScreen);

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

it.each([
  ['Delegation', 'Delegation'],
  ['Trusted devices', 'TrustedDevices'],
  ['Change password', 'ChangePassword'],
])('opens %s', async (label, routeName) => {
  const { getCurrentRoute } = await renderScreen(SettingsScreen);

  await pressControl('button', label);

  expect(getCurrentRoute().name).toBe(routeName);
});

it('turns notification mail off', async () => {
  await renderScreen(SettingsScreen, { routes: { 'PATCH /me': updateProfile } });

  await userEvent.press(getSwitch('Email what I miss'));

  await waitFor(() =>
    expect(useSessionStore.getState().session.user.mailNotificationsEnabled).toBe(false),
  );
});

it('restores the mail switch after a failure', async () => {
  await renderScreen(SettingsScreen, { routes: { 'PATCH /me': NETWORK_FAILURE } });

  await userEvent.press(getSwitch('Email what I miss'));

  expect(await screen.findByText(/No network/)).toBeOnTheScreen();
  await waitFor(() => expect(getSwitch('Email what I miss')).toBeChecked());
});

it('turns the app lock on once the user passes the prompt', async () => {
  await renderScreen(SettingsScreen);

  await userEvent.press(getSwitch('App lock'));

  await waitFor(() => expect(getSwitch('App lock')).toBeChecked());
});

it('leaves the app lock off on a phone without a passcode', async () => {
  const { adapters } = await renderScreen(SettingsScreen);
  adapters.biometrics.isAvailable.mockResolvedValue(false);

  await userEvent.press(getSwitch('App lock'));

  expect(await screen.findByText('Set a passcode on this phone first.')).toBeOnTheScreen();
  expect(getSwitch('App lock')).not.toBeChecked();
});

it('opens the system settings when alerts stay denied', async () => {
  const adapters = createFakeAdapters();
  adapters.localAlerts.getPermission.mockResolvedValue('denied');
  adapters.localAlerts.requestPermission.mockResolvedValue('denied');
  await renderScreen(SettingsScreen, { adapters });

  await userEvent.press(screen.getByRole('button', { name: 'Alerts on this phone' }));

  await waitFor(() => expect(adapters.filePicker.openSettings).toHaveBeenCalled());
});

it('switches the language of the app and of mail', async () => {
  const { api } = await openSettingsInApp({ 'PATCH /me': updateProfile });

  await pressControl('button', 'Language');
  await userEvent.press(await screen.findByRole('radio', { name: 'Tiếng Việt' }));

  expect(await screen.findByRole('heading', { name: 'Cài đặt' })).toBeOnTheScreen();
  await waitFor(() => expect(api.getRequests('PATCH /me')[0].body).toEqual({ language: 'vi' }));
});

it('warns about unsynced drafts before a sign-out', async () => {
  await renderScreen(SettingsScreen);
  const drafts = { first: { isSynced: false }, second: { isSynced: true } };
  act(() => useDraftsStore.setState({ userId: createProfile().id, drafts }));

  await pressControl('button', 'Sign out');

  expect(await screen.findByText(/^1 draft has changes/)).toBeOnTheScreen();
});

it('ends the session on the server at sign-out', async () => {
  const { api, adapters } = await openSettingsInApp();

  await confirmSignOut();

  expect(adapters.pushGateway.unregister).toHaveBeenCalled();
  const [request] = api.getRequests('POST /auth/logout');
  expect(request.config.headers.Authorization).toBe('Bearer stored-token');
});

it('signs out although the server is unreachable', async () => {
  const { getCurrentRoute } = await openSettingsInApp({ 'POST /auth/logout': NETWORK_FAILURE });

  await confirmSignOut();

  expect(getCurrentRoute().name).toBe('SignIn');
});
