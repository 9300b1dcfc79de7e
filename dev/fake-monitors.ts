import { createStore } from 'zustand/vanilla';

import type { AppStateMonitor } from '@/services/app-state-monitor';
import type { NetworkMonitor } from '@/services/network-monitor';

export interface FakeNetworkMonitor extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export interface FakeAppStateMonitor extends AppStateMonitor {
  setForeground(isForeground: boolean): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const { getState, setState, subscribe } = createStore<boolean>(() => true);
  return { isOnline: async () => getState(), setOnline: setState, subscribe };
}

export function createFakeAppStateMonitor(): FakeAppStateMonitor {
  const { getState, setState, subscribe } = createStore<boolean>(() => true);
  return { isForeground: getState, setForeground: setState, subscribe };
}
