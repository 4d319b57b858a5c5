import type { Profile } from '@/services/generated';
import { useSessionStore } from '@/stores/session';

export function useCurrentUser(): Profile {
  const user = useSessionStore((state) => state.session?.user);
  if (!user) {
    throw new Error('useCurrentUser must be called while a user is signed in');
  }
  return user;
}
