import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/primitives/IconTile';
import { useFormatters } from '@/formatting/formatters';
import type { FlowSummary, LeaveRequestSummary } from '@/services/generated';

import { FormIcon } from '../FormIcon';
import type { RequestHeadline } from '../RequestCard';

type FlowHeadlineSource = Pick<FlowSummary, 'formIcon' | 'formName' | 'title' | 'totalAmount'> & {
  number?: number | null;
};

export function useRequestHeadlines() {
  const { t } = useTranslation('lists');
  const { formatAmount, formatDateRange, formatDayCount } = useFormatters();

  function getFlowHeadline(flow: FlowHeadlineSource): RequestHeadline {
    return {
      icon: <FormIcon name={flow.formIcon} />,
      title: flow.formName,
      reference: flow.number ? `#${flow.number}` : undefined,
      subtitle: flow.title,
      figure: flow.totalAmount && formatAmount(flow.totalAmount),
    };
  }

  function getLeaveHeadline(request: LeaveRequestSummary): RequestHeadline {
    const dates = formatDateRange(request.start, request.end);
    return {
      icon: (
        <IconTile
          icon={request.isWithdrawalPending ? 'arrow-undo-outline' : 'sunny-outline'}
          tone="warning"
        />
      ),
      title: request.leaveType.name,
      subtitle: request.isWithdrawalPending ? t('row.withdrawal', { dates }) : dates,
      figure: formatDayCount(request.days),
    };
  }

  return { getFlowHeadline, getLeaveHeadline };
}
