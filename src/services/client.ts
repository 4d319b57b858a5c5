import { create, isAxiosError, isCancel } from 'axios';

import { endSession, getSessionToken, isExpiryReason } from '@/stores/session';

import { convertAxiosError, isTransientError } from './ApiError';
import { checkConnectivity } from './connectivity';

const REQUEST_TIMEOUT_MS = 15_000;

/** Sends the session token with each request, and rejects with `ApiError`. */
export const apiClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  // FastAPI reads a list from a repeated parameter: status=a&status=b.
  paramsSerializer: { indexes: null },
});

export function setApiUrl(apiUrl: string): void {
  apiClient.defaults.baseURL = apiUrl;
}

/** Returns the absolute URL of `path`, for transfers that do not use `apiClient`. */
export function buildApiUrl(path: string): string {
  return apiClient.getUri({ url: path });
}

export function getAuthorizationHeaders(token = getSessionToken()): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

// Synchronous, so that a request carries the token of the session in which it was made.
apiClient.interceptors.request.use(
  (config) => {
    config.headers.set(getAuthorizationHeaders(), false);
    return config;
  },
  undefined,
  { synchronous: true },
);

apiClient.interceptors.response.use(undefined, (error: unknown) => {
  if (isCancel(error) || !isAxiosError(error)) {
    throw error;
  }
  const apiError = convertAxiosError(error);
  if (isTransientError(apiError)) {
    checkConnectivity();
  }
  // A late 401 for a previous token must not end the current session.
  const usedCurrentToken =
    error.config?.headers.Authorization === getAuthorizationHeaders().Authorization;
  if (isExpiryReason(apiError.code) && usedCurrentToken) {
    endSession(apiError.code);
  }
  throw apiError;
});
