import { useRequestHeadlines } from '@/screens/shared/hooks/useRequestHeadlines';
import type { InboxItem } from '@/services/inbox';

export function useInboxHeadline(item: InboxItem) {
  const { getFlowHeadline, getLeaveHeadline } = useRequestHeadlines();
  return item.kind === 'flow'
    ? { ...getFlowHeadline(item.flow), personName: item.flow.initiator.name }
    : { ...getLeaveHeadline(item.leave), personName: item.leave.requester.name };
}
