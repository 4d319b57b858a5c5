import { QueryClient } from '@tanstack/react-query';

import { isTransientError } from '@/services/ApiError';

export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
// Socket events invalidate what changes, so a screen revisited within this time sends no request.
const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_MAX_AGE_MS,
        // useRealtime refetches on return to the foreground.
        refetchOnWindowFocus: false,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      // The default mode would queue a decision while offline and send it later.
      mutations: { networkMode: 'always' },
    },
  });
}
