import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { invalidateKeys } from '@/cache/invalidation';

import { getAffectedKeys, subscribeToEvents } from './events';

// One decision sends several events at once; within this interval each query is refetched once.
export const BATCH_INTERVAL_MS = 50;

/** Refetches what each server event affects. Returns the function that stops. */
export function invalidateOnEvents(queryClient: QueryClient): () => void {
  const pendingKeys = new Map<string, QueryKey>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushKeys() {
    void invalidateKeys(queryClient, [...pendingKeys.values()]);
    pendingKeys.clear();
    timer = undefined;
  }

  const unsubscribe = subscribeToEvents((event) => {
    getAffectedKeys(event).forEach((key) => pendingKeys.set(hashKey(key), key));
    timer ??= setTimeout(flushKeys, BATCH_INTERVAL_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
