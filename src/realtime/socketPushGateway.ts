import type { PushGateway } from '@/platform/pushGateway';
import { deletePushToken, savePushToken } from '@/services/devices';
import { fetchNotifications } from '@/services/notifications';

import { subscribeToEvents } from './events';

/** Takes its messages from the socket, so it delivers only while the app is running. */
export const socketPushGateway: PushGateway = {
  register: savePushToken,
  unregister: deletePushToken,
  onMessage: (listener) =>
    subscribeToEvents(async ({ type, id }) => {
      if (type !== 'notification.created') {
        return;
      }
      // After a failure the notification still reaches the list, the background check and mail.
      const page = await fetchNotifications().catch(() => null);
      const notification = page?.items.find((item) => item.id === id);
      if (notification) {
        listener(notification);
      }
    }),
};
