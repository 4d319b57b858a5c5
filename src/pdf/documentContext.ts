import { i18n, type Language } from '@/locales/i18n';
import type { FlowDetail } from '@/services/generated';

import type { InlineImages } from './inlineImages';

export interface DocumentContext {
  flow: FlowDetail;
  images: InlineImages;
  language: Language;
  /** The organization's, so that every export of a flow shows the same times. */
  timeZone: string;
  /** See `Printer.repeatsTableHeaders`. */
  repeatsTableHeaders: boolean;
}

const LOCALES: Record<Language, string> = { en: 'en-GB', vi: 'vi-VN' };

export function getTranslator({ language }: DocumentContext) {
  return i18n.getFixedT(language, ['pdf', 'flowDetail', 'common']);
}

export function formatTimestamp(
  { language, timeZone }: DocumentContext,
  timestamp: string | null,
): string {
  const format = new Intl.DateTimeFormat(LOCALES[language], {
    timeZone,
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
  });
  return timestamp ? format.format(new Date(timestamp)) : '';
}
