import type { ProgressReporter } from '@/domain/progress';

import type { FileDescriptor } from './fileNames';
import type { ByteWriter, TextExcerpt } from './lazyText';
import type { PrintDocument } from './pdf/paginateSheets';
import type { HtmlPrinter } from './pdf/printPdf';
import type { LabelChange } from './xdts/cellTracks';

/** An export that has passed its checks and is ready to be written, any number of times. */
export interface ExportPlan {
  file: FileDescriptor;
  /** The size in the format's own unit, such as `2 pages`. */
  sizeCaption: string;
  preview: { type: 'text'; excerpt: TextExcerpt } | { type: 'pages'; document: PrintDocument };
  /** The number of exposures and markers that the file cuts off at a scene's end. */
  clippedEntryCount?: number;
  labelChanges?: readonly LabelChange[];
  writeContents: (
    writeBytes: ByteWriter,
    reportProgress: ProgressReporter,
    printHtml: HtmlPrinter,
  ) => Promise<void>;
}
