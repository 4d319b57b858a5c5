import AsyncStorage from '@react-native-async-storage/async-storage';

import { CACHE_STORAGE_KEY } from '@/cache/persistence';
import { createFakeAdapters } from '@/platform/testing/fakeAdapters';
import { setPreferences } from '@/stores/preferences';
import { createNotification } from '@/testing/factories';
import { createErrorResponse, createPage, installFakeApi } from '@/testing/fakeApi';
import { createSignedInAdapters } from '@/testing/renderApp';

import { runBackgroundCheck } from './backgroundCheck';

const API_URL = 'https://countersign.test';

async function checkWithResponse(response) {
  const adapters = await createSignedInAdapters();
  const api = installFakeApi({ 'GET /notifications': response });
  await runBackgroundCheck(adapters, API_URL);
  const getAlerts = () => adapters.localAlerts.showAlert.mock.calls.map(([alert]) => alert);
  return { adapters, api, getAlerts };
}

it('authenticates with the stored token', async () => {
  const { api } = await checkWithResponse(createPage([]));

  expect(api.requests[0].config.headers.Authorization).toBe('Bearer stored-token');
});

it('shows an alert for each unread notification', async () => {
  const notifications = [createNotification(), createNotification({ id: 'read', isRead: true })];

  const { getAlerts } = await checkWithResponse(createPage(notifications));

  expect(getAlerts()).toMatchObject([
    { title: 'Expense claim #1042', url: 'countersign://flows/flow-1' },
  ]);
});

it('does not repeat an alert', async () => {
  const { adapters, getAlerts } = await checkWithResponse(createPage([createNotification()]));

  await runBackgroundCheck(adapters, API_URL);

  expect(getAlerts()).toHaveLength(1);
});

it('writes the alert in the chosen language', async () => {
  await setPreferences({ language: 'vi' });

  const { getAlerts } = await checkWithResponse(createPage([createNotification()]));

  expect(getAlerts()[0].body).toBe('Daniel Reyes đã gửi bạn duyệt');
});

it('sends no request while signed out', async () => {
  const api = installFakeApi();

  await runBackgroundCheck(createFakeAdapters(), API_URL);

  expect(api.requests).toEqual([]);
});

it.each(['device_revoked', 'session_ended'])('deletes the data after %s', async (code) => {
  await AsyncStorage.setItem(CACHE_STORAGE_KEY, '{}');

  const { adapters } = await checkWithResponse(createErrorResponse(401, code));

  expect(await adapters.secureStorage.getItem('session')).toBeNull();
  expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).toBeNull();
});
