import type { PaperDimensions } from '@/domain/export/exportFormats';
import { loadPdfLib } from '@/domain/export/pdf/loadPdfLib';

/** An `HtmlPrinter` whose pages are empty, and tagged with the page number that `html` gives them. */
export async function printTaggedPages(html: string, { width, height }: PaperDimensions) {
  const { PDFDocument, PDFName, PDFString } = loadPdfLib();
  const pdf = await PDFDocument.create();
  for (const [caption] of html.matchAll(/Page \d+ of \d+/g))
    pdf.addPage([width, height]).node.set(PDFName.Title, PDFString.of(caption));
  return pdf.save({ objectsPerTick: Infinity });
}

export async function readPageTags(bytes: Uint8Array) {
  const { PDFDocument, PDFName, PDFString } = loadPdfLib();
  const pdf = await PDFDocument.load(new Uint8Array(bytes));
  return pdf.getPages().map(({ node }) => node.lookup(PDFName.Title, PDFString).asString());
}
