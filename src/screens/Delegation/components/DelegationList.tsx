import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/components/composites/SectionHeading';
import { Avatar } from '@/components/primitives/Avatar';
import { SummaryRow } from '@/screens/shared/SummaryRow';
import { useFormatters } from '@/formatting/formatters';
import type { DelegationSummary } from '@/services/generated';

import { EndDelegationButton } from './EndDelegationButton';

interface DelegationListProps {
  direction: 'outgoing' | 'incoming';
  delegations: DelegationSummary[];
}

export function DelegationList({ direction, delegations }: DelegationListProps) {
  const { t } = useTranslation('delegation');
  const { formatDateRange } = useFormatters();
  if (delegations.length === 0) return null;

  function renderDelegation(delegation: DelegationSummary) {
    const isOutgoing = direction === 'outgoing';
    const { name } = isOutgoing ? delegation.delegate : delegation.delegator;
    const dates = formatDateRange(delegation.start, delegation.end);
    return (
      <SummaryRow
        key={delegation.id}
        leading={<Avatar name={name} />}
        title={name}
        subtitle={isOutgoing && delegation.leaveRequestId ? t('withLeave', { dates }) : dates}
        status={delegation.isCurrent ? { label: t('current'), tone: 'success' } : undefined}
        trailing={isOutgoing && <EndDelegationButton delegation={delegation} />}
      />
    );
  }

  return (
    <>
      <SectionHeading title={t(direction)} className="mt-2" />
      {delegations.map(renderDelegation)}
    </>
  );
}
