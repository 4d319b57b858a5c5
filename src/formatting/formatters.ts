import { useLanguage, type Language } from '@/locales/i18n';

import { createDateFormatters } from './dates';
import { createNumberFormatters } from './numbers';

function createFormatters(language: Language) {
  return { ...createDateFormatters(language), ...createNumberFormatters(language) };
}

type Formatters = ReturnType<typeof createFormatters>;

export const FORMATTERS: Record<Language, Formatters> = {
  en: createFormatters('en'),
  vi: createFormatters('vi'),
};

/** Returns the date and number formatters of the active language. */
export function useFormatters(): Formatters {
  return FORMATTERS[useLanguage()];
}
