import { useStore } from 'zustand';

import { selectIsOffline } from '@/stores/network-store';
import { useStores } from '@/stores/stores-context';

/** True if the device has no connection or the backend is unreachable. */
export function useIsOffline(): boolean {
  return useStore(useStores().network, selectIsOffline);
}
