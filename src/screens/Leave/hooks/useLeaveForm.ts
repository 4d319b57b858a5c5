import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useDelegateOffer, useLeavePreview } from '@/hooks/leave';
import { useLeaveUploads } from '@/hooks/uploads';
import { useToday } from '@/hooks/useToday';
import type { BalanceSummary, DateRange, UserSummary } from '@/services/generated';

/** What the user entered. A null choice falls back to its preset. */
interface LeaveInput {
  leaveTypeId: string | null;
  dates: DateRange | null;
  halfDay: boolean;
  reason: string;
  isDelegating: boolean | null;
  delegate: UserSummary | null;
}

const EMPTY_INPUT: LeaveInput = {
  leaveTypeId: null,
  dates: null,
  halfDay: false,
  reason: '',
  isDelegating: null,
  delegate: null,
};

function useDelegateChoice(input: LeaveInput) {
  const today = useToday();
  const offer = useDelegateOffer().data;
  const preset = offer?.suggestedDelegate ?? null;
  const isPast = input.dates !== null && input.dates.end < today;
  const canDelegate = offer?.isApprover === true && !isPast;
  const isDelegating = canDelegate && (input.isDelegating ?? preset !== null);
  return { canDelegate, isDelegating, delegate: isDelegating ? (input.delegate ?? preset) : null };
}

export function useLeaveForm(balances: BalanceSummary[]) {
  // One id for every attempt, so that a retry after a lost response creates no second request.
  const [requestId] = useState(() => randomUUID());
  const [input, setInput] = useState(EMPTY_INPUT);
  const uploadQueue = useLeaveUploads(requestId);
  const hasAttachment = useStore(uploadQueue.store, ({ uploads }) => uploads.length > 0);

  const { dates, reason } = input;
  const balance = balances.find((item) => item.leaveTypeId === input.leaveTypeId) ?? balances.at(0);
  const canBeHalfDay = balance?.allowHalfDay === true && dates?.start === dates?.end;
  const halfDay = canBeHalfDay && input.halfDay;
  const period = balance && dates ? { leaveTypeId: balance.leaveTypeId, ...dates, halfDay } : null;

  return {
    requestId,
    balance,
    dates,
    halfDay,
    canBeHalfDay,
    reason,
    period,
    preview: useLeavePreview(period),
    uploadQueue,
    hasTypedInput: reason.trim() !== '' || hasAttachment,
    ...useDelegateChoice(input),
    update: (changes: Partial<LeaveInput>) => setInput((current) => ({ ...current, ...changes })),
  };
}

export type LeaveForm = ReturnType<typeof useLeaveForm>;
