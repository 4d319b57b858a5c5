import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/formatting/formatters';
import type { ColorName } from '@/theme/colors';

import { Dot } from '../primitives/Dot';
import { Touchable } from '../primitives/Touchable';
import { Typography } from '../primitives/Typography';

/** Inclusive calendar dates, as YYYY-MM-DD. */
export interface DateRange {
  start: string;
  end: string;
}

export interface CalendarMark {
  color: ColorName;
  /** Appended to the day's accessible name. */
  label: string;
  /** Greys the day's number, as on a weekend. */
  isMuted?: boolean;
}

interface CalendarDayProps {
  date: string;
  selection: DateRange | null;
  mark?: CalendarMark;
  isToday: boolean;
  isWeekend: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  selection,
  mark,
  isToday,
  isWeekend,
  isDisabled,
  onPress,
}: CalendarDayProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isSelected = selection !== null && selection.start <= date && date <= selection.end;
  const isEndpoint = date === selection?.start || date === selection?.end;
  const plainColor = isWeekend || mark?.isMuted ? 'textMuted' : 'text';
  const plainCircleClass = isToday ? 'border border-input-border' : '';
  const nameParts = [
    formatDate(date, 'fullDate'),
    isToday && t('calendar.today'),
    mark?.label,
    isSelected && t('calendar.selected'),
  ];

  return (
    <Touchable
      aria-label={nameParts.filter(Boolean).join(', ')}
      isDisabled={isDisabled}
      onPress={onPress}
      className="w-full !min-w-0 items-center justify-center"
    >
      {isSelected && date !== selection.start && (
        <View className="absolute left-0 h-10 w-1/2 bg-accent-tint" />
      )}
      {isSelected && date !== selection.end && (
        <View className="absolute right-0 h-10 w-1/2 bg-accent-tint" />
      )}
      <View
        // Android omits the corner radius of a flattened view that later gets a background.
        collapsable={false}
        className={`h-10 w-10 items-center justify-center rounded-full ${isEndpoint ? 'bg-primary' : plainCircleClass}`}
      >
        <Typography
          weight="semibold"
          color={isEndpoint ? 'onPrimary' : plainColor}
          maxFontSizeMultiplier={1.3}
        >
          {formatDate(date, 'day')}
        </Typography>
        {mark && (
          <Dot color={isEndpoint ? 'onPrimary' : mark.color} className="absolute bottom-0.5" />
        )}
      </View>
    </Touchable>
  );
}
