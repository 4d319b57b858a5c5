import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/primitives/Typography';
import { useIsCompactLayout } from '@/theme/useIsCompactLayout';

// The longest text that reads well at half of a card's width.
const MAX_HALF_WIDTH_LENGTH = 18;

export function ValueLabel({ children }: { children: string }) {
  return (
    <Typography variant="caption" color="textMuted" className="shrink">
      {children}
    </Typography>
  );
}

/** Lays out `LabeledValue` elements in up to two columns. */
export function ValueGrid({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap justify-between gap-y-3">{children}</View>;
}

interface LabeledValueProps {
  label: string;
  text: string;
  /** Shown instead of `text`. */
  children?: ReactNode;
}

export function LabeledValue({ label, text, children }: LabeledValueProps) {
  const isCompact = useIsCompactLayout();
  const isFullWidth = isCompact || text.length > MAX_HALF_WIDTH_LENGTH;
  return (
    <View className={`gap-0.5 ${isFullWidth ? 'w-full' : 'w-[48%]'}`}>
      <ValueLabel>{label}</ValueLabel>
      {children ?? <Typography selectable>{text}</Typography>}
    </View>
  );
}
