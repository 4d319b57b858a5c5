import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useThemeColors } from '@/theme/colors';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input with the app's font and colors, and no frame. */
export function BareInput({ className = '', ...inputProps }: BareInputProps) {
  const colors = useThemeColors();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.primary}
      maxFontSizeMultiplier={2}
      // No line height: on iOS it moves the text of a single-line input off center.
      className={`min-w-0 flex-1 self-stretch py-3 font-regular text-[15px] text-text web:outline-none ${className}`}
      {...inputProps}
    />
  );
}
