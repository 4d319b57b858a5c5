import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/composites/Sheet';
import { FooterActions } from '@/components/layouts/FooterActions';
import { Button } from '@/components/primitives/Button';
import { useAnnouncement } from '@/components/primitives/useAnnouncement';
import { useBulkApproval } from '@/hooks/inbox';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { InboxItem } from '@/services/inbox';

import { ApprovalRow } from './ApprovalRow';

interface BulkApprovalSheetProps {
  items: InboxItem[];
  onCancelled: () => void;
  onFinished: () => void;
}

/** Opens when it is mounted. Asks once, then shows each result, failures first. */
export function BulkApprovalSheet({ items, onCancelled, onFinished }: BulkApprovalSheetProps) {
  const { t } = useTranslation(['lists', 'common']);
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(true);
  const { data: results, isPending, mutateAsync } = useBulkApproval();
  const approvedItems = items.filter((item) => results?.[item.id]?.isApproved);
  const remainingItems = items.filter((item) => !approvedItems.includes(item));
  const approvedCount = approvedItems.length;
  const resultTitle =
    results && t('inbox.resultTitle', { approvedCount, totalCount: items.length });
  useAnnouncement(resultTitle);

  async function approveItems() {
    const isAllApproved = Object.values(await mutateAsync(items)).every(
      (result) => result.isApproved,
    );
    void notificationAsync(
      isAllApproved ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning,
    );
  }

  const footer = results ? (
    <Button label={t('common:done')} onPress={() => setIsOpen(false)} />
  ) : (
    <FooterActions note={isOnline ? undefined : t('common:needsConnection')}>
      <Button
        variant="approve"
        icon="checkmark"
        label={t('inbox.confirm')}
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={() => isOpen && approveItems()}
      />
    </FooterActions>
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onClosed={results ? onFinished : onCancelled}
      isDismissible={!isPending}
      title={resultTitle ?? t('inbox.confirmTitle', { count: items.length })}
      description={results ? undefined : t('inbox.confirmDescription')}
      footer={footer}
    >
      {[...remainingItems, ...approvedItems].map((item) => (
        <ApprovalRow
          key={item.id}
          item={item}
          result={results && (results[item.id] ?? 'notSent')}
        />
      ))}
    </Sheet>
  );
}
