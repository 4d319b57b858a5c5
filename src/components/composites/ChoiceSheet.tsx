import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OptionRow } from './OptionRow';
import { Sheet, type SheetProps } from './Sheet';

interface ChoiceSheetProps<Value> extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title' | 'footer'
> {
  options: readonly { value: Value; label: string; leading?: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single-choice list that closes once an option is chosen. */
export function ChoiceSheet<Value extends string | null | undefined>({
  options,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            label={option.label}
            leading={option.leading}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
