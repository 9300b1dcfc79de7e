import { useSyncExternalStore } from 'react';

import { toCalendarDate } from '@/lib/calendar-date';
import { useServices } from '@/stores/stores-context';

const CHECK_INTERVAL_MS = 60_000;

function getToday(): string {
  return toCalendarDate(Date.now());
}

/** The current calendar date, updated after midnight and on return to the foreground. */
export function useToday(): string {
  const { appState } = useServices();

  function subscribeToClock(onChange: () => void): () => void {
    const interval = setInterval(onChange, CHECK_INTERVAL_MS);
    const unsubscribe = appState.subscribe(onChange);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }

  return useSyncExternalStore(subscribeToClock, getToday);
}
