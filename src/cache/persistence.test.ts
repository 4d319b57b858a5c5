import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';

import { ApiError } from '@/services/ApiError';

import { CACHE_STORAGE_KEY, createCachePersistence, MAX_CACHE_LENGTH } from './persistence';

function startPersistence() {
  const queryClient = new QueryClient();
  const persistence = createCachePersistence(queryClient);
  persistence.start('user-maya');
  return { queryClient, persistence };
}

async function restoreCache(userId = 'user-maya') {
  await jest.advanceTimersByTimeAsync(2_000);
  const queryClient = new QueryClient();
  await createCachePersistence(queryClient).restore(userId);
  return queryClient;
}

function failRefetch(queryClient, queryKey, error) {
  return queryClient.prefetchQuery({ queryKey, queryFn: () => Promise.reject(error) });
}

beforeEach(async () => {
  await AsyncStorage.clear();
});

it('restores a query as due for a refetch', async () => {
  startPersistence().queryClient.setQueryData(['inbox'], ['flow-1']);

  const restoredClient = await restoreCache();

  expect(restoredClient.getQueryState(['inbox'])).toMatchObject({
    data: ['flow-1'],
    isInvalidated: true,
  });
});

it('restores nothing for another user', async () => {
  startPersistence().queryClient.setQueryData(['inbox'], ['flow-1']);

  const restoredClient = await restoreCache('user-daniel');

  expect(restoredClient.getQueryData(['inbox'])).toBeUndefined();
});

it('keeps a query whose refetch failed', async () => {
  const { queryClient } = startPersistence();
  queryClient.setQueryData(['inbox'], ['flow-1']);

  await failRefetch(
    queryClient,
    ['inbox'],
    new ApiError(null, { code: 'no_network', message: '' }),
  );

  expect((await restoreCache()).getQueryState(['inbox'])).toMatchObject({
    data: ['flow-1'],
    status: 'success',
  });
});

it('drops a record that the user may no longer see', async () => {
  const { queryClient } = startPersistence();
  queryClient.setQueryData(['flow'], { id: 'flow-1' });

  await failRefetch(queryClient, ['flow'], new ApiError(404, { code: 'not_found', message: '' }));

  expect((await restoreCache()).getQueryData(['flow'])).toBeUndefined();
});

it('skips a query that opts out', async () => {
  const { queryClient } = startPersistence();

  await queryClient.prefetchQuery({
    queryKey: ['search'],
    queryFn: () => ['flow-1'],
    meta: { persist: false },
  });

  expect((await restoreCache()).getQueryData(['search'])).toBeUndefined();
});

it('keeps the first three pages of a list', async () => {
  const pages = ['a', 'b', 'c', 'd'];
  startPersistence().queryClient.setQueryData(['inbox'], { pages, pageParams: [null, 1, 2, 3] });

  const restoredClient = await restoreCache();

  expect(restoredClient.getQueryData(['inbox'])).toEqual({
    pages: ['a', 'b', 'c'],
    pageParams: [null, 1, 2],
  });
});

it('drops the oldest query past the size limit', async () => {
  const { queryClient } = startPersistence();
  const largeText = 'x'.repeat(MAX_CACHE_LENGTH * 0.6);
  queryClient.setQueryData(['old'], largeText, { updatedAt: Date.now() - 1 });
  queryClient.setQueryData(['new'], largeText);

  const restoredQueries = (await restoreCache()).getQueryCache().getAll();

  expect(restoredQueries.map((query) => query.queryKey)).toEqual([['new']]);
});

it('stores fewer queries when storage is full', async () => {
  const { queryClient } = startPersistence();
  queryClient.setQueryData(['old'], 'text', { updatedAt: Date.now() - 1 });
  await jest.advanceTimersByTimeAsync(0);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  queryClient.setQueryData(['new'], 'text');

  const restoredQueries = (await restoreCache()).getQueryCache().getAll();

  expect(restoredQueries.map((query) => query.queryKey)).toEqual([['new']]);
});

it('deletes a corrupt entry', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await AsyncStorage.setItem(CACHE_STORAGE_KEY, '{"timestamp":17');

  await restoreCache();

  expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).toBeNull();
});

it('cancels a pending write when it is cleared', async () => {
  const { queryClient, persistence } = startPersistence();
  queryClient.setQueryData(['inbox'], ['flow-1']);

  await persistence.clear();
  await jest.advanceTimersByTimeAsync(2_000);

  expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).toBeNull();
});
