import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setDeviceSecret } from '@/session/storage';
import { getSessionToken, useSessionStore } from '@/stores/session';
import { createProfile } from '@/testing/factories';
import { createErrorResponse, NETWORK_FAILURE, neverRespond } from '@/testing/fakeApi';
import { pressControl } from '@/testing/interactions';
import { renderScreen } from '@/testing/renderScreen';

import { SignInScreen } from './SignInScreen';

function renderSignIn(loginResponse = neverRespond) {
  const routes = { 'POST /auth/login': loginResponse, 'GET /me': createProfile() };
  return renderScreen(SignInScreen, { user: null, routes });
}

async function submitCredentials(email = 'maya@alder.example') {
  fireEvent.changeText(screen.getByLabelText('Work email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse 1');
  await act(() => pressControl('button', 'Sign in'));
}

it('names the empty fields and sends nothing', async () => {
  const { api } = await renderSignIn();

  await pressControl('button', 'Sign in');

  expect(await screen.findByText('Enter your work email.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

it('opens the Code screen on an untrusted device', async () => {
  const { getCurrentRoute } = await renderSignIn({ challenge: 'challenge-1' });

  await submitCredentials();

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'Code',
      params: { challenge: 'challenge-1', email: 'maya@alder.example' },
    }),
  );
});

it('starts a session when the server returns a token', async () => {
  await renderSignIn({ token: 'new-token' });

  await submitCredentials();

  await waitFor(() => expect(getSessionToken()).toBe('new-token'));
});

it.each([
  [' Maya@Alder.example ', 'device-secret'],
  ['daniel@alder.example', undefined],
])('sends for %j the device secret %s', async (email, expectedSecret) => {
  const { adapters, api } = await renderSignIn();
  await setDeviceSecret(adapters.secureStorage, 'maya@alder.example', 'device-secret');

  await submitCredentials(email);

  await waitFor(() => expect(api.requests).toHaveLength(1));
  expect(api.requests[0].body.deviceSecret).toBe(expectedSecret);
});

it('sends one request for a double tap', async () => {
  const { api } = await renderSignIn();

  await submitCredentials();
  await act(() => pressControl('button', 'Sign in'));

  await waitFor(() => expect(api.requests).toHaveLength(1));
});

it.each([
  [/don’t match/, createErrorResponse(401, 'invalid_credentials')],
  [/account is disabled/, createErrorResponse(403, 'account_disabled')],
  [/No network/, NETWORK_FAILURE],
])('shows the error %s and keeps the input', async (expectedMessage, failure) => {
  await renderSignIn(failure);

  await submitCredentials();

  expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse 1');
});

it('reveals the password on request', async () => {
  await renderSignIn();

  await pressControl('button', 'Show characters');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('says why the previous session ended', async () => {
  await renderSignIn();

  act(() => useSessionStore.setState({ endReason: 'token_expired' }));

  expect(screen.getByText(/Your session has expired/)).toBeOnTheScreen();
});
