/** Lets an action open a screen, such as the paywall, and continue when that screen closes. */
export interface ScreenGate {
  /** Replaces an earlier pending call, so that a double tap continues its action once. */
  waitForClose(): Promise<void>;
  /** The screen calls this when it unmounts. */
  notifyClosed(): void;
}

export function createScreenGate(): ScreenGate {
  let resolvePending: (() => void) | undefined;
  return {
    waitForClose: () =>
      new Promise((resolve) => {
        resolvePending = resolve;
      }),
    notifyClosed: () => resolvePending?.(),
  };
}
