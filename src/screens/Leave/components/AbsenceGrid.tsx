import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { Typography } from '@/components/primitives/Typography';
import { useFormatters } from '@/formatting/formatters';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useToday } from '@/hooks/useToday';
import type { Absence, DateRange, LeaveCalendar } from '@/services/generated';

import { isDayOff, listDates, type PersonAbsences } from '../periods';

const COLLAPSED_ROW_COUNT = 8;
// The names and the cells are separate columns, so that only the cells scroll.
const HEADER_CLASS = 'h-9';
const ROW_CLASS = 'h-8';
const COLUMN_CLASS = 'min-w-[22px] max-w-[56px] flex-1 px-0.5';

interface AbsenceGridProps {
  calendar: LeaveCalendar;
  range: DateRange;
  people: PersonAbsences[];
  highlightedUserId: string;
}

/** One row per person and one column per date. */
export function AbsenceGrid({ calendar, range, people, highlightedUserId }: AbsenceGridProps) {
  const { t } = useTranslation('leave', { keyPrefix: 'calendar' });
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = isExpanded ? people : people.slice(0, COLLAPSED_ROW_COUNT);

  function renderColumn(date: string) {
    const emptyClass = isDayOff(calendar, date) ? 'bg-divider' : 'bg-input';
    return (
      <View key={date} aria-hidden className={COLUMN_CLASS}>
        <DateHeader date={date} isToday={date === today} />
        {rows.map(({ user, absences }) => (
          <View key={user.id} className={`justify-center ${ROW_CLASS}`}>
            <View className={`h-6 overflow-hidden rounded-lg ${emptyClass}`}>
              <AbsenceFill
                absence={absences.find(({ workingDates }) => workingDates.includes(date))}
                isHighlighted={user.id === highlightedUserId}
              />
            </View>
          </View>
        ))}
      </View>
    );
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-1">
        <View className="w-[84px]">
          <View className={HEADER_CLASS} />
          {rows.map((person) => (
            <PersonName key={person.user.id} person={person} />
          ))}
        </View>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
          {listDates(range).map(renderColumn)}
        </ScrollView>
      </View>
      <GridLegend hasPending={rows.some(({ absences }) => absences.some(isPending))} />
      {rows.length < people.length && (
        <Button
          label={t('showAll', { count: people.length })}
          variant="link"
          size="compact"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

function isPending(absence: Absence): boolean {
  return absence.request?.status === 'pending';
}

function DateHeader({ date, isToday }: { date: string; isToday: boolean }) {
  const { formatDate } = useFormatters();
  return (
    <View className={`items-center justify-center ${HEADER_CLASS}`}>
      <Typography
        variant="micro"
        weight="semibold"
        color={isToday ? 'accent' : 'textMuted'}
        allowFontScaling={false}
      >
        {formatDate(date, 'weekdayInitial')}
      </Typography>
      <Typography
        variant="caption"
        weight="bold"
        color={isToday ? 'accent' : 'text'}
        allowFontScaling={false}
      >
        {formatDate(date, 'day')}
      </Typography>
    </View>
  );
}

function PersonName({ person: { user, absences } }: { person: PersonAbsences }) {
  const { t } = useTranslation('leave', { keyPrefix: 'calendar' });
  const { formatDateRange } = useFormatters();
  const name = user.id === useCurrentUser().id ? t('you') : user.name;
  const periods = absences.map(
    (absence) =>
      `${formatDateRange(absence.start, absence.end)} ${t(isPending(absence) ? 'pending' : 'away')}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={[name, ...periods].join(', ')}
      className={`justify-center ${ROW_CLASS}`}
    >
      <Typography variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {name}
      </Typography>
    </View>
  );
}

function AbsenceFill({ absence, isHighlighted }: { absence?: Absence; isHighlighted: boolean }) {
  if (!absence) return null;
  const approvedClass = isHighlighted ? 'bg-primary' : 'bg-selected';
  const pendingClass = isHighlighted
    ? 'border-2 border-primary bg-accent-tint'
    : 'border-2 border-selected bg-info-tint';
  const widthClass = absence.halfDay ? 'w-1/2' : 'w-full';
  return (
    <View
      className={`h-full rounded-lg ${widthClass} ${isPending(absence) ? pendingClass : approvedClass}`}
    />
  );
}

function GridLegend({ hasPending }: { hasPending: boolean }) {
  const { t } = useTranslation('leave', { keyPrefix: 'calendar' });
  const swatches = [
    { label: t('away'), className: 'bg-selected' },
    ...(hasPending
      ? [{ label: t('pending'), className: 'border-2 border-selected bg-info-tint' }]
      : []),
    { label: t('dayOff'), className: 'bg-divider' },
  ];
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-3.5">
      {swatches.map(({ label, className }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <View className={`h-3 w-3 rounded ${className}`} />
          <Typography variant="caption" color="textMuted">
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}
