import { useTranslation } from 'react-i18next';

import { PeriodStepper } from '@/components/composites/PeriodStepper';
import { Card } from '@/components/primitives/Card';
import { useFormatters } from '@/formatting/formatters';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { DateRange, LeaveCalendar } from '@/services/generated';

import { getWeek, groupByPerson, listAbsences } from '../periods';
import { AbsenceGrid } from './AbsenceGrid';
import { HolidayLegend } from './HolidayLegend';

interface WeekCardProps {
  week: DateRange;
  calendar: LeaveCalendar | undefined;
  onWeekChange: (week: DateRange) => void;
}

export function WeekCard({ week, calendar, onWeekChange }: WeekCardProps) {
  const { t } = useTranslation('leave', { keyPrefix: 'calendar' });
  const { formatDateRange } = useFormatters();
  const user = useCurrentUser();
  const people = groupByPerson(listAbsences(calendar));
  // The user's row is always there, so that an empty week still shows its days.
  const ownRow = people.find((person) => person.user.id === user.id) ?? { user, absences: [] };
  const rows = [ownRow, ...people.filter((person) => person !== ownRow)];
  return (
    <Card className="gap-1.5 pt-2">
      <PeriodStepper
        title={formatDateRange(week.start, week.end)}
        previousLabel={t('previousWeek')}
        nextLabel={t('nextWeek')}
        onStep={(offset) => onWeekChange(getWeek(week.start, offset))}
      />
      {calendar && (
        <AbsenceGrid calendar={calendar} range={week} people={rows} highlightedUserId={user.id} />
      )}
      <HolidayLegend calendar={calendar} />
    </Card>
  );
}
