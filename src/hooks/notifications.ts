import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  fetchNotifications,
  fetchUnreadNotificationCount,
  markNotificationsRead,
} from '@/services/notifications';

import { queryKeys } from './queryKeys';
import { usePagedQuery } from './usePagedQuery';

export function useNotifications() {
  return usePagedQuery({
    queryKey: queryKeys.notificationList,
    fetchPage: (cursor) => fetchNotifications({ cursor }),
  });
}

export function useUnreadNotificationCount(): number {
  const query = useQuery({
    queryKey: queryKeys.unreadNotificationCount,
    queryFn: fetchUnreadNotificationCount,
  });
  return query.data ?? 0;
}

export function useMarkNotificationsRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markNotificationsRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.notifications }),
  });
}
