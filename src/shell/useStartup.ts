import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { applyLanguagePreference } from '@/hooks/language';
import type { PlatformAdapters } from '@/platform/adapters';
import { buildApiUrl, setApiUrl } from '@/services/client';
import { monitorConnectivity } from '@/services/connectivity';
import { restoreSession } from '@/session/lifecycle';
import { retrySignOutWhenOnline } from '@/session/signOut';
import { useLeaveDraftStore } from '@/stores/leaveDraft';
import { usePreferences } from '@/stores/preferences';

/** Restores preferences, leave draft, session and cache from the device. Returns true once loaded. */
export function useStartup(
  adapters: PlatformAdapters,
  queryClient: QueryClient,
  apiUrl: string,
): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    setApiUrl(apiUrl);
    monitorConnectivity(buildApiUrl('/health'));

    async function restoreState() {
      await Promise.all([
        usePreferences.persist.rehydrate(),
        useLeaveDraftStore.persist.rehydrate(),
      ]);
      await applyLanguagePreference();
      const stopMirroring = await restoreSession(adapters, queryClient);
      setIsRestored(true);
      return stopMirroring;
    }
    const restoration = restoreState();
    return () => void restoration.then((stopMirroring) => stopMirroring());
  }, [adapters, queryClient, apiUrl]);

  // After the restoration, which deletes what a previous installation left in secure storage.
  useEffect(() => {
    if (isRestored) return retrySignOutWhenOnline(adapters.secureStorage);
  }, [adapters, isRestored]);

  return isRestored;
}
