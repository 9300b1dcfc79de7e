import { io } from 'socket.io-client';

import type { BackendConnection } from '@/services/backend';

const MAX_RECONNECTION_DELAY_MS = 60_000;

export function createHttpBackend(baseUrl: string): BackendConnection {
  return {
    baseUrl,

    subscribeToChanges(token, listener) {
      // Socket.IO reads a path in the URL as a namespace, so a path prefix goes in `path`.
      const { origin, pathname } = new URL(baseUrl);
      const socket = io(origin, {
        path: `${pathname.replace(/\/$/, '')}/socket.io`,
        auth: { token },
        transports: ['websocket'],
        forceNew: true,
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
      });
      socket.on('connect', () => listener('connected'));
      socket.on('recordsChanged', () => listener('recordsChanged'));
      socket.on('catalogChanged', () => listener('catalogChanged'));
      return () => void socket.disconnect();
    },
  };
}
