import { useEffect, useState } from 'react';

import { logError } from '../logging/logError';

type AsyncValue<Value> =
  { status: 'loading' | 'failed'; value?: undefined } | { status: 'ready'; value: Value };

/** Calls `loadValue`, which must be memoised, whenever it changes. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): AsyncValue<Value> {
  const [settled, setSettled] = useState<{ loadValue: unknown; result: AsyncValue<Value> }>();

  useEffect(() => {
    let isCurrent = true;
    function storeResult(result: AsyncValue<Value>): void {
      if (isCurrent) {
        setSettled({ loadValue, result });
      }
    }
    loadValue().then(
      (value) => storeResult({ status: 'ready', value }),
      (error: unknown) => {
        logError(error);
        storeResult({ status: 'failed' });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue]);

  return settled?.loadValue === loadValue ? settled.result : { status: 'loading' };
}
