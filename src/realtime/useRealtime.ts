import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToForeground } from '@/hooks/appState';
import { queryKeys } from '@/hooks/queryKeys';
import { buildApiUrl } from '@/services/client';
import { checkConnectivity } from '@/services/connectivity';
import { getSessionToken } from '@/stores/session';

import { invalidateOnEvents } from './eventInvalidation';
import { dispatchEvent } from './events';
import { EventSocket } from './socket';

/** Keeps the cache in step with the server while the calling component is mounted. */
export function useRealtime(): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    // A request that is already in flight is recent enough, so it is not repeated.
    const refetchAll = () => void queryClient.invalidateQueries({}, { cancelRefetch: false });
    const socket = new EventSocket({
      url: buildApiUrl('/ws').replace(/^http/, 'ws'),
      getToken: getSessionToken,
      onEvent: dispatchEvent,
      onResync: refetchAll,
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
        refetchAll();
      }),
    ];
    return () => {
      socket.close();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }, [queryClient]);
}
