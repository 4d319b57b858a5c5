import { useMutation, useQueryClient } from '@tanstack/react-query';

import { usePlatform } from '@/platform/PlatformProvider';
import {
  changePassword,
  logIn,
  requestPasswordReset,
  resendCode,
  resetPassword,
  verifyCode,
  type Credentials,
} from '@/services/auth';
import type { ResetPasswordRequest, VerifyRequest } from '@/services/generated';
import { startSession } from '@/session/lifecycle';
import { signOut } from '@/session/signOut';
import { getDeviceSecret, setDeviceSecret } from '@/session/storage';
import { updateSession, type SessionEndReason } from '@/stores/session';

import { useCurrentUser } from './useCurrentUser';

/** Signs in on a trusted device. Elsewhere, resolves to the challenge whose code was mailed. */
export function useSignIn() {
  const adapters = usePlatform();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (credentials: Credentials) => {
      const deviceSecret = await getDeviceSecret(adapters.secureStorage, credentials.email);
      const response = await logIn(credentials, deviceSecret);
      if ('challenge' in response) {
        return response.challenge;
      }
      await startSession(adapters, queryClient, response.token);
      return null;
    },
  });
}

export function useVerifyCode(email: string) {
  const adapters = usePlatform();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (request: VerifyRequest) => {
      const { token, deviceSecret } = await verifyCode(request);
      await setDeviceSecret(adapters.secureStorage, email, deviceSecret ?? undefined);
      await startSession(adapters, queryClient, token);
    },
  });
}

export function useResendCode() {
  return useMutation({ mutationFn: resendCode });
}

/** Resolves to the challenge whose code was mailed. */
export function useRequestPasswordReset() {
  const { secureStorage } = usePlatform();
  return useMutation({
    mutationFn: async (email: string) =>
      requestPasswordReset(email, await getDeviceSecret(secureStorage, email)),
  });
}

export function useResetPassword() {
  const adapters = usePlatform();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (request: ResetPasswordRequest) =>
      startSession(adapters, queryClient, await resetPassword(request)),
  });
}

export function useChangePassword() {
  const user = useCurrentUser();
  return useMutation({
    mutationFn: changePassword,
    onSuccess: () => updateSession(user.id, { user: { ...user, mustChangePassword: false } }),
  });
}

/** Returns the function that signs out at once, with or without a connection. */
export function useSignOut(): (reason?: SessionEndReason) => void {
  const adapters = usePlatform();
  return (reason = 'signed_out') => void signOut(adapters, reason);
}
