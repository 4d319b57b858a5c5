import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { getDeviceSecret } from '@/session/storage';
import { getSessionToken } from '@/stores/session';
import { createProfile } from '@/testing/factories';
import { createErrorResponse } from '@/testing/fakeApi';
import { pressControl } from '@/testing/interactions';
import { renderScreen } from '@/testing/renderScreen';

import { CodeScreen } from './CodeScreen';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const EMAIL = 'maya@alder.example';

function renderCode(verifyResponse = { token: 'new-token', deviceSecret: 'device-secret' }) {
  return renderScreen(CodeScreen, {
    user: null,
    params: { challenge: 'challenge-1', email: EMAIL },
    routes: {
      'POST /auth/verify': verifyResponse,
      'POST /auth/resend': null,
      'GET /me': createProfile(),
    },
  });
}

function typeCode(text) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
}

async function submitCode() {
  typeCode('482913');
  await pressControl('button', 'Verify');
}

it('names the address that received the code', async () => {
  await renderCode();

  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
});

it('disables Verify until the code is complete', async () => {
  await renderCode();

  typeCode('48291');

  expect(screen.getByRole('button', { name: 'Verify' })).toBeDisabled();
});

it('fills the code from the clipboard', async () => {
  jest.mocked(getStringAsync).mockResolvedValue(' 048 291');
  await renderCode();

  await userEvent.press(screen.getByRole('button', { name: 'Paste code' }));

  expect(await screen.findByDisplayValue('048291')).toBeOnTheScreen();
});

it('says so when the clipboard holds no code', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('Lunch at 12');
  await renderCode();

  await userEvent.press(screen.getByRole('button', { name: 'Paste code' }));

  expect(await screen.findByText('Copy the code from the email first.')).toBeOnTheScreen();
});

it('signs in without trusting the device by default', async () => {
  const { api } = await renderCode();

  await submitCode();

  await waitFor(() => expect(getSessionToken()).toBe('new-token'));
  expect(api.requests[0].body).toEqual({ challenge: 'challenge-1', code: '482913', trust: false });
});

it('stores the secret of a trusted device', async () => {
  const { adapters } = await renderCode();

  await pressControl('checkbox', 'Trust this device');
  await submitCode();

  await waitFor(() => expect(getSessionToken()).toBe('new-token'));
  expect(await getDeviceSecret(adapters.secureStorage, EMAIL)).toBe('device-secret');
});

it('says how many attempts remain after a wrong code', async () => {
  await renderCode(createErrorResponse(422, 'invalid_code', { details: { remainingAttempts: 4 } }));

  await submitCode();

  expect(await screen.findByRole('alert', { name: /Tries left: 4/ })).toBeOnTheScreen();
});

it.each(['too_many_attempts', 'challenge_expired'])('leads back after %s', async (code) => {
  const { getCurrentRoute } = await renderCode(createErrorResponse(410, code));

  await submitCode();
  await pressControl('button', 'Start again');

  expect(getCurrentRoute().name).toBe('Previous');
});

it('offers no resend before 60 seconds', async () => {
  await renderCode();

  act(() => jest.advanceTimersByTime(59_000));

  expect(screen.getByText('Resend in 0:01')).toBeOnTheScreen();
});

it('restarts the countdown after a resend', async () => {
  const { api } = await renderCode();
  act(() => jest.advanceTimersByTime(60_000));

  await pressControl('button', 'Resend code');

  expect(await screen.findByText('Resend in 1:00')).toBeOnTheScreen();
  expect(api.requests[0].body).toEqual({ challenge: 'challenge-1' });
});
