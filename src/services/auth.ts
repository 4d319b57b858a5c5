import { deviceName, modelName, osName } from 'expo-device';
import { Platform } from 'react-native';

import { apiClient, getAuthorizationHeaders } from './client';
import type {
  ChallengeResponse,
  ChangePasswordRequest,
  ResetPasswordRequest,
  TokenResponse,
  VerifyRequest,
  VerifyResponse,
} from './generated';

const MAX_DEVICE_LABEL_LENGTH = 100;

export interface Credentials {
  email: string;
  password: string;
}

function describeDevice() {
  const label = modelName ?? deviceName ?? osName ?? Platform.OS;
  return { label: label.slice(0, MAX_DEVICE_LABEL_LENGTH), platform: Platform.OS };
}

export async function logIn(credentials: Credentials, deviceSecret?: string) {
  const body = { ...credentials, device: describeDevice(), deviceSecret };
  return (await apiClient.post<TokenResponse | ChallengeResponse>('/auth/login', body)).data;
}

export async function verifyCode(body: VerifyRequest) {
  return (await apiClient.post<VerifyResponse>('/auth/verify', body)).data;
}

export async function resendCode(challenge: string): Promise<void> {
  await apiClient.post('/auth/resend', { challenge });
}

export async function renewToken(): Promise<string> {
  return (await apiClient.post<TokenResponse>('/auth/refresh')).data.token;
}

export async function logOut(token: string): Promise<void> {
  await apiClient.post('/auth/logout', undefined, { headers: getAuthorizationHeaders(token) });
}

export async function changePassword(body: ChangePasswordRequest): Promise<void> {
  await apiClient.post('/auth/password', body);
}

/** Returns the id of the challenge whose code is mailed. */
export async function requestPasswordReset(email: string, deviceSecret?: string): Promise<string> {
  return (await apiClient.post<ChallengeResponse>('/auth/forgot', { email, deviceSecret })).data
    .challenge;
}

/** Returns the token of a new session. */
export async function resetPassword(body: ResetPasswordRequest): Promise<string> {
  return (await apiClient.post<TokenResponse>('/auth/reset', body)).data.token;
}
