import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceServices } from '@/services/device-services';

interface NetworkState {
  isDeviceOnline: boolean;
  /** False after a request got no valid response. Always true for a guest, who sends none. */
  isServerReachable: boolean;
  load(): Promise<void>;
  setServerReachable(isServerReachable: boolean): void;
}

export type NetworkStore = StoreApi<NetworkState>;

export function createNetworkStore({ services }: { services: DeviceServices }): NetworkStore {
  return createStore<NetworkState>((set) => ({
    isDeviceOnline: true,
    isServerReachable: true,

    async load() {
      services.network.subscribe((isDeviceOnline) => set({ isDeviceOnline }));
      set({ isDeviceOnline: await services.network.isOnline() });
    },

    setServerReachable: (isServerReachable) => set({ isServerReachable }),
  }));
}
