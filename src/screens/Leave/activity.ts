import type { LeaveRequestDetail, UserSummary } from '@/services/generated';

export interface ActivityEntry {
  kind:
    | 'requested'
    | 'approved'
    | 'declined'
    | 'withdrawalRequested'
    | 'withdrawal_approved'
    | 'withdrawal_declined'
    | 'waiting';
  person: UserSummary;
  time?: string | null;
  onBehalfOf?: UserSummary | null;
  comment?: string | null;
}

/** Lists what happened to a request, oldest first, and whom it waits for. */
export function listActivity(request: LeaveRequestDetail): ActivityEntry[] {
  const { requester, decider, withdrawal, waitingWith } = request;
  const entries: ActivityEntry[] = [
    { kind: 'requested', person: requester, time: request.createdAt },
  ];
  if (decider) {
    entries.push({
      kind: request.status === 'declined' ? 'declined' : 'approved',
      person: decider,
      time: request.decidedAt,
      onBehalfOf: request.onBehalfOf,
      comment: request.comment,
    });
  }
  if (withdrawal) {
    entries.push({
      kind: 'withdrawalRequested',
      person: requester,
      time: withdrawal.requestedAt,
      comment: withdrawal.reason,
    });
  }
  if (withdrawal?.decider && withdrawal.status !== 'pending') {
    entries.push({
      kind: `withdrawal_${withdrawal.status}`,
      person: withdrawal.decider,
      time: withdrawal.decidedAt,
      comment: withdrawal.comment,
    });
  }
  if (waitingWith) entries.push({ kind: 'waiting', person: waitingWith });
  return entries;
}
