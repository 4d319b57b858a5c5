import { useEffect, useState } from 'react';

import type { AlertPermission } from '@/platform/localAlerts';
import { usePlatform } from '@/platform/PlatformProvider';

import { subscribeToForeground } from './appState';

/** The permission to show alerts, null until it is read. It follows changes in system settings. */
export function useAlertPermission() {
  const { localAlerts } = usePlatform();
  const [permission, setPermission] = useState<AlertPermission | null>(null);

  useEffect(() => {
    const readPermission = () => void localAlerts.getPermission().then(setPermission);
    readPermission();
    return subscribeToForeground(readPermission);
  }, [localAlerts]);

  async function requestPermission(): Promise<AlertPermission> {
    const answer = await localAlerts.requestPermission();
    setPermission(answer);
    return answer;
  }

  return { permission, requestPermission };
}
