import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/composites/ConfirmationSheet';

/** Asks before a navigation removes the screen while `hasInput` is true. */
export function DiscardGuard({ hasInput }: { hasInput: boolean }) {
  const { t } = useTranslation('leave', { keyPrefix: 'discard' });
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const confirmedAction = useRef<NavigationAction | null>(null);
  usePreventRemove(hasInput, ({ data }) => setBlockedAction(data.action));

  function confirmDiscard() {
    confirmedAction.current = blockedAction;
    setBlockedAction(null);
  }

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onClosed={() => confirmedAction.current && navigation.dispatch(confirmedAction.current)}
      title={t('title')}
      description={t('description')}
      confirmLabel={t('confirm')}
      cancelLabel={t('keep')}
      onConfirm={confirmDiscard}
    />
  );
}
