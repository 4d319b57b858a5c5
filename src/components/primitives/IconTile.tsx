import { View } from 'react-native';

import { TINT_CLASSES, type Tone } from '@/theme/colors';

import { Icon, type IconName } from './Icon';

const SIZES = {
  medium: { containerClass: 'h-10 w-10 rounded-tile', iconSize: 20 },
  large: { containerClass: 'h-12 w-12 rounded-input', iconSize: 24 },
  hero: { containerClass: 'h-[88px] w-[88px] rounded-full', iconSize: 38 },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconTile({ icon, tone = 'neutral', size = 'medium' }: IconTileProps) {
  const { containerClass, iconSize } = SIZES[size];
  return (
    <View className={`items-center justify-center ${containerClass} ${TINT_CLASSES[tone]}`}>
      <Icon name={icon} size={iconSize} color={tone} />
    </View>
  );
}
