import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import { CACHE_STORAGE_KEY, createCachePersistence } from '@/cache/persistence';
import { queryKeys } from '@/hooks/queryKeys';
import type { PlatformAdapters } from '@/platform/adapters';
import type { Profile } from '@/services/generated';
import { fetchProfile } from '@/services/users';
import { clearDrafts } from '@/stores/drafts';
import { setLeaveDraft } from '@/stores/leaveDraft';
import { resetUserPreferences } from '@/stores/preferences';
import { setSession, useSessionStore, type SessionEndReason } from '@/stores/session';

import {
  clearPreviousInstallation,
  readSecureItem,
  setDeviceSecret,
  writeSecureItem,
} from './storage';

/** Deletes what a session leaves on the device. Drafts survive an end that the user did not cause. */
export async function deleteSessionData(
  { secureStorage, fileStore, localAlerts, backgroundCheck }: PlatformAdapters,
  { id, email }: Profile,
  reason: SessionEndReason,
): Promise<void> {
  const keepsDrafts = reason === 'token_expired' || reason === 'session_ended';
  // One failed deletion must not prevent the others.
  const results = await Promise.allSettled([
    secureStorage.removeItem('session'),
    AsyncStorage.removeItem(CACHE_STORAGE_KEY),
    fileStore.deleteTemporaryFiles(),
    localAlerts.clearAlerts(),
    backgroundCheck.cancel(),
    keepsDrafts
      ? writeSecureItem(secureStorage, 'expiredUserId', id)
      : deleteUserData(fileStore, id),
    reason === 'device_revoked' && setDeviceSecret(secureStorage, email, undefined),
  ]);
  for (const result of results) {
    if (result.status === 'rejected') {
      console.warn(`Session data could not be deleted after ${reason}`, result.reason);
    }
  }
}

async function deleteUserData(fileStore: PlatformAdapters['fileStore'], userId: string) {
  await resetUserPreferences();
  await setLeaveDraft(null);
  await clearDrafts(userId, fileStore);
}

/** Signs in with a token that the server has just issued. */
export async function startSession(
  { secureStorage, fileStore }: PlatformAdapters,
  queryClient: QueryClient,
  token: string,
): Promise<void> {
  const user = await fetchProfile(token);
  const expiredUserId = await readSecureItem(secureStorage, 'expiredUserId');
  if (expiredUserId && expiredUserId !== user.id) {
    await deleteUserData(fileStore, expiredUserId);
  }
  await secureStorage.removeItem('expiredUserId');

  // A late response of the previous session may have written to the cache.
  queryClient.getQueryCache().clear();
  queryClient.setQueryData(queryKeys.profile, user);
  setSession({ token, user });
}

/**
 * Restores the stored session and its cache without a request, then mirrors every change of the
 * session to the device. Returns the function that stops mirroring.
 */
export async function restoreSession(
  adapters: PlatformAdapters,
  queryClient: QueryClient,
): Promise<() => void> {
  const { secureStorage } = adapters;
  const persistence = createCachePersistence(queryClient);

  await clearPreviousInstallation(secureStorage).catch((error: unknown) =>
    console.warn('The installation marker could not be written', error),
  );
  const storedSession = await readSecureItem(secureStorage, 'session');
  if (storedSession) {
    await persistence.restore(storedSession.user.id);
    persistence.start(storedSession.user.id);
    setSession(storedSession);
  }

  return useSessionStore.subscribe(({ session, endReason }, { session: previousSession }) => {
    if (session) {
      void writeSecureItem(secureStorage, 'session', session);
    }
    if (session && !previousSession) {
      persistence.start(session.user.id);
    }
    if (previousSession && endReason) {
      void persistence.clear();
      void deleteSessionData(adapters, previousSession.user, endReason);
    }
  });
}
