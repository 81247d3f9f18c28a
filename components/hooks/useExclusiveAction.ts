import { useRef, useState } from 'react';

import { useStableCallback } from './useStableCallback';

/**
 * Returns a function that starts `action` unless it is already running, and whether it is running.
 * `action` must handle its own errors.
 */
export function useExclusiveAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): [(...args: Args) => void, boolean] {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state has rendered.
  const isRunningRef = useRef(false);

  const startAction = useStableCallback((...args: Args) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void action(...args).finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  });
  return [startAction, isRunning];
}
