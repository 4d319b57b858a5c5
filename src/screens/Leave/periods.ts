import { addWeeks } from 'date-fns/addWeeks';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { CalendarMark } from '@/components/composites/CalendarDay';
import { toIsoDate } from '@/formatting/dates';
import type { Absence, DateRange, LeaveCalendar, UserSummary } from '@/services/generated';

export interface PersonAbsences {
  user: UserSummary;
  absences: Absence[];
}

export function getWeek(date: string, weekOffset = 0): DateRange {
  const day = addWeeks(parseISO(date), weekOffset);
  return { start: toIsoDate(startOfISOWeek(day)), end: toIsoDate(endOfISOWeek(day)) };
}

export function getMonth(date: string): DateRange {
  const day = parseISO(date);
  return { start: toIsoDate(startOfMonth(day)), end: toIsoDate(endOfMonth(day)) };
}

export function listDates({ start, end }: DateRange): string[] {
  return eachDayOfInterval({ start: parseISO(start), end: parseISO(end) }).map(toIsoDate);
}

export function isDayOff({ weekendDays, holidays }: LeaveCalendar, date: string): boolean {
  return (
    weekendDays.includes(getISODay(parseISO(date))) ||
    holidays.some((holiday) => holiday.date === date)
  );
}

/** Leaves out an absence that has only days off in the calendar's range. */
export function listAbsences(calendar: LeaveCalendar | undefined): Absence[] {
  return calendar?.absences.filter((absence) => absence.workingDates.length > 0) ?? [];
}

export function groupByPerson(absences: Absence[]): PersonAbsences[] {
  const people = new Map<string, PersonAbsences>();
  for (const absence of absences) {
    const person = people.get(absence.user.id) ?? { user: absence.user, absences: [] };
    person.absences.push(absence);
    people.set(absence.user.id, person);
  }
  return [...people.values()];
}

export function getHolidayMarks(calendar: LeaveCalendar | undefined): Record<string, CalendarMark> {
  const holidays = calendar?.holidays ?? [];
  return Object.fromEntries(
    holidays.map(({ date, name }) => [date, { color: 'info', label: name, isMuted: true }]),
  );
}
