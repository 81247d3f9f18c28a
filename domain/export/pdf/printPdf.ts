import { PAPER_DIMENSIONS, type PaperDimensions } from '@/domain/export/exportFormats';
import type { ProgressReporter } from '@/domain/progress';

import { loadPdfLib } from './loadPdfLib';
import type { PrintDocument } from './paginateSheets';

/** A phone's web renderer holds every page of one call in memory, and reports no progress. */
const PAGES_PER_PRINT_CALL = 25;
/** How many PDF objects are parsed or written between yields to the event loop. */
const OBJECTS_PER_TICK = 500;

/** Resolves with the bytes of a PDF file. */
export type HtmlPrinter = (html: string, paper: PaperDimensions) => Promise<Uint8Array>;

export class PrintError extends Error {
  constructor(startIndex: number, cause: unknown) {
    super(`printHtml failed for the part that starts at page index ${startIndex}`, { cause });
  }
}

/** Prints the pages in parts and merges them into one file. */
export async function printPdf(
  { title, paperSize, pageCount, renderHtml }: PrintDocument,
  printHtml: HtmlPrinter,
  reportProgress: ProgressReporter,
): Promise<Uint8Array> {
  async function printPart(startIndex: number): Promise<Uint8Array> {
    await reportProgress(startIndex, pageCount);
    const html = renderHtml(startIndex, startIndex + PAGES_PER_PRINT_CALL);
    return printHtml(html, PAPER_DIMENSIONS[paperSize]).catch((error: unknown) => {
      throw new PrintError(startIndex, error);
    });
  }

  if (pageCount <= PAGES_PER_PRINT_CALL) return printPart(0);

  const { PDFDocument } = loadPdfLib();
  const mergedPdf = await PDFDocument.create();
  mergedPdf.setTitle(title);
  for (let startIndex = 0; startIndex < pageCount; startIndex += PAGES_PER_PRINT_CALL) {
    const bytes = await printPart(startIndex);
    const part = await PDFDocument.load(bytes, { parseSpeed: OBJECTS_PER_TICK });
    for (const page of await mergedPdf.copyPages(part, part.getPageIndices()))
      mergedPdf.addPage(page);
  }
  await reportProgress(pageCount, pageCount);
  return mergedPdf.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK });
}
