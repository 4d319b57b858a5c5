import { apiClient, getAuthorizationHeaders } from './client';
import type { PageNotificationItem, UnreadCount } from './generated';

/** Fetches one page, newest first. `token` defaults to the signed-in user's. */
export async function fetchNotifications({
  cursor,
  token,
}: { cursor?: string; token?: string } = {}): Promise<PageNotificationItem> {
  const config = { params: { cursor }, headers: getAuthorizationHeaders(token) };
  return (await apiClient.get<PageNotificationItem>('/notifications', config)).data;
}

export async function fetchUnreadNotificationCount(): Promise<number> {
  return (await apiClient.get<UnreadCount>('/notifications/unread-count')).data.count;
}

/** Marks the notifications in `ids` as read, or all of them if `ids` is null. */
export async function markNotificationsRead(ids: string[] | null): Promise<void> {
  await apiClient.post('/notifications/read', { ids });
}
