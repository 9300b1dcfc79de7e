import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { isWeakFix } from '@/lib/navigation/fix-filter';
import type { LocationFix } from '@/lib/navigation/location-fix';
import type { Recording } from '@/stores/recording/recording';
import { useServices, useStores } from '@/stores/stores-context';

const CLOCK_INTERVAL_MS = 5000;

export interface LiveState {
  recording: Recording | null;
  /** Where the map shows the hiker. It may be a weak fix, drawn with its accuracy. */
  position: LocationFix | null;
  nowMs: number;
}

function getRoundedNowMs(): number {
  return Math.ceil(Date.now() / CLOCK_INTERVAL_MS) * CLOCK_INTERVAL_MS;
}

function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, CLOCK_INTERVAL_MS);
  return () => clearInterval(interval);
}

function skipSubscription(): () => void {
  return () => undefined;
}

function getRecordedPosition({ sequence }: Recording): LocationFix | null {
  const latestFix = sequence.history.at(-1)?.fix;
  return latestFix && isWeakFix(latestFix) ? latestFix : sequence.state.filter.lastAcceptedFix;
}

function useWatchedPosition(isEnabled: boolean): LocationFix | null {
  const { location } = useServices();
  const [position, setPosition] = useState<LocationFix | null>(null);

  useEffect(() => {
    if (!isEnabled) return;
    // It rejects if access was just withdrawn, which the access banner then explains.
    const subscription = location.watchPosition(setPosition).catch(() => undefined);
    return () => {
      void subscription.then((unsubscribe) => unsubscribe?.());
      setPosition(null);
    };
  }, [isEnabled, location]);

  return position;
}

/** Updates only while the screen is visible, so that a locked phone renders nothing. */
export function useLiveState(): LiveState {
  const { recording: store } = useStores();
  const { appState } = useServices();
  const isForeground = useSyncExternalStore(appState.subscribe, appState.isForeground);
  const isVisible = useIsFocused() && isForeground;

  const hasAccess = useStore(store, (state) => state.locationAccess === 'granted');
  const nowMs = useSyncExternalStore(
    isVisible ? subscribeToClock : skipSubscription,
    getRoundedNowMs,
  );
  const recording = useSyncExternalStore(
    isVisible ? store.subscribe : skipSubscription,
    () => store.getState().recording,
  );
  const isTracking = recording?.status === 'recording';
  const watchedPosition = useWatchedPosition(isVisible && hasAccess && !isTracking);

  useEffect(() => {
    if (!isVisible) return;
    // Polled, because Android's quick settings switch location without an app state change.
    const { refreshAccess } = store.getState();
    void refreshAccess();
    return subscribeToClock(refreshAccess);
  }, [isVisible, store]);

  const recordedPosition = recording && getRecordedPosition(recording);
  const position = isTracking ? recordedPosition : (watchedPosition ?? recordedPosition);
  return { recording, position, nowMs };
}
