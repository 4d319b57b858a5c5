import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { queryKeys } from '@/hooks/queryKeys';

import { BATCH_INTERVAL_MS, invalidateOnEvents } from './eventInvalidation';
import { dispatchEvent } from './events';

const ACTIVE_QUERIES = {
  dashboard: queryKeys.dashboard,
  inbox: queryKeys.inboxList({}),
  flowList: queryKeys.flowList({ scope: 'own' }),
  firstFlow: queryKeys.flow('flow-1'),
  secondFlow: queryKeys.flow('flow-2'),
  formList: queryKeys.formList,
  balances: queryKeys.leaveBalances(2027),
  unreadCount: queryKeys.unreadNotificationCount,
};

/** Returns the name of each query that `events` refetch, once per request. */
async function getRefetchedQueries(...events) {
  const queryClient = new QueryClient();
  const refetchedNames = [];
  for (const [name, queryKey] of Object.entries(ACTIVE_QUERIES)) {
    const queryFn = () => refetchedNames.push(name);
    const options = { queryKey, queryFn, initialData: 0, staleTime: Infinity };
    new QueryObserver(queryClient, options).subscribe(() => {});
  }

  const stopInvalidating = invalidateOnEvents(queryClient);
  events.forEach(dispatchEvent);
  await jest.advanceTimersByTimeAsync(BATCH_INTERVAL_MS);
  stopInvalidating();
  return refetchedNames.sort();
}

it.each([
  ['flow.changed', ['dashboard', 'firstFlow', 'flowList', 'inbox']],
  ['leave.changed', ['balances', 'dashboard', 'inbox']],
  ['organization.changed', ['balances', 'dashboard', 'flowList', 'formList']],
  ['notification.created', ['unreadCount']],
  ['added.later', []],
])('refetches only what %s affects', async (type, expectedNames) => {
  expect(await getRefetchedQueries({ type, id: 'flow-1' })).toEqual(expectedNames);
});

it('refetches each query once for a burst of events', async () => {
  const refetchedNames = await getRefetchedQueries(
    { type: 'flow.changed', id: 'flow-1' },
    { type: 'step.assigned', id: 'flow-1' },
    { type: 'flow.changed', id: 'flow-2' },
  );

  expect(refetchedNames).toEqual(['dashboard', 'firstFlow', 'flowList', 'inbox', 'secondFlow']);
});
