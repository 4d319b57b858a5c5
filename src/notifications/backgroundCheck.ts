import { isAfter } from 'date-fns/isAfter';

import { applyLanguagePreference } from '@/hooks/language';
import type { PlatformAdapters } from '@/platform/adapters';
import { ApiError } from '@/services/ApiError';
import { setApiUrl } from '@/services/client';
import type { NotificationItem } from '@/services/generated';
import { fetchNotifications } from '@/services/notifications';
import { deleteSessionData } from '@/session/lifecycle';
import { readSecureItem } from '@/session/storage';
import { usePreferences } from '@/stores/preferences';
import { isExpiryReason } from '@/stores/session';

import { showNotificationAlert } from './alerts';

const MAX_ALERT_COUNT = 5;

async function showNewAlerts(adapters: PlatformAdapters, notifications: NotificationItem[]) {
  const { lastAlertedAt } = usePreferences.getState();
  const newNotifications = notifications
    .filter(({ isRead, createdAt }) => !isRead && isAfter(createdAt, lastAlertedAt ?? 0))
    .slice(0, MAX_ALERT_COUNT);
  for (const notification of newNotifications.reverse()) {
    await showNotificationAlert(adapters.localAlerts, notification);
  }
}

/** Shows alerts for new notifications. The system runs it without mounting the app. */
export async function runBackgroundCheck(
  adapters: PlatformAdapters,
  apiUrl: string,
): Promise<void> {
  const session = await readSecureItem(adapters.secureStorage, 'session');
  if (!session) {
    return;
  }
  setApiUrl(apiUrl);
  await usePreferences.persist.rehydrate();
  await applyLanguagePreference();

  try {
    const page = await fetchNotifications({ token: session.token });
    await showNewAlerts(adapters, page.items);
  } catch (error) {
    if (!(error instanceof ApiError && isExpiryReason(error.code))) {
      throw error;
    }
    // A lost phone deletes its data even if nobody opens the app again.
    await deleteSessionData(adapters, session.user, error.code);
  }
}
