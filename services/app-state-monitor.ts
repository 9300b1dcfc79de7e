export interface AppStateMonitor {
  isForeground(): boolean;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
