import type { AxiosError } from 'axios';

interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string> | null;
  details?: Record<string, unknown> | null;
}

/** A failed request. `status` is null if no response arrived. */
export class ApiError extends Error {
  readonly code: string;
  /** The error code of each invalid field, by field key. */
  readonly fields: Record<string, string>;
  /** The values that the translated message interpolates. */
  readonly details: Record<string, unknown>;

  constructor(
    readonly status: number | null,
    body: ErrorBody,
  ) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.details = body.details ?? {};
  }
}

export function convertAxiosError({ response, code, message }: AxiosError<ErrorBody>): ApiError {
  if (!response) {
    return new ApiError(null, { code: code === 'ETIMEDOUT' ? 'timeout' : 'no_network', message });
  }
  // A proxy in front of the server answers with its own error page.
  const { status, data } = response;
  const proxyErrorCode = status === 413 ? 'body_too_large' : 'service_unavailable';
  return new ApiError(status, data?.code ? data : { code: proxyErrorCode, message });
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

/** Whether the request got no response or a 5xx, so that the server may have applied it. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status >= 500);
}
