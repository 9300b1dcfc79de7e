import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationFix } from '@/lib/navigation/location-fix';
import type { FixBatchHandler, LocationAccess, LocationService } from '@/services/location';

interface FakeLocationState {
  access: LocationAccess;
  isTracking: boolean;
}

export interface FakeLocation extends LocationService {
  state: StoreApi<FakeLocationState>;
  /** A request turns `undetermined` into `granted` and leaves any other value unchanged. */
  setAccess(access: LocationAccess): void;
  /** Delivers one batch, and resolves when the tracking handler has processed it. */
  emitFixes(fixes: LocationFix[]): Promise<void>;
}

export function createFakeLocation(): FakeLocation {
  const state = createStore<FakeLocationState>(() => ({
    access: 'undetermined',
    isTracking: false,
  }));
  const positionListeners = new Set<(fix: LocationFix) => void>();
  let trackingHandler: FixBatchHandler | null = null;

  return {
    state,
    setAccess: (access) => state.setState({ access }),
    emitFixes: async (fixes) => {
      const { access, isTracking } = state.getState();
      if (access !== 'granted') return;
      for (const listener of positionListeners) listener(fixes[fixes.length - 1]);
      if (isTracking) await trackingHandler?.(fixes);
    },

    getAccess: async () => state.getState().access,
    requestAccess: async () => {
      if (state.getState().access === 'undetermined') state.setState({ access: 'granted' });
      return state.getState().access;
    },
    setTrackingHandler: (handler) => {
      trackingHandler = handler;
    },
    startTracking: async () => state.setState({ isTracking: true }),
    stopTracking: async () => state.setState({ isTracking: false }),
    watchPosition: async (listener) => {
      positionListeners.add(listener);
      return () => positionListeners.delete(listener);
    },
  };
}
