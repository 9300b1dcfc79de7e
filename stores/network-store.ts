import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceServices } from '@/services/device-services';

interface NetworkState {
  isDeviceOnline: boolean;
  /** False after a request got no valid response. Always true for a guest, who sends none. */
  isServerReachable: boolean;
  startMonitoring(): void;
  setServerReachable(isServerReachable: boolean): void;
}

export type NetworkStore = StoreApi<NetworkState>;

export function createNetworkStore({ services }: { services: DeviceServices }): NetworkStore {
  return createStore<NetworkState>((set) => ({
    isDeviceOnline: true,
    isServerReachable: true,

    startMonitoring() {
      services.network.subscribe((isDeviceOnline) => set({ isDeviceOnline }));
      // Not awaited: on iOS the first result can take 5 s, which would delay start-up.
      void services.network.isOnline().then((isDeviceOnline) => set({ isDeviceOnline }));
    },

    setServerReachable: (isServerReachable) => set({ isServerReachable }),
  }));
}

export function selectIsOffline({ isDeviceOnline, isServerReachable }: NetworkState): boolean {
  return !isDeviceOnline || !isServerReachable;
}
