const INITIAL_RETRY_DELAY_MS = 4_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Runs one sync at a time, and retries a failed one with exponential backoff. */
export interface SyncScheduler {
  /** Resolves when a run that started after this call has ended, successfully or not. */
  runNow(): Promise<void>;
  /** Does nothing if a run or a retry is already scheduled. */
  scheduleRun(delayMs: number): void;
  stop(): void;
}

/** `jitter` in [0, 1) spreads the retries of many devices after an outage. */
function getRetryDelayMs(failureCount: number, jitter: number): number {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (1 - jitter / 2);
}

/** `runSync` resolves to false if it failed, and never rejects. */
export function createSyncScheduler(runSync: () => Promise<boolean>): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let activeRuns: Promise<void> | null = null;
  let isRunRequested = false;
  let isStopped = false;
  let failureCount = 0;

  function clearTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function scheduleRun(delayMs: number): void {
    if (!isStopped) timer ??= setTimeout(runNow, delayMs);
  }

  async function runWhileRequested(): Promise<void> {
    while (isRunRequested && !isStopped) {
      isRunRequested = false;
      failureCount = (await runSync()) ? 0 : failureCount + 1;
    }
    activeRuns = null;
    if (failureCount > 0) {
      clearTimer();
      scheduleRun(getRetryDelayMs(failureCount, Math.random()));
    }
  }

  function runNow(): Promise<void> {
    clearTimer();
    isRunRequested = true;
    activeRuns ??= Promise.resolve().then(runWhileRequested);
    return activeRuns;
  }

  return {
    runNow,
    scheduleRun,
    stop() {
      isStopped = true;
      clearTimer();
    },
  };
}
