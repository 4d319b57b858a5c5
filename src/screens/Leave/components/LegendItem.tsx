import { View } from 'react-native';

import { Dot } from '@/components/primitives/Dot';
import { Typography } from '@/components/primitives/Typography';
import type { ColorName } from '@/theme/colors';

export function LegendItem({ color, label }: { color: ColorName; label: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Dot color={color} />
      <Typography variant="caption" color="textMuted" className="shrink">
        {label}
      </Typography>
    </View>
  );
}
