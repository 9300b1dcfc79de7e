import { useEffect, useEffectEvent, useState } from 'react';

export type AsyncResult<T> =
  { status: 'loading' } | { status: 'error'; error: unknown } | { status: 'ready'; value: T };

/** Calls `load` on mount and whenever `key` changes. A result for an earlier key is discarded. */
export function useAsyncResult<T>(key: unknown, load: () => Promise<T>): AsyncResult<T> {
  const [settled, setSettled] = useState<{ key: unknown; result: AsyncResult<T> }>();
  const startLoad = useEffectEvent(load);

  useEffect(() => {
    let isCurrent = true;
    function settleResult(result: AsyncResult<T>): void {
      if (isCurrent) setSettled({ key, result });
    }

    startLoad().then(
      (value) => settleResult({ status: 'ready', value }),
      (error: unknown) => settleResult({ status: 'error', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [key]);

  return settled && settled.key === key ? settled.result : { status: 'loading' };
}
