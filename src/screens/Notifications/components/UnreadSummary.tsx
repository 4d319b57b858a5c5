import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { StatusPill } from '@/components/primitives/StatusPill';
import { useMarkNotificationsRead, useUnreadNotificationCount } from '@/hooks/notifications';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ErrorBanner } from '@/screens/shared/ErrorBanner';

/** The unread count and "Mark all read". Renders nothing once everything is read. */
export function UnreadSummary() {
  const { t } = useTranslation('notifications');
  const isOnline = useIsOnline();
  const count = useUnreadNotificationCount();
  const markRead = useMarkNotificationsRead();

  if (count === 0) {
    return null;
  }
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <StatusPill tone="accent" label={t('unreadCount', { count })} />
        <Button
          variant="surface"
          size="compact"
          icon="checkmark-done-outline"
          label={t('markAllRead')}
          isLoading={markRead.isPending}
          isDisabled={!isOnline}
          onPress={() => markRead.mutate(null)}
        />
      </View>
      <ErrorBanner error={markRead.error} />
    </>
  );
}
