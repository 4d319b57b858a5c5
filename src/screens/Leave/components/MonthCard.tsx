import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CalendarCard } from '@/components/composites/CalendarCard';
import { MonthCalendar } from '@/components/composites/MonthCalendar';
import { Divider } from '@/components/primitives/Divider';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useToday } from '@/hooks/useToday';
import type { LeaveCalendar } from '@/services/generated';

import { getHolidayMarks, listAbsences } from '../periods';
import { HolidayLegend } from './HolidayLegend';
import { LegendItem } from './LegendItem';

interface MonthCardProps {
  calendar: LeaveCalendar | undefined;
  selectedDate: string | null;
  onSelectDate: (date: string) => void;
  onMonthChange: (monthStart: string) => void;
}

export function MonthCard({ calendar, selectedDate, onSelectDate, onMonthChange }: MonthCardProps) {
  const { t } = useTranslation('leave', { keyPrefix: 'calendar' });
  const today = useToday();
  const { weekendDays } = useCurrentUser().organization;

  const marks = getHolidayMarks(calendar);
  const awayDates = listAbsences(calendar).flatMap((absence) => absence.workingDates);
  for (const date of new Set(awayDates)) {
    const count = awayDates.filter((awayDate) => awayDate === date).length;
    marks[date] = { color: 'primary', label: t('awayCount', { count }) };
  }

  return (
    <CalendarCard>
      <MonthCalendar
        mode="single"
        value={selectedDate === null ? null : { start: selectedDate, end: selectedDate }}
        onChange={({ start }) => onSelectDate(start)}
        onMonthChange={onMonthChange}
        marks={marks}
        today={today}
        weekendDays={weekendDays}
      />
      <Divider />
      <View className="flex-row flex-wrap gap-x-3.5 gap-y-1 pt-1">
        <LegendItem color="primary" label={t('someoneAway')} />
        <HolidayLegend calendar={calendar} />
      </View>
    </CalendarCard>
  );
}
