import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';

import { LabeledField } from '@/components/composites/LabeledField';
import { PickerButton } from '@/components/composites/PickerButton';
import { IconButton } from '@/components/primitives/IconButton';
import type { FieldOfType } from '@/forms/fields';
import { usePlatform } from '@/platform/PlatformProvider';

import { useField } from '../hooks/useField';

export function TimeField({ field }: { field: FieldOfType<'time'> }) {
  const { t } = useTranslation('formFill');
  const { TimePicker } = usePlatform();
  const { value, setValue, labelProps, isInvalid } = useField<string>(field);
  const [isOpen, setIsOpen] = useState(false);
  const [defaultTime] = useState(() => format(new Date(), 'HH:00'));

  function togglePicker() {
    Keyboard.dismiss();
    // The iOS wheel reports only changes, so the time that it starts on could not be chosen.
    if (Platform.OS === 'ios' && !value) setValue(defaultTime);
    setIsOpen(!isOpen);
  }

  function clearTime() {
    setValue('');
    setIsOpen(false);
  }

  return (
    <LabeledField {...labelProps}>
      <View className="flex-row items-center">
        <View className="flex-1">
          <PickerButton
            label={field.label}
            value={value}
            placeholder={t('field.chooseTime')}
            icon={isOpen ? 'chevron-up' : 'time-outline'}
            isInvalid={isInvalid}
            onPress={togglePicker}
          />
        </View>
        {value && !field.required ? (
          <IconButton
            icon="close"
            label={t('field.clearLabel', { label: field.label })}
            onPress={clearTime}
            className="-mr-2.5"
          />
        ) : null}
      </View>
      {isOpen && (
        <TimePicker
          value={value || defaultTime}
          accessibilityLabel={t('field.chooseTime')}
          onChange={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </LabeledField>
  );
}
