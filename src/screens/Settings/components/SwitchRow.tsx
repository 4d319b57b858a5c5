import type { ComponentProps } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/primitives/Icon';
import { IconTile } from '@/components/primitives/IconTile';
import { Switch } from '@/components/primitives/Switch';
import type { Tone } from '@/theme/colors';

interface SwitchRowProps extends ComponentProps<typeof Switch> {
  icon: IconName;
  tone?: Tone;
}

export function SwitchRow({ icon, tone, ...switchProps }: SwitchRowProps) {
  return (
    <View className="py-2">
      <Switch leading={<IconTile icon={icon} tone={tone} />} {...switchProps} />
    </View>
  );
}
