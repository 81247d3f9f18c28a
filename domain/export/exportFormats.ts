export const EXPORT_FORMATS = ['csv', 'text', 'pdf', 'json', 'xdts'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];
export type ExportScope = 'scene' | 'project';
export type PaperSize = 'a4' | 'letter';

/** In points. */
export type PaperDimensions = Readonly<{ width: number; height: number }>;

export const PAPER_DIMENSIONS: Record<PaperSize, PaperDimensions> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};
