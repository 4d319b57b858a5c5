import { i18n } from '@/locales/i18n';
import type { LocalAlerts } from '@/platform/localAlerts';
import type { NotificationItem } from '@/services/generated';
import { setPreferences } from '@/stores/preferences';

import { describeNotification } from './content';
import { getNotificationUrl } from './deepLinks';

/** Shows `notification` as a system alert, unless the user has denied the permission. */
export async function showNotificationAlert(
  localAlerts: LocalAlerts,
  notification: NotificationItem,
): Promise<void> {
  await setPreferences({ lastAlertedAt: notification.createdAt });
  if ((await localAlerts.getPermission()) !== 'granted') {
    return;
  }
  const t = i18n.getFixedT(null, 'notifications');
  const { title, body } = describeNotification(t, notification);
  await localAlerts.showAlert({
    id: notification.id,
    title,
    body,
    url: getNotificationUrl(notification),
    channelName: t('channelName'),
  });
}
