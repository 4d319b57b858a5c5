import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysSince } from '@/formatting/dates';
import { useFormatters } from '@/formatting/formatters';
import { RequestCard } from '@/screens/shared/RequestCard';
import type { InboxItem } from '@/services/inbox';

import { useInboxHeadline } from '../hooks/useInboxHeadline';

const OVERDUE_DAY_COUNT = 2;

interface InboxRowProps {
  item: InboxItem;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onOpen: (item: InboxItem) => void;
  onToggle: (item: InboxItem) => void;
}

export const InboxRow = memo(function InboxRow({
  item,
  isSelected,
  onOpen,
  onToggle,
}: InboxRowProps) {
  const { t } = useTranslation('lists');
  const { formatRelativeTime } = useFormatters();
  const headline = useInboxHeadline(item);
  const dayCount = countDaysSince(item.waitingSince);
  const delegator = item.kind === 'flow' && item.flow.currentStep?.onBehalfOf;
  const requester = headline.personName;
  return (
    <RequestCard
      {...headline}
      caption={delegator ? t('row.onBehalfOf', { requester, name: delegator.name }) : requester}
      status={
        dayCount >= OVERDUE_DAY_COUNT
          ? { label: t('row.waiting', { count: dayCount }), tone: 'warning' }
          : undefined
      }
      time={formatRelativeTime(item.waitingSince)}
      isSelected={isSelected}
      onPress={() => (isSelected === undefined ? onOpen(item) : onToggle(item))}
      onLongPress={() => onToggle(item)}
    />
  );
});
