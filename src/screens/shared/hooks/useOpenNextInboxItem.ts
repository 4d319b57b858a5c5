import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';

import type { InboxEntry } from '@/services/generated';
import { fetchInboxPage, type InboxFilters } from '@/services/inbox';

const MAX_PAGE_SIZE = 100;

/** The list that the user is working through, and the position of the open item in it. */
const useReviewStore = create<{ filters: InboxFilters; waitingSince: number }>(() => ({
  filters: {},
  waitingSince: 0,
}));

function createOpenAction(item: InboxEntry, method: 'push' | 'replace') {
  return item.kind === 'flow'
    ? StackActions[method]('FlowDetail', { flowId: item.id, fromInbox: true })
    : StackActions[method]('LeaveDetail', { requestId: item.id, fromInbox: true });
}

/** Returns the item after the open one, or the oldest one when the open item was the last. */
async function findNextItem(decidedId: string): Promise<InboxEntry | undefined> {
  const { filters, waitingSince } = useReviewStore.getState();
  const page = await fetchInboxPage({ ...filters, limit: MAX_PAGE_SIZE });
  const items = page.items.filter((item) => item.id !== decidedId);
  return items.find((item) => Date.parse(item.waitingSince) >= waitingSince) ?? items[0];
}

/** Returns the function that opens an item of the inbox list that has the given filters. */
export function useOpenInboxItem() {
  const navigation = useNavigation();
  return useCallback(
    (item: InboxEntry, filters: InboxFilters = {}) => {
      // A second tap arrives after the screen has lost focus, and must not push a second detail.
      if (!navigation.isFocused()) return;
      useReviewStore.setState({ filters, waitingSince: Date.parse(item.waitingSince) });
      navigation.dispatch(createOpenAction(item, 'push'));
    },
    [navigation],
  );
}

/** Returns the function that replaces a decided item's screen with the next item, or goes back. */
export function useOpenNextInboxItem() {
  const navigation = useNavigation();
  return async (decidedId: string): Promise<void> => {
    // After a failed request the user returns to the list, which reports its own errors.
    const nextItem = await findNextItem(decidedId).catch(() => undefined);
    if (!navigation.isFocused()) return;
    if (!nextItem) return navigation.goBack();
    useReviewStore.setState({ waitingSince: Date.parse(nextItem.waitingSince) });
    navigation.dispatch(createOpenAction(nextItem, 'replace'));
  };
}
