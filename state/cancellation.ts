/** React Native's `AbortSignal` has no `throwIfAborted`. Callers check `signal.aborted` on failure. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('The operation was cancelled through its AbortSignal');
}

/** Settles as `promise` does, or rejects as soon as `signal` is aborted. */
export function rejectOnAbort<Result>(
  promise: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new Error('signal was aborted before promise settled'));
    signal.addEventListener('abort', handleAbort);
    promise.finally(() => signal.removeEventListener('abort', handleAbort)).then(resolve, reject);
  });
}
