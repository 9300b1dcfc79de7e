import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { NetworkMonitor } from '@/services/network-monitor';

export const nativeNetworkMonitor: NetworkMonitor = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
    return () => subscription.remove();
  },
};
