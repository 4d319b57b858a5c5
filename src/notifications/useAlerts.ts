import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { usePlatform } from '@/platform/PlatformProvider';

import { showNotificationAlert } from './alerts';
import { openDeepLink } from './deepLinks';

function logFailure(error: unknown): void {
  console.warn('Alerts are unavailable; the notification list still works', error);
}

/** Shows each push message as an alert, and opens the item of a pressed alert. */
export function useAlerts(): void {
  const { pushGateway, localAlerts, backgroundCheck } = usePlatform();
  const isOnline = useIsOnline();

  useEffect(() => {
    // No push vendor issues a token, so the app generates one. A failure repeats on reconnection.
    if (isOnline) {
      pushGateway.register(randomUUID()).catch(() => {});
    }
  }, [pushGateway, isOnline]);

  useEffect(() => {
    backgroundCheck.schedule().catch(logFailure);
    return pushGateway.onMessage((notification) => {
      showNotificationAlert(localAlerts, notification).catch(logFailure);
    });
  }, [pushGateway, localAlerts, backgroundCheck]);

  useEffect(() => localAlerts.onPress(openDeepLink), [localAlerts]);
}
