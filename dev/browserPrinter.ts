import type { PaperDimensions } from '@/domain/export/exportFormats';
import { loadPdfLib } from '@/domain/export/pdf/loadPdfLib';

const PIXELS_PER_POINT = 2;
const JPEG_QUALITY = 0.6;

/** Draws `page` through an SVG `foreignObject`, and returns the picture as a data URL. */
async function rasterizePage(page: Document, { width, height }: PaperDimensions): Promise<string> {
  const markup = new XMLSerializer().serializeToString(page.documentElement);
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" style="background: #fff">` +
      `<foreignObject width="100%" height="100%">${markup}</foreignObject></svg>`,
  )}`;
  await image.decode();

  const canvas = document.createElement('canvas');
  canvas.width = width * PIXELS_PER_POINT;
  canvas.height = height * PIXELS_PER_POINT;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

/** A browser cannot print to bytes, so each child of the body becomes a picture on a PDF page. */
export async function printHtmlToImages(html: string, paper: PaperDimensions): Promise<Uint8Array> {
  const source = new DOMParser().parseFromString(html, 'text/html');
  const pdf = await loadPdfLib().PDFDocument.create();
  for (const pageElement of Array.from(source.body.children)) {
    source.body.replaceChildren(pageElement);
    const image = await pdf.embedJpg(await rasterizePage(source, paper));
    pdf.addPage([paper.width, paper.height]).drawImage(image, paper);
  }
  return pdf.save();
}
