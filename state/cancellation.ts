/** React Native's `AbortSignal` has no `throwIfAborted`. Callers check `signal.aborted` on failure. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('The operation was cancelled through its AbortSignal');
}
