import { ApiError, hasErrorCode, SignedOutError } from '@/lib/api/api-errors';
import type { DownloadFailure } from '@/lib/offline/offline-area';

export class DownloadError extends Error {
  readonly failure: DownloadFailure;

  constructor(failure: DownloadFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'DownloadError';
    this.failure = failure;
  }
}

export function getDownloadFailure(error: unknown): DownloadFailure {
  if (error instanceof DownloadError) return error.failure;
  if (hasErrorCode(error, 'tilesNotConfigured')) return 'unavailable';
  if (error instanceof SignedOutError || hasErrorCode(error, 'unauthorized')) return 'signedOut';
  return error instanceof ApiError ? 'server' : 'connection';
}
