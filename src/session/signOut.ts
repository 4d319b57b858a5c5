import { onlineManager } from '@tanstack/react-query';

import type { PlatformAdapters } from '@/platform/adapters';
import type { SecureStorage } from '@/platform/secureStorage';
import { isTransientError } from '@/services/ApiError';
import { logOut } from '@/services/auth';
import { endSession, getSessionToken, type SessionEndReason } from '@/stores/session';

import { readSecureItem, writeSecureItem } from './storage';

/** Ends the session of `token` on the server. The stored token stays until the server answers. */
async function sendSignOut(secureStorage: SecureStorage, token: string): Promise<void> {
  try {
    await logOut(token);
  } catch (error) {
    if (isTransientError(error)) return;
  }
  await secureStorage.removeItem('signedOutToken');
}

/** Signs out on the device at once, and on the server as soon as it is reachable. */
export async function signOut(
  { pushGateway, secureStorage }: PlatformAdapters,
  reason: SessionEndReason,
): Promise<void> {
  const token = getSessionToken();
  if (!token) return;
  const unregistration = pushGateway.unregister();
  // Ends locally first, or the server's 401 would end the session with a different reason.
  endSession(reason);
  // The server's sign-out removes the push token too, so a failed unregistration needs no retry.
  await Promise.allSettled([
    unregistration,
    writeSecureItem(secureStorage, 'signedOutToken', token),
  ]);
  await sendSignOut(secureStorage, token);
}

/** Repeats an unconfirmed sign-out now and on each reconnection. Returns the function that stops. */
export function retrySignOutWhenOnline(secureStorage: SecureStorage): () => void {
  async function retrySignOut() {
    const token = await readSecureItem(secureStorage, 'signedOutToken');
    if (token) await sendSignOut(secureStorage, token);
  }
  void retrySignOut();
  return onlineManager.subscribe((isOnline) => isOnline && void retrySignOut());
}
