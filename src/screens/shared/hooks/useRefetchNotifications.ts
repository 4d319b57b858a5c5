import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/hooks/queryKeys';

/** Returns a function that refetches the unread count and, if it is mounted, the list. */
export function useRefetchNotifications(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: queryKeys.notifications });
}
