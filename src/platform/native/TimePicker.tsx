import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { TimePickerProps } from '../views';

const TIME_FORMAT = 'HH:mm';
// A fixed day without a clock change: on such a day, 02:30 may not exist.
const REFERENCE_DATE = '2001-01-15';

function parseTime(time: string): Date {
  return parseISO(`${REFERENCE_DATE}T${time}`);
}

function TimeWheel({ value, accessibilityLabel, onChange }: TimePickerProps) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={parseTime(value)}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(format(date, TIME_FORMAT))}
    />
  );
}

// The library's component would reopen the dialog whenever a callback prop changes.
function TimeDialog({ value, onChange, onClose }: TimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: parseTime(value),
      onValueChange: (_event, date) => {
        onChange(format(date, TIME_FORMAT));
        onClose();
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);

  return null;
}

export const TimePicker = Platform.OS === 'android' ? TimeDialog : TimeWheel;
