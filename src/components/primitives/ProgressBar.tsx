import { View } from 'react-native';

import { useThemeColors, type ColorName } from '@/theme/colors';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** Consecutive parts of the bar. Each `fraction` is between 0 and 1. */
  segments: { fraction: number; color: ColorName }[];
}

export function ProgressBar({ label, segments }: ProgressBarProps) {
  const colors = useThemeColors();
  const visibleSegments = segments.filter((segment) => segment.fraction > 0);
  const totalFraction = visibleSegments.reduce((sum, segment) => sum + segment.fraction, 0);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.min(totalFraction, 1) * 100)}
      className="h-1.5 flex-row gap-0.5 overflow-hidden rounded-full bg-neutral-tint"
    >
      {visibleSegments.map(({ fraction, color }) => (
        <View
          key={color}
          style={{ width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: colors[color] }}
        />
      ))}
    </View>
  );
}
