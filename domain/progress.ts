/**
 * Long-running work awaits this between chunks. The caller's implementation yields to the event
 * loop when a frame is due, and rejects if the work has been cancelled.
 */
export type ProgressReporter = (completedCount: number, totalCount: number) => Promise<void>;
