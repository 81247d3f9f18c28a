import type { ProgressReporter } from '@/domain/progress';

/** Adds `stepCount` to the completed work, and reports it. */
export type ProgressCounter = (stepCount: number) => Promise<void>;

export function createProgressCounter(
  totalCount: number,
  reportProgress: ProgressReporter,
): ProgressCounter {
  let completedCount = 0;
  return (stepCount) => {
    completedCount += stepCount;
    return reportProgress(completedCount, totalCount);
  };
}
