import { waitFor } from '@testing-library/react-native';

import { createNotification } from '@/testing/factories';
import { createPage, installFakeApi } from '@/testing/fakeApi';

import { dispatchEvent } from './events';
import { socketPushGateway } from './socketPushGateway';

it('stores the token on the device record', async () => {
  const api = installFakeApi({ 'PUT /devices/current/push-token': null });

  await socketPushGateway.register('push-token');

  expect(api.requests[0].body).toEqual({ token: 'push-token' });
});

it('removes the token from the device record', async () => {
  const api = installFakeApi({ 'DELETE /devices/current/push-token': null });

  await socketPushGateway.unregister();

  expect(api.requests).toHaveLength(1);
});

it('delivers the notification that a socket event announces', async () => {
  const announced = createNotification({ id: 'notification-2' });
  installFakeApi({ 'GET /notifications': createPage([createNotification(), announced]) });
  const listener = jest.fn();
  const unsubscribe = socketPushGateway.onMessage(listener);

  dispatchEvent({ type: 'notification.created', id: announced.id });

  await waitFor(() => expect(listener.mock.calls).toEqual([[announced]]));
  unsubscribe();
});
