import { useEffect, useState } from 'react';

export type AsyncResult<T> =
  | { status: 'pending' }
  | { status: 'fulfilled'; value: T }
  | { status: 'rejected'; error: unknown; retryLoad: () => void };

type Loader<T> = (signal: AbortSignal) => Promise<T>;

/** Runs `loadValue` whenever its identity changes, and aborts its signal when the result is stale. */
export function useAsyncResult<T>(loadValue: Loader<T>): AsyncResult<T> {
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState<{ loadValue: Loader<T>; result: AsyncResult<T> } | null>(
    null,
  );

  useEffect(() => {
    const controller = new AbortController();
    const publishResult = (result: AsyncResult<T>): void => {
      if (!controller.signal.aborted) setOutcome({ loadValue, result });
    };
    const retryLoad = (): void => {
      setOutcome(null);
      setAttemptCount(attemptCount + 1);
    };
    loadValue(controller.signal).then(
      (value) => publishResult({ status: 'fulfilled', value }),
      (error: unknown) => publishResult({ status: 'rejected', error, retryLoad }),
    );
    return () => controller.abort();
  }, [loadValue, attemptCount]);

  return outcome?.loadValue === loadValue ? outcome.result : { status: 'pending' };
}
