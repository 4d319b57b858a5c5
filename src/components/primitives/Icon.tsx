import Ionicons from '@expo/vector-icons/Ionicons';

import { useThemeColors, type ColorName } from '@/theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The surrounding control or text carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const colors = useThemeColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
