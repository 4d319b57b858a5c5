import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardSkeletons } from '@/components/composites/CardSkeletons';
import { ChipGroup } from '@/components/composites/ChipGroup';
import { EmptyMessage } from '@/components/composites/EmptyMessage';
import { PagedList } from '@/components/composites/PagedList';
import { SectionHeading } from '@/components/composites/SectionHeading';
import { ListLayout } from '@/components/layouts/ListLayout';
import { Button } from '@/components/primitives/Button';
import { useFormatters } from '@/formatting/formatters';
import { useLeaveCalendar } from '@/hooks/leave';
import { useToday } from '@/hooks/useToday';

import { AbsenceRow } from './components/AbsenceRow';
import { MonthCard } from './components/MonthCard';
import { WeekCard } from './components/WeekCard';
import { getMonth, getWeek, listAbsences } from './periods';

const VIEWS = ['week', 'month'] as const;

export function TeamCalendarScreen() {
  const { t } = useTranslation('leave', { keyPrefix: 'calendar' });
  const { formatDate } = useFormatters();
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]>('week');
  const [range, setRange] = useState(() => getWeek(today));
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const query = useLeaveCalendar('team', range);
  const absences = listAbsences(query.data).filter(
    ({ workingDates }) => !selectedDate || workingDates.includes(selectedDate),
  );

  function showPeriod(nextView: typeof view, date: string) {
    setView(nextView);
    setRange(nextView === 'week' ? getWeek(date) : getMonth(date));
    setSelectedDate(null);
  }

  const header = (
    <View className="gap-2.5">
      {view === 'week' ? (
        <WeekCard week={range} calendar={query.data} onWeekChange={setRange} />
      ) : (
        <MonthCard
          calendar={query.data}
          selectedDate={selectedDate}
          onSelectDate={setSelectedDate}
          onMonthChange={(monthStart) => showPeriod('month', monthStart)}
        />
      )}
      <SectionHeading
        title={
          selectedDate
            ? t('awayOn', { date: formatDate(selectedDate, 'weekdayDayMonth') })
            : t('whoIsAway')
        }
        trailing={
          selectedDate && (
            <Button
              label={t('wholeMonth')}
              variant="link"
              size="compact"
              onPress={() => setSelectedDate(null)}
            />
          )
        }
        className="-mb-1.5 min-h-touch"
      />
    </View>
  );
  const viewOptions = VIEWS.map((value) => ({ value, label: t(value) }));
  return (
    <ListLayout
      title={t('title')}
      query={query}
      controls={
        <ChipGroup
          label={t('view')}
          options={viewOptions}
          value={view}
          onChange={(nextView) => nextView !== view && showPeriod(nextView, today)}
        />
      }
    >
      <PagedList
        query={query}
        items={absences}
        header={header}
        keyExtractor={({ user, start }) => `${user.id} ${start}`}
        renderItem={({ item }) => <AbsenceRow absence={item} />}
        skeleton={<CardSkeletons hasFooter={false} />}
        empty={
          <EmptyMessage
            icon="people-outline"
            tone="info"
            title={t('emptyTitle')}
            description={t('emptyDescription')}
          />
        }
      />
    </ListLayout>
  );
}
