import type { printToFileAsync } from 'expo-print';

import type { PaperDimensions } from '@/domain/export/exportFormats';
import type { HtmlPrinter } from '@/domain/export/pdf/printPdf';
import { createSerialQueue } from '@/services/serialQueue';

import { deleteEntry, type FileSystemModule } from './fileSystem';

/** expo-print never settles if the web renderer dies. */
const PRINT_TIMEOUT_MS = 120_000;

function rejectAfterTimeout<T>(promise: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`printToFileAsync did not settle within ${PRINT_TIMEOUT_MS} ms`)),
      PRINT_TIMEOUT_MS,
    );
    promise.finally(() => clearTimeout(timeoutId)).then(resolve, reject);
  });
}

export function createHtmlPrinter(
  printToFile: typeof printToFileAsync,
  { Directory, File, Paths }: FileSystemModule,
): HtmlPrinter {
  // Overlapping calls hang, and a job still runs after its export has been cancelled.
  const enqueueJob = createSerialQueue();

  async function runJob(html: string, paper: PaperDimensions): Promise<Uint8Array> {
    try {
      // Without `textZoom`, Android scales the text by the system's font size.
      const { uri } = await rejectAfterTimeout(printToFile({ html, ...paper, textZoom: 100 }));
      return await new File(uri).bytes();
    } finally {
      // expo-print creates this directory for each job, and leaves a file in it even on failure.
      deleteEntry(new Directory(Paths.cache, 'Print'));
    }
  }

  return (html, paper) => enqueueJob(() => runJob(html, paper));
}
