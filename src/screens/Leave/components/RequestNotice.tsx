import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/composites/Banner';
import { useFormatters } from '@/formatting/formatters';
import type { LeaveRequestDetail } from '@/services/generated';

export function RequestNotice({ request }: { request: LeaveRequestDetail }) {
  const { t } = useTranslation('leave', { keyPrefix: 'detail' });
  const { formatDayCount } = useFormatters();

  if (request.isWithdrawalPending && request.canDecide) {
    const message = t('withdrawalNotice', {
      name: request.requester.name,
      days: formatDayCount(request.days),
    });
    return <Banner tone="warning" icon="arrow-undo-outline" message={message} />;
  }
  if ((request.status === 'pending' || request.isWithdrawalPending) && !request.waitingWith) {
    return <Banner tone="warning" message={t('noDecider')} />;
  }
  if (Number(request.days) === 0)
    return <Banner icon="flag-outline" message={t('recountedToZero')} />;
  return null;
}
