import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  removeOldestQuery,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { isNotFoundError } from '@/services/ApiError';

import { CACHE_MAX_AGE_MS } from './queryClient';

export const CACHE_STORAGE_KEY = 'cache/queries';
// Android reads at most 2 MB per key, and a character takes up to 3 bytes in UTF-8.
export const MAX_CACHE_LENGTH = 600_000;
const MAX_CACHED_PAGE_COUNT = 3;

type DehydratedQuery = DehydratedState['queries'][number];

interface CachePersistence {
  /** Loads the stored queries, if they belong to `userId` and to this version of the app. */
  restore(userId: string): Promise<void>;
  /** Stores every later change of the cache as `userId`'s. */
  start(userId: string): void;
  /** Stops storing, and deletes the queries from memory and from storage. */
  clear(): Promise<void>;
}

// The default rule drops a query whose refetch failed, which is every query once offline.
function shouldPersistQuery({ state, meta }: Query): boolean {
  return state.data !== undefined && !isNotFoundError(state.error) && meta?.persist !== false;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function limitPages(data: unknown): unknown {
  if (!isInfiniteData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_CACHED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_CACHED_PAGE_COUNT),
  };
}

/** Returns `query` as it must be restored: successful, and due for a refetch. */
function prepareQuery(query: DehydratedQuery): DehydratedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: limitPages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Serializes the most recently updated queries that fit in `MAX_CACHE_LENGTH`. */
function serializeClient(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(prepareQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const queries: DehydratedQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of newestFirst) {
    const queryLength = JSON.stringify(query).length;
    if (queryLength <= remainingLength) {
      queries.push(query);
      remainingLength -= queryLength;
    }
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createCachePersistence(queryClient: QueryClient): CachePersistence {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: CACHE_STORAGE_KEY,
    serialize: serializeClient,
    retry: removeOldestQuery,
  });
  let unsubscribe: (() => void) | undefined;

  const getOptions = (userId: string) => ({
    queryClient,
    persister,
    buster: `${Constants.expoConfig?.version}/${userId}`,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  });

  return {
    // The library deletes a corrupt entry before it rejects, so the app starts with an empty cache.
    restore: (userId) => persistQueryClientRestore(getOptions(userId)).catch(() => {}),
    start(userId) {
      unsubscribe = persistQueryClientSubscribe(getOptions(userId));
    },
    async clear() {
      unsubscribe?.();
      queryClient.clear();
      await persister.removeClient();
    },
  };
}
