import { View } from 'react-native';

import { TINT_CLASSES, type Tone } from '@/theme/colors';

import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { Typography } from '../primitives/Typography';
import { useAnnouncement } from '../primitives/useAnnouncement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle-outline',
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle',
  warning: 'warning-outline',
  danger: 'alert-circle',
};

interface BannerProps {
  message: string;
  /** A `danger` banner is an alert, which screen readers announce. */
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  action,
}: BannerProps) {
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View className={`flex-row items-center gap-2.5 rounded-input px-3.5 ${TINT_CLASSES[tone]}`}>
      <Icon name={icon} color={tone} />
      <Typography
        role={isAlert ? 'alert' : undefined}
        variant="detail"
        weight="semibold"
        color={tone}
        className="flex-1 py-3"
      >
        {message}
      </Typography>
      {action && (
        <Touchable onPress={action.onPress} className="max-w-[40%] justify-center">
          <Typography
            variant="detail"
            weight="extrabold"
            color={tone}
            className="text-right underline"
          >
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}
