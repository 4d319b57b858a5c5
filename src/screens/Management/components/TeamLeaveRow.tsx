import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestHeadlines } from '@/screens/shared/hooks/useRequestHeadlines';
import { useWaitingCaption } from '@/screens/shared/hooks/useWaitingCaption';
import { RequestCard } from '@/screens/shared/RequestCard';
import { STATUS_TONES } from '@/screens/shared/statuses';
import type { LeaveRequestSummary } from '@/services/generated';

export const TeamLeaveRow = memo(function TeamLeaveRow({
  request,
}: {
  request: LeaveRequestSummary;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getLeaveHeadline } = useRequestHeadlines();
  const getWaitingCaption = useWaitingCaption();
  const { requester, waitingWith } = request;
  const status = request.isWithdrawalPending ? 'pending' : request.status;
  return (
    <RequestCard
      {...getLeaveHeadline(request)}
      personName={requester.name}
      caption={waitingWith ? getWaitingCaption(requester, waitingWith) : requester.name}
      status={{ label: t(`status.${status}`), tone: STATUS_TONES[status] }}
      onPress={() => navigation.navigate('LeaveDetail', { requestId: request.id })}
    />
  );
});
