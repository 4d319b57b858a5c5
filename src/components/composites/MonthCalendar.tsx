import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getISODay } from 'date-fns/getISODay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toIsoDate } from '@/formatting/dates';
import { useFormatters } from '@/formatting/formatters';

import { Typography } from '../primitives/Typography';
import { CalendarDay, type CalendarMark, type DateRange } from './CalendarDay';
import { PeriodStepper } from './PeriodStepper';

const DAYS_PER_WEEK = 7;
const DEFAULT_WEEKEND_DAYS = [6, 7];

interface MonthCalendarProps {
  /** In `range` mode one press selects a day, and a press on a later day extends the range. */
  mode: 'single' | 'range';
  /** A single day has `start` equal to `end`. */
  value: DateRange | null;
  onChange: (value: DateRange) => void;
  /** Keyed by YYYY-MM-DD. */
  marks?: Record<string, CalendarMark>;
  minDate?: string | null;
  maxDate?: string | null;
  /** ISO weekday numbers, where Monday is 1. */
  weekendDays?: readonly number[];
  /** Defaults to the phone's date. */
  today?: string;
  /** Receives the first day of the displayed month. */
  onMonthChange?: (monthStart: string) => void;
}

function listWeeks(monthStart: Date): Date[][] {
  const interval = { start: monthStart, end: endOfMonth(monthStart) };
  return eachWeekOfInterval(interval, { weekStartsOn: 1 }).map((weekStart) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStart, index)),
  );
}

function getInitialMonth({ value, minDate, maxDate }: MonthCalendarProps, today: string): Date {
  let date = value?.start ?? today;
  if (minDate && date < minDate) date = minDate;
  if (maxDate && date > maxDate) date = maxDate;
  return startOfMonth(parseISO(date));
}

function getNextSelection({ mode, value }: MonthCalendarProps, date: string): DateRange {
  const isExtending = mode === 'range' && value && value.start === value.end && date > value.start;
  return { start: isExtending ? value.start : date, end: date };
}

export function MonthCalendar(props: MonthCalendarProps) {
  const { minDate, maxDate, weekendDays = DEFAULT_WEEKEND_DAYS } = props;
  const today = props.today ?? toIsoDate(new Date());
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [monthStart, setMonthStart] = useState(() => getInitialMonth(props, today));
  const weeks = listWeeks(monthStart);

  function stepMonth(offset: number) {
    const nextMonthStart = addMonths(monthStart, offset);
    setMonthStart(nextMonthStart);
    props.onMonthChange?.(toIsoDate(nextMonthStart));
  }

  function renderDay(day: Date) {
    const date = toIsoDate(day);
    return (
      <View key={date} className="flex-1">
        {isSameMonth(day, monthStart) && (
          <CalendarDay
            date={date}
            selection={props.value}
            mark={props.marks?.[date]}
            isToday={date === today}
            isWeekend={weekendDays.includes(getISODay(day))}
            isDisabled={date < (minDate ?? date) || date > (maxDate ?? date)}
            onPress={() => props.onChange(getNextSelection(props, date))}
          />
        )}
      </View>
    );
  }

  return (
    <View>
      <PeriodStepper
        title={formatDate(monthStart, 'monthYear')}
        previousLabel={t('calendar.previousMonth')}
        nextLabel={t('calendar.nextMonth')}
        isPreviousDisabled={Boolean(minDate && toIsoDate(monthStart) <= minDate)}
        isNextDisabled={Boolean(maxDate && toIsoDate(endOfMonth(monthStart)) >= maxDate)}
        onStep={stepMonth}
      />
      <WeekdayInitials week={weeks[0] ?? []} />
      {weeks.map((week, index) => (
        <View key={index} className="flex-row">
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

function WeekdayInitials({ week }: { week: Date[] }) {
  const { formatDate } = useFormatters();
  return (
    <View aria-hidden className="flex-row py-1.5">
      {week.map((day) => (
        <Typography
          key={day.getDay()}
          variant="caption"
          color="textMuted"
          className="flex-1 text-center"
        >
          {formatDate(day, 'weekdayInitial')}
        </Typography>
      ))}
    </View>
  );
}
