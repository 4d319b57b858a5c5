import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { escapeHtml } from '@/formatting/html';

import type { AlertPermission, LocalAlerts } from '../localAlerts';

const CHANNEL_ID = 'requests';
// Expo generates it from `monochromeImage`. The status bar draws an opaque icon as a solid shape.
const SMALL_ICON = 'ic_launcher_monochrome';

const PERMISSIONS: Record<AuthorizationStatus, AlertPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

function getAlertPermission(settings: NotificationSettings): AlertPermission {
  return PERMISSIONS[settings.authorizationStatus];
}

/** Notifee renders the title and body as HTML on Android. */
function escapeForAndroid(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

/** Delivers each press once. A press that launches the app waits for the first listener. */
function subscribeToPresses(): LocalAlerts['onPress'] {
  const listeners = new Set<(url: string) => void>();
  let undeliveredUrl: string | null = null;

  function deliverPress(notification: Notification | undefined): void {
    const url = notification?.data?.url;
    if (typeof url === 'string') {
      undeliveredUrl = listeners.size === 0 ? url : null;
      listeners.forEach((listener) => listener(url));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      deliverPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the launching press as a foreground event instead.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((initial) => deliverPress(initial?.notification));
  }

  return (listener) => {
    listeners.add(listener);
    if (undeliveredUrl) {
      listener(undeliveredUrl);
      undeliveredUrl = null;
    }
    return () => void listeners.delete(listener);
  };
}

/** Call from the entry module, where Notifee requires its background handler to be set. */
export function createLocalAlerts(): LocalAlerts {
  return {
    getPermission: async () => getAlertPermission(await notifee.getNotificationSettings()),
    requestPermission: async () => getAlertPermission(await notifee.requestPermission()),

    async showAlert({ id, title, body, url, channelName }) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
      });
      await notifee.displayNotification({
        id,
        title: escapeForAndroid(title),
        body: escapeForAndroid(body),
        data: { url },
        android: { channelId: CHANNEL_ID, smallIcon: SMALL_ICON, pressAction: { id: 'default' } },
      });
    },

    clearAlerts: () => notifee.cancelAllNotifications(),
    onPress: subscribeToPresses(),
  };
}
