import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/locales/i18n';

interface Preferences {
  /** Null follows the phone's language. */
  language: Language | null;
  isAppLockEnabled: boolean;
  hasAnsweredAlertPrompt: boolean;
  /** The creation time of the newest notification that was shown as an alert. */
  lastAlertedAt: string | null;
}

const USER_DEFAULTS = {
  isAppLockEnabled: false,
  hasAnsweredAlertPrompt: false,
  lastAlertedAt: null,
};

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: null, ...USER_DEFAULTS }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Applies `changes` at once. If storage is full, they last until the app closes. */
export async function setPreferences(changes: Partial<Preferences>): Promise<void> {
  try {
    await usePreferences.setState(changes);
  } catch (error) {
    console.warn('The preferences could not be written', error);
  }
}

/** Resets everything but the language, which the sign-in screen also uses. */
export function resetUserPreferences(): Promise<void> {
  return setPreferences(USER_DEFAULTS);
}
