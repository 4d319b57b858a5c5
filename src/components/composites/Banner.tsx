import { useWindowDimensions, View } from 'react-native';

import { TINT_CLASSES, type Tone } from '@/theme/colors';

import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { Typography } from '../primitives/Typography';
import { useAnnouncement } from '../primitives/useAnnouncement';

// An action that would leave the message less width than this wraps below it.
const MIN_MESSAGE_WIDTH = 128;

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
  const { fontScale } = useWindowDimensions();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View className={`flex-row items-center gap-2.5 rounded-input px-3.5 ${TINT_CLASSES[tone]}`}>
      <Icon name={icon} color={tone} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5">
        <Typography
          role={isAlert ? 'alert' : undefined}
          variant="detail"
          weight="semibold"
          color={tone}
          className="shrink grow py-3"
          style={{ flexBasis: MIN_MESSAGE_WIDTH * fontScale }}
        >
          {message}
        </Typography>
        {action && (
          <Touchable onPress={action.onPress} className="max-w-full items-end justify-center">
            <Typography variant="detail" weight="extrabold" color={tone} className="underline">
              {action.label}
            </Typography>
          </Touchable>
        )}
      </View>
    </View>
  );
}
