import { Text, type TextProps } from 'react-native';

import { useThemeColors, type ColorName } from '@/theme/colors';

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
};

// Text that is already large scales less, so that it still fits a line at 200% text size.
const VARIANTS = {
  figure: { sizeClass: 'text-figure', weight: 'extrabold', maxScale: 1.3 },
  heading: { sizeClass: 'text-heading', weight: 'extrabold', maxScale: 1.5 },
  title: { sizeClass: 'text-title', weight: 'bold', maxScale: 1.8 },
  subtitle: { sizeClass: 'text-subtitle', weight: 'bold', maxScale: 2 },
  label: { sizeClass: 'text-label', weight: 'bold', maxScale: 2 },
  body: { sizeClass: 'text-body', weight: 'regular', maxScale: 2 },
  detail: { sizeClass: 'text-detail', weight: 'regular', maxScale: 2 },
  caption: { sizeClass: 'text-caption', weight: 'semibold', maxScale: 2 },
  micro: { sizeClass: 'text-micro', weight: 'bold', maxScale: 1.2 },
} as const;

export type TypographyVariant = keyof typeof VARIANTS;

interface TypographyProps extends TextProps {
  variant?: TypographyVariant;
  color?: ColorName;
  weight?: keyof typeof WEIGHT_CLASSES;
}

export function Typography({
  variant = 'body',
  color = 'text',
  weight = VARIANTS[variant].weight,
  className = '',
  style,
  ...textProps
}: TypographyProps) {
  const colors = useThemeColors();
  const { sizeClass, maxScale } = VARIANTS[variant];
  return (
    <Text
      className={`${sizeClass} ${WEIGHT_CLASSES[weight]} ${className}`}
      style={[{ color: colors[color] }, style]}
      maxFontSizeMultiplier={maxScale}
      {...textProps}
    />
  );
}
