import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MonthCalendar } from '@/components/composites/MonthCalendar';
import { PickerButton } from '@/components/composites/PickerButton';
import { Sheet } from '@/components/composites/Sheet';
import { Button } from '@/components/primitives/Button';
import { useFormatters } from '@/formatting/formatters';
import { isDate } from '@/forms/validation';

interface DateInputProps {
  label: string;
  /** YYYY-MM-DD, or empty. */
  value: string;
  onChange: (value: string) => void;
  minDate?: string | null;
  maxDate?: string | null;
  isInvalid: boolean;
}

export function DateInput({ label, value, onChange, isInvalid, ...range }: DateInputProps) {
  const { t } = useTranslation('formFill');
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function openCalendar() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function chooseDate(date: string) {
    onChange(date);
    setIsOpen(false);
  }

  return (
    <>
      <PickerButton
        label={label}
        value={isDate(value) ? formatDate(value) : value}
        placeholder={t('field.chooseDate')}
        icon="calendar-outline"
        isInvalid={isInvalid}
        onPress={openCalendar}
      />
      <Sheet
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          value && (
            <Button variant="secondary" label={t('field.clear')} onPress={() => chooseDate('')} />
          )
        }
      >
        <MonthCalendar
          {...range}
          mode="single"
          hasYearButtons
          value={isDate(value) ? { start: value, end: value } : null}
          onChange={({ start }) => chooseDate(start)}
        />
      </Sheet>
    </>
  );
}
