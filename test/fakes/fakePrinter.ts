import { PDFDocument, PDFName, PDFString } from '@cantoo/pdf-lib';

import type { PaperDimensions } from '@/domain/export/exportFormats';

const CAPTION_KEY = PDFName.of('Caption');

/** An `HtmlPrinter` whose pages are empty, and tagged with the page number that `html` gives them. */
export async function printTaggedPages(html: string, { width, height }: PaperDimensions) {
  const pdf = await PDFDocument.create();
  for (const [caption] of html.matchAll(/Page \d+ of \d+/g))
    pdf.addPage([width, height]).node.set(CAPTION_KEY, PDFString.of(caption));
  return pdf.save({ objectsPerTick: Infinity });
}

export async function readPageTags(bytes: Uint8Array) {
  const pdf = await PDFDocument.load(new Uint8Array(bytes));
  return pdf.getPages().map(({ node }) => node.lookup(CAPTION_KEY, PDFString).asString());
}
