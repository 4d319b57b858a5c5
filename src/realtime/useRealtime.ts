import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidateKeys } from '@/cache/invalidation';
import { subscribeToForeground } from '@/hooks/appState';
import { queryKeys } from '@/hooks/queryKeys';
import { buildApiUrl } from '@/services/client';
import { checkConnectivity } from '@/services/connectivity';
import { getSessionToken } from '@/stores/session';

import { invalidateOnEvents } from './eventInvalidation';
import { dispatchEvent } from './events';
import { EventSocket } from './socket';

/** Keeps the cache current while the caller is mounted. */
export function useRealtime(firstRequestAt: number): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    const socket = new EventSocket({
      url: buildApiUrl('/ws').replace(/^http/, 'ws'),
      firstRequestAt,
      getToken: getSessionToken,
      onEvent: dispatchEvent,
      onResync: () => void invalidateKeys(queryClient, [queryKeys.all]),
      onDisconnect: (isUnauthorized) => {
        if (isUnauthorized) {
          // The 401 of this request names the reason, which decides what is deleted.
          void queryClient.invalidateQueries({ queryKey: queryKeys.profile });
        } else {
          checkConnectivity();
        }
      },
    });
    socket.connect();

    const unsubscribeFunctions = [
      invalidateOnEvents(queryClient),
      onlineManager.subscribe((isOnline) => isOnline && socket.connect()),
      subscribeToForeground(() => {
        socket.connect();
        // A request in flight is not repeated: the socket reports what its response may lack.
        void queryClient.invalidateQueries({}, { cancelRefetch: false });
      }),
    ];
    return () => {
      socket.close();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }, [queryClient, firstRequestAt]);
}
