import { getActionFromState, getStateFromPath } from '@react-navigation/native';

import { linking } from '@/navigation/linking';
import { navigationRef } from '@/navigation/navigationRef';
import type { NotificationItem } from '@/services/generated';

const URL_PREFIX = 'countersign://';

/** Returns the deep link of the item that `notification` is about. */
export function getNotificationUrl({ refType, refId }: NotificationItem): string {
  const paths = {
    flow: `flows/${refId}`,
    leave: `leave/${refId}`,
    delegation: 'inbox',
    inbox: 'inbox',
  };
  return URL_PREFIX + paths[refType];
}

export function openDeepLink(url: string): void {
  const state = getStateFromPath(url.slice(URL_PREFIX.length), linking.config);
  const action = state && getActionFromState(state, linking.config);
  if (action) {
    navigationRef.dispatch(action);
  }
}
