import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { UserSummary } from '@/services/generated';

/** Returns the function that says whose request it is and with whom it is waiting. */
export function useWaitingCaption() {
  const { t } = useTranslation('lists');
  const userId = useCurrentUser().id;
  return (requester: UserSummary, approver: UserSummary) =>
    t(approver.id === userId ? 'row.requesterWithYou' : 'row.requesterWithApprover', {
      requester: requester.name,
      name: approver.name,
    });
}
