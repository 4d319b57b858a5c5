import { useFormatters } from '@/formatting/formatters';
import type { LeaveCalendar } from '@/services/generated';

import { LegendItem } from './LegendItem';

export function HolidayLegend({ calendar }: { calendar: LeaveCalendar | undefined }) {
  const { formatDate } = useFormatters();
  return calendar?.holidays.map(({ date, name }) => (
    <LegendItem key={date} color="info" label={`${name}, ${formatDate(date, 'dayMonth')}`} />
  ));
}
