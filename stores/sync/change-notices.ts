import type { BackendConnection, ChangeNotice } from '@/services/backend';

export interface ChangeNoticeConnection {
  /** Does nothing if already connected. */
  connect(token: string): void;
  disconnect(): void;
}

export function createChangeNoticeConnection(
  backend: BackendConnection,
  listener: (notice: ChangeNotice) => void,
): ChangeNoticeConnection {
  let unsubscribe: (() => void) | null = null;

  return {
    connect(token) {
      unsubscribe ??= backend.subscribeToChanges(token, listener);
    },
    disconnect() {
      unsubscribe?.();
      unsubscribe = null;
    },
  };
}
