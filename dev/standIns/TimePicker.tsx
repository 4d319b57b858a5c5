import type { TimePickerProps } from '@/platform/views';

export function TimePicker({ value, accessibilityLabel, onChange }: TimePickerProps) {
  return (
    <input
      type="time"
      aria-label={accessibilityLabel}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ alignSelf: 'center', padding: 12, fontSize: 24, colorScheme: 'light dark' }}
    />
  );
}
