import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isThisYear } from 'date-fns/isThisYear';
import { enGB } from 'date-fns/locale/en-GB';
import { vi } from 'date-fns/locale/vi';
import { parseISO } from 'date-fns/parseISO';

import { i18n, type Language } from '@/locales/i18n';

/** A Date, a calendar date (YYYY-MM-DD, never shifted by time zone) or an ISO timestamp. */
type DateValue = Date | string;

const LOCALES = { en: enGB, vi };
const MINUTES_PER_HOUR = 60;

const ENGLISH_PATTERNS = {
  date: 'd MMM yyyy',
  dayMonth: 'd MMM',
  weekdayDayMonth: 'EEE d MMM',
  fullDate: 'EEEE d MMMM yyyy',
  monthYear: 'MMMM yyyy',
  month: 'MMM',
  day: 'd',
  weekdayInitial: 'EEEEE',
  time: 'HH:mm',
  dateTime: 'd MMM yyyy, HH:mm',
  dayMonthTime: 'd MMM, HH:mm',
};

type DateStyle = keyof typeof ENGLISH_PATTERNS;

const PATTERNS: Record<Language, Record<DateStyle, string>> = {
  en: ENGLISH_PATTERNS,
  vi: {
    ...ENGLISH_PATTERNS,
    date: 'd MMM, yyyy',
    weekdayDayMonth: 'EEEEE, d MMM',
    fullDate: "EEEE, d 'tháng' M 'năm' yyyy",
    monthYear: "'Tháng' M 'năm' yyyy",
    dateTime: 'HH:mm, d MMM, yyyy',
    dayMonthTime: 'HH:mm, d MMM',
  },
};

function toDate(value: DateValue): Date {
  return typeof value === 'string' ? parseISO(value) : value;
}

/** Returns the calendar date of `date` as YYYY-MM-DD. */
export function toIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns the number of calendar days from `value` to today. */
export function countDaysSince(value: DateValue): number {
  return differenceInCalendarDays(new Date(), toDate(value));
}

/** Creates date formatters. Timestamps use the phone's time zone. */
export function createDateFormatters(language: Language) {
  const t = i18n.getFixedT(language);

  function formatDate(value: DateValue, style: DateStyle = 'date'): string {
    return format(toDate(value), PATTERNS[language][style], { locale: LOCALES[language] });
  }

  /** "5 Mar", with the year when it is not the current one. */
  function formatShortDate(value: DateValue): string {
    return formatDate(value, isThisYear(toDate(value)) ? 'dayMonth' : 'date');
  }

  /** "5 Mar, 16:20", with the year when it is not the current one. */
  function formatDateTime(value: DateValue): string {
    return formatDate(value, isThisYear(toDate(value)) ? 'dayMonthTime' : 'dateTime');
  }

  /** "24 – 30 Mar", "29 Mar – 2 Apr", or one date when `start` equals `end`. */
  function formatDateRange(start: string, end: string): string {
    if (start === end) return formatShortDate(start);
    if (start.slice(0, 4) !== end.slice(0, 4)) return `${formatDate(start)} – ${formatDate(end)}`;
    const startStyle = isSameMonth(toDate(start), toDate(end)) ? 'day' : 'dayMonth';
    return `${formatDate(start, startStyle)} – ${formatShortDate(end)}`;
  }

  /** "Today", "Yesterday" or a short date. */
  function formatRelativeDay(value: DateValue): string {
    const dayCount = countDaysSince(value);
    if (dayCount === 0) return t('time.today');
    return dayCount === 1 ? t('time.yesterday') : formatShortDate(value);
  }

  /** "Just now", "10 min ago", "2 hours ago", "Yesterday" or a short date. */
  function formatRelativeTime(value: DateValue): string {
    const minuteCount = differenceInMinutes(new Date(), toDate(value));
    if (minuteCount < 1) return t('time.justNow');
    if (minuteCount < MINUTES_PER_HOUR) return t('time.minutesAgo', { count: minuteCount });
    if (countDaysSince(value) > 0) return formatRelativeDay(value);
    return t('time.hoursAgo', { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
  }

  return {
    formatDate,
    formatShortDate,
    formatDateTime,
    formatDateRange,
    formatRelativeDay,
    formatRelativeTime,
  };
}
