import type { ErrorCode, ErrorResponse } from '@/lib/api/generated/types.gen';

/** The backend itself refused the request. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly fieldErrors: ErrorResponse['fieldErrors'];

  constructor(status: number, { code, message, fieldErrors }: ErrorResponse) {
    super(`${status} ${code}: ${message}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

/** A 429. The same request can succeed after `retryAfterMs`. */
export class RateLimitError extends ApiError {
  readonly retryAfterMs: number;

  constructor(response: ErrorResponse, retryAfterMs: number) {
    super(429, response);
    this.name = 'RateLimitError';
    this.retryAfterMs = retryAfterMs;
  }
}

/** No response arrived in time, or the response came from a proxy or a Wi-Fi login page. */
export class UnreachableError extends Error {
  constructor(path: string, cause: unknown) {
    super(`${path} got no valid response from the backend`, { cause });
    this.name = 'UnreachableError';
  }
}

/** A request that needs a token was attempted without one. Nothing was sent. */
export class SignedOutError extends Error {
  constructor() {
    super('The request needs a session, got none');
    this.name = 'SignedOutError';
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
