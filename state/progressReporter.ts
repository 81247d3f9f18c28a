import type { ProgressReporter } from '@/domain/progress';
import type { Clock } from '@/services/services';

import { throwIfCancelled } from './cancellation';

/** How long work may block the JavaScript thread before it yields. */
const TIME_SLICE_MS = 40;

/**
 * Creates a reporter that, once per time slice, passes the completed fraction (0 to 1) to
 * `onProgress` and yields to the event loop. It rejects as soon as `signal` is aborted.
 */
export function createProgressReporter(
  clock: Clock,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): ProgressReporter {
  let sliceStartTime = clock.getMonotonicTime();
  return async (completedCount, totalCount) => {
    throwIfCancelled(signal);
    if (clock.getMonotonicTime() - sliceStartTime < TIME_SLICE_MS) return;
    onProgress(completedCount / totalCount);
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartTime = clock.getMonotonicTime();
    throwIfCancelled(signal);
  };
}
