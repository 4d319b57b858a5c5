import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { clamp } from 'date-fns/clamp';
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

import { IconButton } from '../primitives/IconButton';
import { Typography } from '../primitives/Typography';
import { CalendarDay, type CalendarMark, type DateRange } from './CalendarDay';
import { PeriodStepper } from './PeriodStepper';

const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;
const EARLIEST_DATE = '1900-01-01';
const LATEST_DATE = '2200-12-31';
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
  /** Adds buttons that step by a year, for dates that may be far from today. */
  hasYearButtons?: boolean;
  /** Receives the first day of the displayed month. */
  onMonthChange?: (monthStart: string) => void;
}

function listWeeks(monthStart: Date): Date[][] {
  const interval = { start: monthStart, end: endOfMonth(monthStart) };
  return eachWeekOfInterval(interval, { weekStartsOn: 1 }).map((weekStart) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStart, index)),
  );
}

/** Returns the start of the month of `date`, or of the nearest month that has a selectable day. */
function clampMonth(date: string, { minDate, maxDate }: MonthCalendarProps): Date {
  return startOfMonth(
    clamp(parseISO(date), {
      start: parseISO(minDate ?? EARLIEST_DATE),
      end: parseISO(maxDate ?? LATEST_DATE),
    }),
  );
}

function getNextSelection({ mode, value }: MonthCalendarProps, date: string): DateRange {
  const isExtending = mode === 'range' && value && value.start === value.end && date > value.start;
  return { start: isExtending ? value.start : date, end: date };
}

export function MonthCalendar(props: MonthCalendarProps) {
  const { minDate, maxDate, weekendDays = DEFAULT_WEEKEND_DAYS } = props;
  const today = props.today ?? toIsoDate(new Date());
  const [monthStart, setMonthStart] = useState(() =>
    clampMonth(props.value?.start ?? today, props),
  );
  const weeks = listWeeks(monthStart);

  function stepMonth(offset: number) {
    const nextMonthStart = clampMonth(toIsoDate(addMonths(monthStart, offset)), props);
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
    // On a narrow screen the grid overlaps its parent's padding, so that a day stays 44 pt wide.
    <View className="w-full min-w-calendar self-center">
      <MonthStepper {...props} monthStart={monthStart} onStep={stepMonth} />
      <WeekdayInitials week={weeks[0] ?? []} />
      {weeks.map((week, index) => (
        <View key={index} className="flex-row">
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

interface MonthStepperProps extends MonthCalendarProps {
  monthStart: Date;
  onStep: (monthCount: number) => void;
}

function MonthStepper({ monthStart, minDate, maxDate, hasYearButtons, onStep }: MonthStepperProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isFirstMonth = toIsoDate(monthStart) <= (minDate ?? EARLIEST_DATE);
  const isLastMonth = toIsoDate(endOfMonth(monthStart)) >= (maxDate ?? LATEST_DATE);
  return (
    <View className="flex-row items-center">
      {hasYearButtons && (
        <IconButton
          icon="play-back-outline"
          color="textMuted"
          label={t('calendar.previousYear')}
          isDisabled={isFirstMonth}
          onPress={() => onStep(-MONTHS_PER_YEAR)}
        />
      )}
      <View className="flex-1">
        <PeriodStepper
          title={formatDate(monthStart, 'monthYear')}
          previousLabel={t('calendar.previousMonth')}
          nextLabel={t('calendar.nextMonth')}
          isPreviousDisabled={isFirstMonth}
          isNextDisabled={isLastMonth}
          onStep={onStep}
        />
      </View>
      {hasYearButtons && (
        <IconButton
          icon="play-forward-outline"
          color="textMuted"
          label={t('calendar.nextYear')}
          isDisabled={isLastMonth}
          onPress={() => onStep(MONTHS_PER_YEAR)}
        />
      )}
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
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center"
        >
          {formatDate(day, 'weekdayInitial')}
        </Typography>
      ))}
    </View>
  );
}
