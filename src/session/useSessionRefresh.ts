import { useEffect } from 'react';

import { subscribeToForeground } from '@/hooks/appState';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfileQuery, useUpdateProfile } from '@/hooks/users';
import { useLanguage } from '@/locales/i18n';
import { renewToken } from '@/services/auth';
import { getSessionToken, updateSession, useSessionStore } from '@/stores/session';

async function renewSession(userId: string): Promise<void> {
  const previousToken = getSessionToken();
  // After a failure the current token stays valid, and the next opening tries again.
  const token = await renewToken().catch(() => null);
  if (token && getSessionToken() === previousToken) {
    updateSession(userId, { token });
  }
}

/** Renews the token whenever the app opens, and keeps the profile and the mail language current. */
export function useSessionRefresh(): void {
  const userId = useCurrentUser().id;
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { mutate: updateProfile } = useUpdateProfile();
  useProfileQuery();

  useEffect(() => {
    void renewSession(userId);
    return subscribeToForeground(() => void renewSession(userId));
  }, [userId]);

  useEffect(() => {
    // Not a dependency: two phones with different languages would overwrite each other on refetch.
    const mailLanguage = useSessionStore.getState().session?.user.language;
    if (isOnline && language !== mailLanguage) {
      updateProfile({ language });
    }
  }, [language, isOnline, updateProfile]);
}
