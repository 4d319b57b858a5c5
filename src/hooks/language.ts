import { useEffect } from 'react';

import { getDeviceLanguage, i18n, type Language } from '@/locales/i18n';
import { setPreferences, usePreferences } from '@/stores/preferences';

import { subscribeToForeground } from './appState';

export async function applyLanguagePreference(): Promise<void> {
  const language = usePreferences.getState().language ?? getDeviceLanguage();
  if (language !== i18n.language) {
    await i18n.changeLanguage(language);
  }
}

/** Switches to `language`, or to the phone's language if it is null. */
export async function chooseLanguage(language: Language | null): Promise<void> {
  await setPreferences({ language });
  await applyLanguagePreference();
}

/** Android keeps the app running when the user changes the phone's language. */
export function usePhoneLanguageUpdates(): void {
  useEffect(() => subscribeToForeground(() => void applyLanguagePreference()), []);
}
