import type { Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { useThemeColors } from '@/theme/colors';

// iOS makes the selection highlight translucent. Android draws the color as given.
const SELECTION_ALPHA = Platform.OS === 'android' ? '40' : '';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input with the app's font and colors, and no frame. */
export function BareInput({ className = '', ...inputProps }: BareInputProps) {
  const colors = useThemeColors();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.primary + SELECTION_ALPHA}
      selectionHandleColor={colors.primary}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={2}
      // No line height: on iOS it moves the text of a single-line input off center.
      className={`min-w-0 flex-1 self-stretch py-3 font-regular text-[15px] text-text web:outline-none ${className}`}
      {...inputProps}
    />
  );
}
