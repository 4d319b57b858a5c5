import { useColorScheme } from 'react-native';

import tokens from './tokens.json';

export type ColorName = keyof typeof tokens.colors.light;

/** A foreground color that has a matching tinted background. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

export const TINT_CLASSES: Record<Tone, string> = {
  accent: 'bg-accent-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
  info: 'bg-info-tint',
  neutral: 'bg-neutral-tint',
};

/** Returns the current scheme's color values, for props that cannot take a class name. */
export function useThemeColors(): Record<ColorName, string> {
  return useColorScheme() === 'dark' ? tokens.colors.dark : tokens.colors.light;
}
