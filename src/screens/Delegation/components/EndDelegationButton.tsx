import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/composites/ConfirmationSheet';
import { showToast } from '@/components/composites/Toast';
import { IconButton } from '@/components/primitives/IconButton';
import { useFormatters } from '@/formatting/formatters';
import { useEndDelegation } from '@/hooks/delegations';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { DelegationSummary } from '@/services/generated';

export function EndDelegationButton({ delegation }: { delegation: DelegationSummary }) {
  const { t } = useTranslation('delegation', { keyPrefix: 'end' });
  const { formatDateRange } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const mutation = useEndDelegation();
  const [isOpen, setIsOpen] = useState(false);
  const { name } = delegation.delegate;

  // A socket event can unmount this row before the response, and then `mutate` skips its callbacks.
  async function endDelegation() {
    const [result] = await Promise.allSettled([mutation.mutateAsync(delegation.id)]);
    if (result.status === 'fulfilled') {
      setIsOpen(false);
      showToast(t('done'));
    }
  }

  return (
    <>
      <IconButton
        icon="close"
        color="textMuted"
        label={t('open', { name, dates: formatDateRange(delegation.start, delegation.end) })}
        isDisabled={!isOnline}
        onPress={() => setIsOpen(true)}
        className="-mx-2"
      />
      <ConfirmationSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('title')}
        description={t('description', { name })}
        confirmLabel={t('confirm')}
        cancelLabel={t('keep')}
        isLoading={mutation.isPending}
        isConfirmDisabled={!isOnline}
        error={mutation.error ? getErrorMessage(mutation.error) : undefined}
        onConfirm={endDelegation}
      />
    </>
  );
}
