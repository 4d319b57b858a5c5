import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/primitives/Avatar';
import { IconButton } from '@/components/primitives/IconButton';
import { Typography } from '@/components/primitives/Typography';
import { useUnreadNotificationCount } from '@/hooks/notifications';
import { useCurrentUser } from '@/hooks/useCurrentUser';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

function getPartOfDay() {
  const hour = new Date().getHours();
  if (hour < AFTERNOON_START_HOUR) return 'morning';
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

export function DashboardHeader() {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const { name } = useCurrentUser();
  const count = useUnreadNotificationCount();
  return (
    <View className="flex-row items-center gap-3 px-gutter py-2.5">
      <Avatar name={name} size="large" />
      <View className="flex-1">
        <Typography
          variant="detail"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {t(`dashboard.${getPartOfDay()}`)}
        </Typography>
        <Typography role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {name}
        </Typography>
      </View>
      <IconButton
        variant="surface"
        icon="notifications-outline"
        label={
          count > 0 ? t('dashboard.unreadNotifications', { count }) : t('dashboard.notifications')
        }
        badgeCount={count}
        onPress={() => navigation.navigate('Notifications')}
      />
    </View>
  );
}
