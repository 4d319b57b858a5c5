import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard } from 'react-native';

import { subscribeToForeground } from '@/hooks/appState';
import { usePlatform } from '@/platform/PlatformProvider';
import { usePreferences } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';

// Long enough to take a photo or copy something from another app.
export const LOCK_DELAY_MS = 60_000;

/** Locks a restored session at launch, and any session after `LOCK_DELAY_MS` in the background. */
export function useAppLock() {
  const { t } = useTranslation('account');
  const { biometrics } = usePlatform();
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const isEnabled = usePreferences((preferences) => preferences.isAppLockEnabled) && isSignedIn;
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isInBackground, setIsInBackground] = useState(false);

  // The next session starts with a password, which needs no second check.
  if (isLocked && !isEnabled) {
    setIsLocked(false);
  }

  const promptMessage = t('lock.prompt');
  const unlock = useCallback(
    () => biometrics.authenticate(promptMessage).then((hasPassed) => setIsLocked(!hasPassed)),
    [biometrics, promptMessage],
  );

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
      void unlock();
    }
  }, [isLocked, unlock]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        setIsInBackground(true);
      }
    });
    const unsubscribe = subscribeToForeground((backgroundMs) => {
      setIsLocked((wasLocked) => wasLocked || backgroundMs >= LOCK_DELAY_MS);
      setIsInBackground(false);
    });
    return () => {
      subscription.remove();
      unsubscribe();
    };
  }, []);

  // The cover also hides the content from the app switcher.
  return { isCovered: isEnabled && (isLocked || isInBackground), unlock };
}
