import { useEffect, useEffectEvent, useState } from 'react';

type Outcome<T> = { status: 'error'; error: unknown } | { status: 'ready'; value: T };

export type AsyncResult<T> = (Outcome<T> | { status: 'loading' }) & { retry: () => void };

/** Calls `load` on mount, when `key` changes and on `retry`. A superseded result is discarded. */
export function useAsyncResult<T>(key: unknown, load: () => Promise<T>): AsyncResult<T> {
  const [settled, setSettled] = useState<{ key: unknown; outcome: Outcome<T> } | null>(null);
  const outcome = settled !== null && settled.key === key ? settled.outcome : null;
  const isLoading = outcome === null;
  const startLoad = useEffectEvent(load);

  useEffect(() => {
    if (!isLoading) return;
    let isCurrent = true;
    startLoad().then(
      (value) => isCurrent && setSettled({ key, outcome: { status: 'ready', value } }),
      (error: unknown) => isCurrent && setSettled({ key, outcome: { status: 'error', error } }),
    );
    return () => {
      isCurrent = false;
    };
  }, [key, isLoading]);

  return { ...(outcome ?? { status: 'loading' }), retry: () => setSettled(null) };
}
