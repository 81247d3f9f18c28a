import type { ExportPlan } from '@/domain/export/exportPlan';
import type { HtmlPrinter } from '@/domain/export/pdf/printPdf';
import type { OutputFile, Services } from '@/services/services';

import { throwIfCancelled } from './cancellation';
import { createProgressReporter } from './progressReporter';

/** A native print job cannot be stopped, so cancelling only stops waiting for it. */
function createCancellablePrinter(printHtml: HtmlPrinter, signal: AbortSignal): HtmlPrinter {
  return (html, paper) =>
    new Promise((resolve, reject) => {
      const handleAbort = (): void => reject(new Error('signal was aborted during printHtml'));
      signal.addEventListener('abort', handleAbort);
      printHtml(html, paper)
        .finally(() => signal.removeEventListener('abort', handleAbort))
        .then(resolve, reject);
    });
}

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
      try {
        await plan.writeContents(
          writeBytes,
          createProgressReporter(clock, signal, onProgress),
          createCancellablePrinter(printHtml, signal),
        );
        throwIfCancelled(signal);
      } finally {
        onProgress(null);
      }
    },
  };
}
