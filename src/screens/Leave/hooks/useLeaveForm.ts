import { useDelegateOffer, useLeavePreview } from '@/hooks/leave';
import { useToday } from '@/hooks/useToday';
import type { BalanceSummary } from '@/services/generated';
import type { LeaveInput } from '@/stores/leaveDraft';

import { useLeaveDraft } from './useLeaveDraft';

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
  const { input, ...draft } = useLeaveDraft();

  const { dates, reason } = input;
  const balance = balances.find((item) => item.leaveTypeId === input.leaveTypeId) ?? balances.at(0);
  const canBeHalfDay = balance?.allowHalfDay === true && dates?.start === dates?.end;
  const halfDay = canBeHalfDay && input.halfDay;
  const period = balance && dates ? { leaveTypeId: balance.leaveTypeId, ...dates, halfDay } : null;

  return {
    ...draft,
    balance,
    dates,
    halfDay,
    canBeHalfDay,
    reason,
    period,
    preview: useLeavePreview(period),
    hasTypedInput: reason.trim() !== '' || draft.hasAttachment,
    ...useDelegateChoice(input),
  };
}

export type LeaveForm = ReturnType<typeof useLeaveForm>;
