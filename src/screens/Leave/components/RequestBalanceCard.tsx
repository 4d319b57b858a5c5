import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/primitives/Card';
import { Typography } from '@/components/primitives/Typography';
import { useFormatters } from '@/formatting/formatters';
import { useToday } from '@/hooks/useToday';
import type { BalanceSummary, LeaveRequestDetail } from '@/services/generated';

import { BalanceBar } from './BalanceBar';

export function RequestBalanceCard({ request }: { request: LeaveRequestDetail }) {
  const { t } = useTranslation('leave', { keyPrefix: 'balance' });
  const { formatNumber } = useFormatters();
  const today = useToday();
  if (request.balances.length === 0) return null;

  function renderBalance(balance: BalanceSummary) {
    const { year, available, entitled } = balance;
    const isYearObvious = request.balances.length === 1 && today.startsWith(String(year));
    return (
      <View key={year} className="gap-3">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Typography role="heading" variant="subtitle">
            {isYearObvious ? t('heading') : t('headingWithYear', { year })}
          </Typography>
          <Typography variant="detail" color={Number(available) < 0 ? 'danger' : 'textMuted'}>
            {t(request.status === 'pending' ? 'leftIfApproved' : 'left', {
              available: formatNumber(available),
              entitled: formatNumber(entitled),
            })}
          </Typography>
        </View>
        <BalanceBar balance={balance} />
      </View>
    );
  }

  return <Card className="gap-4 pb-5">{request.balances.map(renderBalance)}</Card>;
}
