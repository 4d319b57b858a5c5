import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/composites/SummaryCard';
import { countDaysSince } from '@/formatting/dates';
import { useFormatters } from '@/formatting/formatters';
import { useOpenInboxItem } from '@/screens/shared/hooks/useOpenNextInboxItem';
import type { Dashboard } from '@/services/generated';

export function AwaitingCard({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation('lists');
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const openInboxItem = useOpenInboxItem();
  const { inboxCounts, oldestInboxEntry: oldestEntry } = dashboard;

  function getDescription(): string {
    if (!oldestEntry) return t('dashboard.nothingAwaiting');
    const count = countDaysSince(oldestEntry.waitingSince);
    return count > 0 ? t('dashboard.oldest', { count }) : t('dashboard.oldestToday');
  }

  return (
    <SummaryCard
      label={t('dashboard.awaiting')}
      figure={formatNumber(inboxCounts.flow + inboxCounts.leave)}
      description={getDescription()}
      onPress={() => navigation.navigate('Inbox')}
      action={
        oldestEntry
          ? { label: t('dashboard.review'), onPress: () => openInboxItem(oldestEntry) }
          : undefined
      }
    />
  );
}
