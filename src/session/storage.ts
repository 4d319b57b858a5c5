import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '@/platform/secureStorage';
import type { Session } from '@/stores/session';

const INSTALLATION_KEY = 'installation';

interface SecureItems {
  session: Session;
  /** The user whose session expired, and whose drafts are still on the device. */
  expiredUserId: string;
  /** The token of a sign-out that the server has not confirmed. It is sent only to end it. */
  signedOutToken: string;
  /** The secret that proves this device's trust, by normalized email. */
  deviceSecrets: Record<string, string>;
}

const SECURE_KEYS: (keyof SecureItems)[] = [
  'session',
  'expiredUserId',
  'signedOutToken',
  'deviceSecrets',
];

/** Returns null if the item is absent, corrupt, or can no longer be decrypted. */
export async function readSecureItem<Key extends keyof SecureItems>(
  storage: SecureStorage,
  key: Key,
): Promise<SecureItems[Key] | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null');
  } catch (error) {
    console.warn(`Secure item "${key}" is unreadable`, error);
    return null;
  }
}

/** A failed write is logged and not thrown: the session continues in memory on a full device. */
export async function writeSecureItem<Key extends keyof SecureItems>(
  storage: SecureStorage,
  key: Key,
  value: SecureItems[Key],
): Promise<void> {
  try {
    await storage.setItem(key, JSON.stringify(value));
  } catch (error) {
    console.warn(`Secure item "${key}" could not be written`, error);
  }
}

/** The iOS keychain survives a reinstall, and AsyncStorage does not. */
export async function clearPreviousInstallation(storage: SecureStorage): Promise<void> {
  if ((await AsyncStorage.getItem(INSTALLATION_KEY)) === null) {
    await Promise.all(SECURE_KEYS.map((key) => storage.removeItem(key)));
    await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
  }
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export async function getDeviceSecret(
  storage: SecureStorage,
  email: string,
): Promise<string | undefined> {
  return (await readSecureItem(storage, 'deviceSecrets'))?.[normalizeEmail(email)];
}

/** Stores `secret` for `email`, or deletes the stored one if `secret` is undefined. */
export async function setDeviceSecret(
  storage: SecureStorage,
  email: string,
  secret: string | undefined,
): Promise<void> {
  const secrets = { ...(await readSecureItem(storage, 'deviceSecrets')) };
  if (secret) {
    secrets[normalizeEmail(email)] = secret;
  } else {
    delete secrets[normalizeEmail(email)];
  }
  await writeSecureItem(storage, 'deviceSecrets', secrets);
}
