import { Big } from 'big.js';

import { i18n, type Language } from '@/locales/i18n';

export const NUMBER_SEPARATORS: Record<Language, { decimal: string; group: string }> = {
  en: { decimal: '.', group: ',' },
  vi: { decimal: ',', group: '.' },
};

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Creates formatters for decimal strings. Intl.NumberFormat would convert them to floats. */
export function createNumberFormatters(language: Language) {
  const separators = NUMBER_SEPARATORS[language];
  const t = i18n.getFixedT(language);

  /** Keeps the digits as given: "1440.50" becomes "1,440.50". */
  function formatDecimal(decimal: string): string {
    const [integerDigits = '', ...fractionDigits] = decimal.split('.');
    const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, separators.group);
    return [groupedDigits, ...fractionDigits].join(separators.decimal);
  }

  /** Drops trailing zeros: "14.50" becomes "14.5". */
  function formatNumber(value: string | number): string {
    return formatDecimal(new Big(value).toFixed());
  }

  /** Rounds half away from zero to two decimals: "1440" becomes "1,440.00". */
  function formatAmount(decimal: string): string {
    return formatDecimal(new Big(decimal).round(2, Big.roundHalfUp).toFixed(2));
  }

  /** "1.0" becomes "1 day", and "2.5" becomes "2.5 days". */
  function formatDayCount(days: string | number): string {
    return t('dayCount', { count: Number(days), days: formatNumber(days) });
  }

  function formatFileSize(byteCount: number): string {
    if (byteCount < BYTES_PER_MEGABYTE) {
      return `${formatNumber(Math.ceil(byteCount / BYTES_PER_KILOBYTE))} KB`;
    }
    return `${formatNumber((byteCount / BYTES_PER_MEGABYTE).toFixed(1))} MB`;
  }

  return { formatDecimal, formatNumber, formatAmount, formatDayCount, formatFileSize };
}
