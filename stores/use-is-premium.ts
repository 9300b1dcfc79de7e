import { useStore } from 'zustand';

import { useStores } from '@/stores/stores-context';

export function useIsPremium(): boolean {
  return useStore(useStores().entitlement, (state) => state.isPremium);
}
