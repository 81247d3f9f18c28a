import { useEffect, useState } from 'react';

/** Returns true once `flag` has been true for `delayMs`, and false as soon as it is false. */
export function useDelayedFlag(flag: boolean, delayMs: number): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (!flag) return undefined;
    const timeoutId = setTimeout(() => setHasDelayElapsed(true), delayMs);
    return () => {
      clearTimeout(timeoutId);
      setHasDelayElapsed(false);
    };
  }, [flag, delayMs]);
  return flag && hasDelayElapsed;
}
