import type * as PdfLib from '@cantoo/pdf-lib';

/** Evaluates pdf-lib on first use. It is large, and an import would evaluate it at every launch. */
export function loadPdfLib(): typeof PdfLib {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@cantoo/pdf-lib') as typeof PdfLib;
}
