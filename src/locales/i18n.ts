import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import { en } from './en';
import { vi } from './vi';

const resources = { en, vi };

export type Language = keyof typeof resources;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

function isLanguage(code: string | null): code is Language {
  return code !== null && code in resources;
}

/** Returns the first of the phone's preferred languages that the app supports, else English. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find(isLanguage) ?? 'en';
}

export const i18n = createInstance();

// Without Intl.PluralRules (Hermes), i18next selects `_one` for a count of 1 and `_other` for the
// rest. That is correct for both languages, because each defines both suffixes.
void i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text. The PDF module escapes its own HTML.
  interpolation: { escapeValue: false },
});

/** Returns the active language, and re-renders the caller when it changes. */
export function useLanguage(): Language {
  const { language } = useTranslation().i18n;
  return isLanguage(language) ? language : 'en';
}
