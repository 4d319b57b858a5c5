import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';

import { Typography } from './Typography';

interface LabelBlockProps {
  label: string;
  description?: string;
  color?: ColorName;
}

/** A bold label above a muted description, filling the free width of a row. */
export function LabelBlock({ label, description, color }: LabelBlockProps) {
  return (
    <View className="flex-1 gap-0.5">
      <Typography variant="label" color={color}>
        {label}
      </Typography>
      {description ? (
        <Typography variant="detail" color="textMuted">
          {description}
        </Typography>
      ) : null}
    </View>
  );
}
