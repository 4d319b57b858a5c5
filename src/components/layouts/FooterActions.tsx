import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Typography } from '../primitives/Typography';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.4;

interface FooterActionsProps {
  /** A line above the buttons, such as the reason that they are disabled. */
  note?: string;
  children: ReactNode;
}

/** Lays out a footer's buttons at equal widths, or stacked when the text is large. */
export function FooterActions({ note, children }: FooterActionsProps) {
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  return (
    <View className="gap-2">
      {note ? (
        <Typography variant="caption" color="textMuted" className="text-center">
          {note}
        </Typography>
      ) : null}
      <View className={`gap-3 ${isStacked ? '' : 'flex-row items-center'}`}>
        {Children.map(
          children,
          (child) => child && <View className={isStacked ? '' : 'flex-1'}>{child}</View>,
        )}
      </View>
    </View>
  );
}
