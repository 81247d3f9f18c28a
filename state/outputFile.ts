import type { ExportPlan } from '@/domain/export/exportPlan';
import type { OutputFile, Services } from '@/services/services';

import { rejectOnAbort, throwIfCancelled } from './cancellation';
import { createProgressReporter } from './progressReporter';

/**
 * Returns the file of `plan`. Writing it reports fractions from 0 to 1 to `onProgress`, then null.
 * The write rejects if `signal` is aborted at any point before it ends.
 */
export function createOutputFile(
  plan: ExportPlan,
  { clock, printHtml }: Pick<Services, 'clock' | 'printHtml'>,
  signal: AbortSignal,
  onProgress: (fraction: number | null) => void,
): OutputFile {
  return {
    ...plan.file,
    writeContents: async (writeBytes) => {
      onProgress(0);
      const writeUnlessCancelled: typeof writeBytes = (bytes) => {
        throwIfCancelled(signal);
        return writeBytes(bytes);
      };
      const reportProgress = createProgressReporter(clock, signal, onProgress);
      try {
        // A native print job and the final PDF merge cannot be stopped, only abandoned.
        await rejectOnAbort(
          plan.writeContents(writeUnlessCancelled, reportProgress, printHtml),
          signal,
        );
        throwIfCancelled(signal);
      } finally {
        onProgress(null);
      }
    },
  };
}
