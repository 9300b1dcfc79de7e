import { RateLimitError } from '@/lib/api/api-errors';

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(endWait, delayMs);
    signal.addEventListener('abort', endWait);

    function endWait(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', endWait);
      resolve();
    }
  });
}

/** Repeats `sendRequest` after each 429's Retry-After, until `signal` aborts. */
export async function retryWhileRateLimited<T>(
  sendRequest: () => Promise<T>,
  signal: AbortSignal,
  /** Receives the time at which a wait will end, and null when it has. */
  onRateLimitChange: (retryAt: string | null) => void,
): Promise<T> {
  for (;;) {
    try {
      return await sendRequest();
    } catch (error) {
      if (!(error instanceof RateLimitError) || signal.aborted) throw error;
      onRateLimitChange(new Date(Date.now() + error.retryAfterMs).toISOString());
      await waitForDelay(error.retryAfterMs, signal);
      onRateLimitChange(null);
    }
  }
}
