import NetInfo from '@react-native-community/netinfo';

import { setSession, useSessionStore } from '@/stores/session';
import { createProfile } from '@/testing/factories';
import { createErrorResponse, NETWORK_FAILURE, TIMEOUT_FAILURE } from '@/testing/fakeApi';
import { createTestEnvironment } from '@/testing/renderScreen';

import { apiClient } from './client';

function sendRequest(response) {
  createTestEnvironment({ routes: { 'GET /me': response } });
  return apiClient.get('/me').catch((error) => error);
}

it('sends the session token', async () => {
  const { config } = await sendRequest({});

  expect(config.headers.Authorization).toBe('Bearer test-token');
});

it('rejects with the code and the fields of an error response', async () => {
  const fields = { date: 'required' };

  const error = await sendRequest(createErrorResponse(422, 'invalid_values', { fields }));

  expect(error).toMatchObject({ status: 422, code: 'invalid_values', fields });
});

it.each([
  ['no_network', NETWORK_FAILURE],
  ['timeout', TIMEOUT_FAILURE],
  ['service_unavailable', createErrorResponse(502, '')],
])('keeps the session after %s', async (code, failure) => {
  const error = await sendRequest(failure);

  expect(error.code).toBe(code);
  expect(useSessionStore.getState().session).not.toBeNull();
});

it('checks connectivity when a request gets no response', async () => {
  jest.mocked(NetInfo.refresh).mockClear();

  await sendRequest(NETWORK_FAILURE);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it.each(['token_expired', 'session_ended', 'device_revoked'])(
  'ends the session on %s',
  async (code) => {
    await sendRequest(createErrorResponse(401, code));

    expect(useSessionStore.getState()).toEqual({ session: null, endReason: code });
  },
);

it('ignores a late 401 for the token of a previous session', async () => {
  const request = sendRequest(createErrorResponse(401, 'device_revoked'));

  setSession({ token: 'next-token', user: createProfile() });
  await request;

  expect(useSessionStore.getState().session?.token).toBe('next-token');
});
