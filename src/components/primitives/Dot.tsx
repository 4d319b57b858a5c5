import { View } from 'react-native';

import { useThemeColors, type ColorName } from '@/theme/colors';

export function Dot({ color, className = '' }: { color: ColorName; className?: string }) {
  const colors = useThemeColors();
  return (
    <View
      className={`h-1.5 w-1.5 rounded-full ${className}`}
      style={{ backgroundColor: colors[color] }}
    />
  );
}
