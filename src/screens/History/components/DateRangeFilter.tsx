import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateRange } from '@/components/composites/CalendarDay';
import { useFormatters } from '@/formatting/formatters';

import { DateRangeSheet } from './DateRangeSheet';
import { FilterChip } from './FilterChip';

interface DateRangeFilterProps {
  value: DateRange | null;
  onChange: (value: DateRange | null) => void;
}

export function DateRangeFilter({ value, onChange }: DateRangeFilterProps) {
  const { t } = useTranslation('lists');
  const { formatDateRange } = useFormatters();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <FilterChip
        name={t('history.dateTitle')}
        value={value && formatDateRange(value.start, value.end)}
        placeholder={t('history.anyDate')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <DateRangeSheet value={value} onChange={onChange} onClosed={() => setIsChoosing(false)} />
      )}
    </>
  );
}
