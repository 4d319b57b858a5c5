import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Banner } from '@/components/composites/Banner';
import { Card } from '@/components/primitives/Card';
import { Skeleton, SkeletonGroup } from '@/components/primitives/Skeleton';
import { Typography } from '@/components/primitives/Typography';
import { useFormatters } from '@/formatting/formatters';
import type { useLeaveOverview } from '@/hooks/leave';
import type { BalanceSummary } from '@/services/generated';

import { BalanceBar } from './BalanceBar';
import { LegendItem } from './LegendItem';

// The rest of the width shows the edge of the next card.
const CARD_WIDTH_FRACTION = 0.66;
const CARD_GAP = 10;

export function BalanceCards({ query }: { query: ReturnType<typeof useLeaveOverview> }) {
  const { t } = useTranslation(['leave', 'common']);
  const cardWidth = useWindowDimensions().width * CARD_WIDTH_FRACTION;
  if (!query.data) return <BalanceFallback query={query} />;

  const [firstBalance, ...otherBalances] = query.data.balances;
  if (!firstBalance) return <Banner tone="neutral" message={t('noTypes.description')} />;
  if (otherBalances.length === 0) return <BalanceCard balance={firstBalance} />;
  return (
    <View className="-mx-gutter">
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + CARD_GAP}
        decelerationRate="fast"
      >
        <View className="flex-row px-gutter" style={{ gap: CARD_GAP }}>
          {query.data.balances.map((balance) => (
            <View key={balance.leaveTypeId} style={{ width: cardWidth }}>
              <BalanceCard balance={balance} />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

function BalanceFallback({ query }: { query: ReturnType<typeof useLeaveOverview> }) {
  const { t } = useTranslation(['leave', 'common']);
  if (query.isPaused) return <Banner tone="neutral" message={t('balance.offline')} />;
  if (query.isError) {
    const action = { label: t('common:retry'), onPress: () => void query.refetch() };
    return <Banner tone="danger" message={t('balance.loadError')} action={action} />;
  }
  return (
    <SkeletonGroup>
      <Card className="gap-3">
        <Skeleton className="h-3.5 w-2/5 rounded-full" />
        <Skeleton className="h-10 w-1/4 rounded-tile" />
        <Skeleton className="h-2 rounded-full" />
        <Skeleton className="h-3 w-1/2 rounded-full" />
      </Card>
    </SkeletonGroup>
  );
}

function BalanceCard({ balance }: { balance: BalanceSummary }) {
  const { t } = useTranslation('leave', { keyPrefix: 'balance' });
  const { formatDayCount, formatNumber } = useFormatters();
  return (
    <Card className="grow gap-2.5">
      <View className="grow justify-between">
        <Typography variant="detail" weight="semibold" color="textMuted">
          {`${balance.leaveTypeName} · ${balance.year}`}
        </Typography>
        <View className="flex-row flex-wrap items-baseline gap-x-2.5">
          <Typography variant="figure" color={Number(balance.available) < 0 ? 'danger' : 'text'}>
            {formatNumber(balance.available)}
          </Typography>
          <Typography variant="detail" weight="bold" color="textMuted">
            {t('leftOf', { days: formatDayCount(balance.entitled) })}
          </Typography>
        </View>
      </View>
      <View className="gap-2.5">
        <BalanceBar balance={balance} />
        <View className="flex-row flex-wrap gap-x-3.5">
          <LegendItem color="selected" label={t('used', { days: formatNumber(balance.used) })} />
          <LegendItem
            color="primary"
            label={t('pending', { days: formatNumber(balance.pending) })}
          />
        </View>
      </View>
    </Card>
  );
}
