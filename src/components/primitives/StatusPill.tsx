import { View } from 'react-native';

import { TINT_CLASSES, type Tone } from '@/theme/colors';

import { Dot } from './Dot';
import { Typography } from './Typography';

interface StatusPillProps {
  label: string;
  tone: Tone;
}

export function StatusPill({ label, tone }: StatusPillProps) {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1.5 rounded-full px-2.5 py-1 ${TINT_CLASSES[tone]}`}
    >
      <Dot color={tone} />
      <Typography variant="caption" weight="bold" color={tone} className="shrink">
        {label}
      </Typography>
    </View>
  );
}
