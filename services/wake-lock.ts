/** Keeps the screen from locking by itself, which would suspend the app. Not reference-counted. */
export interface WakeLock {
  acquire(): void;
  release(): void;
}
