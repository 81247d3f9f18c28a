import { TIMESTAMP } from '@/test/builders';

/** A `Clock` that moves only when the test calls `advanceTime`. */
export function createFakeClock() {
  const frameCallbacks = new Map<number, (timestamp: number) => void>();
  let elapsedMs = 0;
  let lastRequestId = 0;

  return {
    getDate: () => new Date(Date.parse(TIMESTAMP) + elapsedMs),
    getMonotonicTime: () => elapsedMs,
    requestFrame(callback: (timestamp: number) => void) {
      lastRequestId += 1;
      frameCallbacks.set(lastRequestId, callback);
      return lastRequestId;
    },
    cancelFrame(requestId: number) {
      frameCallbacks.delete(requestId);
    },
    /** Moves the clock forward by `durationMs`, then delivers one animation frame. */
    advanceTime(durationMs: number) {
      elapsedMs += durationMs;
      const callbacks = [...frameCallbacks.values()];
      frameCallbacks.clear();
      for (const callback of callbacks) callback(elapsedMs);
    },
  };
}
