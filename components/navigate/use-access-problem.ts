import { useStore } from 'zustand';

import type { LocationAccess } from '@/services/location';
import { useServices, useStores } from '@/stores/stores-context';

interface AccessProblem {
  reason: Exclude<LocationAccess, 'granted' | 'undetermined'>;
  /** Opens the system screen on which the hiker can resolve it. */
  openSettings(): void;
}

export function useAccessProblem(): AccessProblem | null {
  const { links } = useServices();
  const access = useStore(useStores().recording, (state) => state.locationAccess);
  if (access === 'granted' || access === 'undetermined') return null;

  return {
    reason: access,
    openSettings: () =>
      void (access === 'servicesOff' ? links.openLocationSettings() : links.openSettings()),
  };
}
