import { parseISO } from 'date-fns/parseISO';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DateRange } from '@/components/composites/CalendarDay';
import { MonthCalendar } from '@/components/composites/MonthCalendar';
import { Sheet } from '@/components/composites/Sheet';
import { FooterActions } from '@/components/layouts/FooterActions';
import { Button } from '@/components/primitives/Button';
import { Chip } from '@/components/primitives/Chip';
import { toIsoDate } from '@/formatting/dates';
import { useFormatters } from '@/formatting/formatters';
import { useToday } from '@/hooks/useToday';

const PRESET_DAY_COUNTS = [7, 30];

interface DateRangeSheetProps {
  value: DateRange | null;
  onChange: (value: DateRange | null) => void;
  onClosed: () => void;
}

/** Opens when it is mounted. */
export function DateRangeSheet({ value, onChange, onClosed }: DateRangeSheetProps) {
  const { t } = useTranslation('lists');
  const { formatDateRange } = useFormatters();
  const [isOpen, setIsOpen] = useState(true);
  const [range, setRange] = useState(value);
  const today = useToday();

  function applyRange(appliedRange: DateRange | null) {
    onChange(appliedRange);
    setIsOpen(false);
  }

  const footer = (
    <FooterActions>
      <Button variant="secondary" label={t('history.anyDate')} onPress={() => applyRange(null)} />
      <Button label={t('history.apply')} isDisabled={!range} onPress={() => applyRange(range)} />
    </FooterActions>
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onClosed={onClosed}
      title={t('history.dateTitle')}
      description={range ? formatDateRange(range.start, range.end) : t('history.dateDescription')}
      footer={footer}
    >
      <RangePresets today={today} range={range} onSelect={applyRange} />
      <MonthCalendar
        mode="range"
        hasYearButtons
        value={range}
        onChange={setRange}
        today={today}
        maxDate={today}
      />
    </Sheet>
  );
}

interface RangePresetsProps {
  today: string;
  range: DateRange | null;
  onSelect: (range: DateRange) => void;
}

function RangePresets({ today, range, onSelect }: RangePresetsProps) {
  const { t } = useTranslation('lists');
  const presets = [
    ...PRESET_DAY_COUNTS.map((count) => ({
      label: t('history.lastDays', { count }),
      start: toIsoDate(subDays(parseISO(today), count - 1)),
    })),
    { label: t('history.thisYear'), start: toIsoDate(startOfYear(parseISO(today))) },
  ];
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {presets.map(({ label, start }) => (
        <Chip
          key={label}
          role="button"
          isOnCard
          label={label}
          isSelected={range?.start === start && range.end === today}
          onPress={() => onSelect({ start, end: today })}
        />
      ))}
    </View>
  );
}
