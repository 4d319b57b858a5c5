import { create } from 'zustand';

import type { Profile } from '@/services/generated';

const EXPIRY_REASONS = ['token_expired', 'session_ended', 'device_revoked'] as const;

type ExpiryReason = (typeof EXPIRY_REASONS)[number];
export type SessionEndReason = ExpiryReason | 'signed_out';
type SessionPhase = 'signedOut' | 'passwordChangeRequired' | 'signedIn';

export interface Session {
  token: string;
  user: Profile;
}

interface SessionState {
  session: Session | null;
  /** Why the previous session ended. Null while signed in and after a cold start. */
  endReason: SessionEndReason | null;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, endReason: null }));

export function getSessionToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}

export function setSession(session: Session): void {
  useSessionStore.setState({ session, endReason: null });
}

/** Applies `changes` if `userId` is still the signed-in user. */
export function updateSession(userId: string, changes: Partial<Session>): void {
  const { session } = useSessionStore.getState();
  if (session?.user.id === userId) {
    setSession({ ...session, ...changes });
  }
}

export function endSession(endReason: SessionEndReason): void {
  if (useSessionStore.getState().session) {
    useSessionStore.setState({ session: null, endReason });
  }
}

/** Whether `errorCode` says that the token of the request is no longer valid. */
export function isExpiryReason(errorCode: string): errorCode is ExpiryReason {
  return EXPIRY_REASONS.some((reason) => reason === errorCode);
}

export function useSessionPhase(): SessionPhase {
  return useSessionStore(({ session }) => {
    if (!session) {
      return 'signedOut';
    }
    return session.user.mustChangePassword ? 'passwordChangeRequired' : 'signedIn';
  });
}
