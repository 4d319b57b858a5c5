import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/composites/ConfirmationSheet';

interface DiscardGuardProps {
  hasInput: boolean;
  /** Called when a navigation removes the screen, but not when the session ends. */
  onLeave: () => void;
}

/** Asks before a navigation removes the screen while `hasInput` is true. */
export function DiscardGuard({ hasInput, onLeave }: DiscardGuardProps) {
  const { t } = useTranslation('leave', { keyPrefix: 'discard' });
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const confirmedAction = useRef<NavigationAction | null>(null);
  usePreventRemove(hasInput, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (!hasInput) return navigation.addListener('beforeRemove', onLeave);
  }, [hasInput, navigation, onLeave]);

  function confirmDiscard() {
    onLeave();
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
