import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { setLeaveDraft } from '@/stores/leaveDraft';
import { endSession, useSessionStore } from '@/stores/session';
import { createProfile } from '@/testing/factories';
import { createSignedInAdapters } from '@/testing/renderApp';
import { createTestEnvironment } from '@/testing/renderScreen';

import { restoreSession, startSession } from './lifecycle';
import { getDeviceSecret, setDeviceSecret } from './storage';

const USER = createProfile();
const DRAFT_KEY = `drafts/${USER.id}/flow-1`;

let stopMirroring;

async function launchApp(adapters) {
  const environment = createTestEnvironment({ user: null, adapters });
  stopMirroring = await restoreSession(adapters, environment.queryClient);
  return environment;
}

async function endStoredSession(reason) {
  const environment = await launchApp(await createSignedInAdapters());
  const { adapters, queryClient } = environment;
  await setDeviceSecret(adapters.secureStorage, USER.email, 'device-secret');
  await AsyncStorage.setItem(DRAFT_KEY, '{}');
  await setLeaveDraft({ userId: USER.id });
  queryClient.setQueryData(['inbox'], ['flow-1']);

  endSession(reason);
  await jest.advanceTimersByTimeAsync(0);
  return environment;
}

afterEach(() => stopMirroring());

it('restores the stored session without a request', async () => {
  const { api } = await launchApp(await createSignedInAdapters());

  expect(useSessionStore.getState().session).toEqual({ token: 'stored-token', user: USER });
  expect(api.requests).toEqual([]);
});

it('discards the session of a previous installation', async () => {
  const adapters = await createSignedInAdapters();
  await AsyncStorage.clear();

  await launchApp(adapters);

  expect(useSessionStore.getState().session).toBeNull();
});

it('starts signed out if the stored session is corrupt', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const adapters = await createSignedInAdapters();
  await adapters.secureStorage.setItem('session', '{"token":');

  await launchApp(adapters);

  expect(useSessionStore.getState().session).toBeNull();
});

it.each(['signed_out', 'device_revoked', 'token_expired', 'session_ended'])(
  'deletes the token, cache, downloads and alerts after %s',
  async (reason) => {
    const { adapters, queryClient } = await endStoredSession(reason);

    expect(await adapters.secureStorage.getItem('session')).toBeNull();
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
    expect(adapters.fileStore.deleteTemporaryFiles).toHaveBeenCalled();
    expect(adapters.localAlerts.clearAlerts).toHaveBeenCalled();
  },
);

it.each(['signed_out', 'device_revoked'])('deletes the drafts after %s', async (reason) => {
  const { adapters } = await endStoredSession(reason);

  expect(await AsyncStorage.getItem(DRAFT_KEY)).toBeNull();
  expect(adapters.fileStore.deleteKeptFiles).toHaveBeenCalled();
});

it.each(['token_expired', 'session_ended'])(
  'keeps the drafts for the same user after %s',
  async (reason) => {
    const { adapters, api, queryClient } = await endStoredSession(reason);
    api.setRoute('GET /me', USER);

    await startSession(adapters, queryClient, 'next-token');

    expect(await AsyncStorage.getItem(DRAFT_KEY)).not.toBeNull();
    expect(adapters.fileStore.deleteKeptFiles).not.toHaveBeenCalled();
  },
);

it('deletes the kept drafts when another user signs in', async () => {
  const { adapters, api, queryClient } = await endStoredSession('token_expired');
  api.setRoute('GET /me', createProfile({ id: 'user-daniel' }));

  await startSession(adapters, queryClient, 'next-token');

  expect(await AsyncStorage.getItem(DRAFT_KEY)).toBeNull();
});

it('deletes the leave draft after a sign-out', async () => {
  await endStoredSession('signed_out');

  expect(await AsyncStorage.getItem('leaveDraft')).not.toContain(USER.id);
});

it('keeps the trust of the device after a sign-out', async () => {
  const { adapters } = await endStoredSession('signed_out');

  expect(await getDeviceSecret(adapters.secureStorage, USER.email)).toBe('device-secret');
});

it('deletes the trust of a revoked device', async () => {
  const { adapters } = await endStoredSession('device_revoked');

  expect(await getDeviceSecret(adapters.secureStorage, USER.email)).toBeUndefined();
});

it('signs in although storage is full', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { adapters, api, queryClient } = await endStoredSession('signed_out');
  api.setRoute('GET /me', USER);
  adapters.secureStorage.setItem.mockRejectedValue(new Error('No space left on device'));

  await startSession(adapters, queryClient, 'next-token');

  await waitFor(() => expect(warn).toHaveBeenCalled());
  expect(useSessionStore.getState().session?.token).toBe('next-token');
});
