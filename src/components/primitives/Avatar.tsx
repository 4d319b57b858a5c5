import { View } from 'react-native';

import { TINT_CLASSES, type Tone } from '@/theme/colors';

import { Typography } from './Typography';

const SIZES = {
  small: { containerClass: 'h-[26px] w-[26px]', textVariant: 'micro' },
  medium: { containerClass: 'h-9 w-9', textVariant: 'detail' },
  large: { containerClass: 'h-11 w-11', textVariant: 'label' },
  extraLarge: { containerClass: 'h-16 w-16', textVariant: 'title' },
} as const;

const AVATAR_TONES = ['accent', 'info', 'success', 'warning'] as const;

function getInitials(name: string): string {
  const words = name.normalize().trim().split(/\s+/);
  const initials = words.map((word) => Array.from(word)[0]);
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

function getToneForName(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'neutral';
}

interface AvatarProps {
  name: string;
  size?: keyof typeof SIZES;
  /** Defaults to a tone derived from `name`, so that a person looks the same on every screen. */
  tone?: Tone;
}

export function Avatar({ name, size = 'medium', tone = getToneForName(name) }: AvatarProps) {
  const { containerClass, textVariant } = SIZES[size];
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${containerClass} ${TINT_CLASSES[tone]}`}
    >
      <Typography variant={textVariant} weight="extrabold" color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Typography>
    </View>
  );
}
