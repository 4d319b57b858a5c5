import type { QueryKey } from '@tanstack/react-query';

import { getFlowKeys, getLeaveRequestKeys } from '@/cache/invalidation';
import { queryKeys } from '@/hooks/queryKeys';

const AFFECTED_KEYS = {
  'flow.changed': getFlowKeys,
  'step.assigned': getFlowKeys,
  'leave.changed': getLeaveRequestKeys,
  // A delegation changes the approver of every pending item of its delegator.
  'delegation.changed': () => [
    queryKeys.delegations,
    queryKeys.inbox,
    queryKeys.dashboard,
    queryKeys.flowLists,
    queryKeys.flowDetails,
    queryKeys.leaveRequests,
  ],
  // Form definitions are left out, so that a form does not change while someone fills it in.
  'organization.changed': () => [
    queryKeys.profile,
    queryKeys.formList,
    queryKeys.dashboard,
    queryKeys.flowLists,
    queryKeys.leaveSummaries,
  ],
  'notification.created': () => [queryKeys.notifications],
  'notification.read': () => [queryKeys.notifications],
} satisfies Record<string, (id: string) => QueryKey[]>;

/** An event carries no data: it means that the resource `id` must be refetched. */
export interface ServerEvent {
  type: keyof typeof AFFECTED_KEYS;
  id: string;
}

type ServerEventListener = (event: ServerEvent) => void;

const listeners = new Set<ServerEventListener>();

export function getAffectedKeys({ type, id }: ServerEvent): QueryKey[] {
  // A newer server may send a type that this version of the app does not know.
  return type in AFFECTED_KEYS ? AFFECTED_KEYS[type](id) : [];
}

export function subscribeToEvents(listener: ServerEventListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function dispatchEvent(event: ServerEvent): void {
  listeners.forEach((listener) => listener(event));
}
