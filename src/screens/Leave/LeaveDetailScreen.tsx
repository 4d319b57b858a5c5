import { useTranslation } from 'react-i18next';

import { RequestSkeleton } from '@/screens/shared/RequestSkeleton';
import { DetailLayout } from '@/components/layouts/DetailLayout';
import { useLeaveCache, useLeaveRequest, useLeaveRequestCalendar } from '@/hooks/leave';
import type { StackScreenProps } from '@/navigation/routes';
import { DecisionFooter } from '@/screens/shared/DecisionFooter';
import { useOpenNextInboxItem } from '@/screens/shared/hooks/useOpenNextInboxItem';
import { isNotFoundError } from '@/services/ApiError';
import { decideLeaveRequest } from '@/services/leave';

import { ActivityCard } from './components/ActivityCard';
import { OverlapCard } from './components/OverlapCard';
import { RequestBalanceCard } from './components/RequestBalanceCard';
import { getRequesterAction, RequesterFooter } from './components/RequesterFooter';
import { RequestNotice } from './components/RequestNotice';
import { RequestOverviewCard } from './components/RequestOverviewCard';

export function LeaveDetailScreen({ route }: StackScreenProps<'LeaveDetail'>) {
  const { requestId, fromInbox } = route.params;
  const { t } = useTranslation('leave', { keyPrefix: 'detail' });
  const openNextInboxItem = useOpenNextInboxItem();
  const { reloadRequest, storeRequest } = useLeaveCache(requestId);
  const query = useLeaveRequest(requestId);
  const calendarQuery = useLeaveRequestCalendar(requestId);
  const isUnavailable = isNotFoundError(query.error);
  const request = isUnavailable ? undefined : query.data;

  if (!request) {
    return (
      <DetailLayout
        title={t('title')}
        query={query}
        isUnavailable={isUnavailable}
        skeleton={<RequestSkeleton />}
      />
    );
  }

  const isActive = request.status === 'pending' || request.status === 'approved';
  const title = t(request.isWithdrawalPending && request.canDecide ? 'withdrawalTitle' : 'title');
  const requesterAction = getRequesterAction(request);
  const footer = request.canDecide ? (
    <DecisionFooter
      key={`${request.id} ${request.status}`}
      requesterName={request.requester.name}
      subject={`${title} · ${request.requester.name}`}
      onDecide={(action, comment) =>
        decideLeaveRequest(request, { action, comment }).then(storeRequest)
      }
      onReload={reloadRequest}
      onDecided={fromInbox ? () => openNextInboxItem(requestId) : undefined}
    />
  ) : (
    requesterAction && (
      <RequesterFooter key={requesterAction} request={request} action={requesterAction} />
    )
  );
  return (
    <DetailLayout
      title={title}
      query={{ ...query, refetch: () => Promise.all([query.refetch(), calendarQuery.refetch()]) }}
      footer={footer}
    >
      <RequestNotice request={request} />
      <RequestOverviewCard request={request} />
      {/* Before the first decision, the decider has no activity to read. */}
      {!(request.canDecide && request.status === 'pending') && <ActivityCard request={request} />}
      {isActive && <OverlapCard request={request} query={calendarQuery} />}
      <RequestBalanceCard request={request} />
    </DetailLayout>
  );
}
