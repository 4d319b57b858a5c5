import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/primitives/Card';
import type { IconName } from '@/components/primitives/Icon';
import { IconTile } from '@/components/primitives/IconTile';
import { Typography } from '@/components/primitives/Typography';
import { useFormatters } from '@/formatting/formatters';
import {
  describeNotification,
  getNotificationVariant,
  type NotificationVariant,
} from '@/notifications/content';
import type { NotificationItem } from '@/services/generated';
import type { Tone } from '@/theme/colors';

const ICONS: Record<NotificationVariant, { icon: IconName; tone: Tone }> = {
  step_assigned: { icon: 'file-tray-outline', tone: 'accent' },
  step_reminder: { icon: 'alarm-outline', tone: 'warning' },
  step_reassigned: { icon: 'arrow-redo-outline', tone: 'accent' },
  flow_completed: { icon: 'checkmark-done-outline', tone: 'success' },
  flow_rejected: { icon: 'close-outline', tone: 'danger' },
  leave_submitted: { icon: 'sunny-outline', tone: 'accent' },
  leave_approved: { icon: 'sunny-outline', tone: 'success' },
  leave_declined: { icon: 'close-outline', tone: 'danger' },
  leave_recounted: { icon: 'calendar-outline', tone: 'info' },
  leave_recounted_to_zero: { icon: 'calendar-outline', tone: 'neutral' },
  leave_withdrawal_requested: { icon: 'arrow-undo-outline', tone: 'accent' },
  withdrawal_approved: { icon: 'arrow-undo-outline', tone: 'success' },
  withdrawal_declined: { icon: 'close-outline', tone: 'danger' },
  delegation_assigned: { icon: 'people-outline', tone: 'info' },
  inbox_digest: { icon: 'hourglass-outline', tone: 'warning' },
};

interface NotificationRowProps {
  notification: NotificationItem;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { t } = useTranslation('notifications');
  const { formatDate } = useFormatters();
  const { title, body } = describeNotification(t, notification);
  const { isRead, createdAt } = notification;
  const time = formatDate(createdAt, 'time');
  const labelParts = isRead ? [title, body, time] : [t('unread'), title, body, time];

  return (
    <Card
      aria-label={labelParts.join(', ')}
      onPress={onPress}
      className="flex-row items-start gap-3"
    >
      <View>
        <IconTile {...ICONS[getNotificationVariant(notification)]} />
        {!isRead && (
          <View className="absolute -right-1 -top-1 h-3.5 w-3.5 rounded-full border-2 border-card bg-primary" />
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <Typography variant="label" weight={isRead ? 'semibold' : 'extrabold'} className="flex-1">
            {title}
          </Typography>
          <Typography variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {time}
          </Typography>
        </View>
        <Typography variant="detail" color={isRead ? 'textMuted' : 'text'}>
          {body}
        </Typography>
      </View>
    </Card>
  );
}
