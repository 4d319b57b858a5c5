import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';

import { CardSkeletons } from '@/components/composites/CardSkeletons';
import { EmptyMessage } from '@/components/composites/EmptyMessage';
import { PagedList } from '@/components/composites/PagedList';
import { SectionHeading } from '@/components/composites/SectionHeading';
import { ListLayout } from '@/components/layouts/ListLayout';
import { useFormatters } from '@/formatting/formatters';
import { useMarkNotificationsRead, useNotifications } from '@/hooks/notifications';
import type { StackScreenProps } from '@/navigation/routes';
import { getNotificationUrl, openDeepLink } from '@/notifications/deepLinks';
import { useRefetchNotifications } from '@/screens/shared/hooks/useRefetchNotifications';
import type { NotificationItem } from '@/services/generated';

import { NotificationRow } from './components/NotificationRow';
import { UnreadSummary } from './components/UnreadSummary';

export function NotificationsScreen({ navigation }: StackScreenProps<'Notifications'>) {
  const { t } = useTranslation('notifications');
  const { formatRelativeDay } = useFormatters();
  const query = useNotifications();
  const refetchNotifications = useRefetchNotifications();
  const markRead = useMarkNotificationsRead();
  const notifications = query.data ?? [];

  function openNotification(notification: NotificationItem) {
    if (!notification.isRead) {
      markRead.mutate([notification.id]);
    }
    openDeepLink(getNotificationUrl(notification));
  }

  function renderNotification({ item, index }: ListRenderItemInfo<NotificationItem>) {
    const previousItem = notifications[index - 1];
    const startsDay = !previousItem || !isSameDay(previousItem.createdAt, item.createdAt);
    return (
      <>
        {startsDay && <SectionHeading title={formatRelativeDay(item.createdAt)} className="py-2" />}
        <NotificationRow notification={item} onPress={() => openNotification(item)} />
      </>
    );
  }

  return (
    <ListLayout title={t('title')} query={query} controls={<UnreadSummary />}>
      <PagedList
        query={query}
        items={notifications}
        renderItem={renderNotification}
        onRefresh={refetchNotifications}
        skeleton={<CardSkeletons hasFooter={false} />}
        empty={
          <EmptyMessage
            icon="notifications-outline"
            tone="success"
            title={t('emptyTitle')}
            description={t('emptyDescription')}
            action={{
              label: t('emptyAction'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Inbox' }),
            }}
          />
        }
      />
    </ListLayout>
  );
}
