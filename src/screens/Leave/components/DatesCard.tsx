import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CalendarCard } from '@/components/composites/CalendarCard';
import type { CalendarMark } from '@/components/composites/CalendarDay';
import { MonthCalendar } from '@/components/composites/MonthCalendar';
import { Divider } from '@/components/primitives/Divider';
import { Typography } from '@/components/primitives/Typography';
import { useFormatters } from '@/formatting/formatters';
import { useLeaveCalendar } from '@/hooks/leave';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useToday } from '@/hooks/useToday';
import type { LeavePreview } from '@/services/generated';

import type { LeaveForm } from '../hooks/useLeaveForm';
import { getHolidayMarks, getMonth, listAbsences } from '../periods';
import { LegendItem } from './LegendItem';

export function DatesCard({ form }: { form: LeaveForm }) {
  const { t } = useTranslation('leave', { keyPrefix: 'apply' });
  const today = useToday();
  const { weekendDays } = useCurrentUser().organization;
  const [month, setMonth] = useState(() => getMonth(form.dates?.start ?? today));
  const calendar = useLeaveCalendar('own', month).data;

  const leaveDates = listAbsences(calendar).flatMap((absence) => absence.workingDates);
  const leaveMark: CalendarMark = { color: 'success', label: t('ownLeave') };
  const marks = {
    ...getHolidayMarks(calendar),
    ...Object.fromEntries(leaveDates.map((date) => [date, leaveMark])),
  };

  return (
    <CalendarCard>
      <MonthCalendar
        mode="range"
        value={form.dates}
        onChange={(dates) => form.updateInput({ dates })}
        onMonthChange={(monthStart) => setMonth(getMonth(monthStart))}
        marks={marks}
        today={today}
        weekendDays={weekendDays}
      />
      <Divider />
      <View className="gap-1.5 pt-1">
        <View className="flex-row flex-wrap gap-x-3.5">
          <LegendItem color="info" label={t('holiday')} />
          <LegendItem color="success" label={t('ownLeave')} />
        </View>
        {!form.dates && <Note text={t('hint')} />}
        {form.preview.data && <PreviewNotes preview={form.preview.data} />}
      </View>
    </CalendarCard>
  );
}

function PreviewNotes({ preview }: { preview: LeavePreview }) {
  const { t } = useTranslation('leave', { keyPrefix: 'apply' });
  const { formatDayCount, formatNumber } = useFormatters();
  const notCounted = preview.holidays.map((holiday) => holiday.name);
  if (preview.weekendDayCount > 0)
    notCounted.push(t('weekendDays', { count: preview.weekendDayCount }));
  return (
    <>
      {notCounted.length > 0 && <Note text={t('notCounted', { days: notCounted.join(', ') })} />}
      {preview.years.length > 1 &&
        preview.years.map(({ year, days, remaining }) => (
          <Note
            key={year}
            text={t('yearCharge', {
              year,
              days: formatDayCount(days),
              remaining: formatNumber(remaining),
            })}
          />
        ))}
    </>
  );
}

function Note({ text }: { text: string }) {
  return (
    <Typography variant="detail" color="textMuted">
      {text}
    </Typography>
  );
}
