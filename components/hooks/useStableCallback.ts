import { useCallback, useInsertionEffect, useRef } from 'react';

/** Returns a function of constant identity that calls the latest `callback`. Not for use in render. */
export function useStableCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): (...args: Args) => Result {
  const callbackRef = useRef(callback);
  // An insertion effect runs before the layout effects of children, which may call the result.
  useInsertionEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args: Args) => callbackRef.current(...args), []);
}
