import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/primitives/ProgressBar';
import { useFormatters } from '@/formatting/formatters';
import type { BalanceSummary } from '@/services/generated';

export function BalanceBar({ balance }: { balance: BalanceSummary }) {
  const { t } = useTranslation('leave');
  const { formatNumber } = useFormatters();
  const used = Number(balance.used);
  const pending = Number(balance.pending);
  // An overdrawn balance fills the bar, and an empty one must not divide by zero.
  const total = Math.max(Number(balance.entitled), used + pending) || 1;
  return (
    <ProgressBar
      label={t('balance.barLabel', {
        type: balance.leaveTypeName,
        used: formatNumber(balance.used),
        pending: formatNumber(balance.pending),
        entitled: formatNumber(balance.entitled),
      })}
      segments={[
        { fraction: used / total, color: 'selected' },
        { fraction: pending / total, color: 'primary' },
      ]}
    />
  );
}
