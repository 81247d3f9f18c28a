import dayjs from 'dayjs';
import sumBy from 'lodash/sumBy';

import type { Backup } from '@/domain/backup/backupFormat';
import { assertWithinLimit } from '@/domain/limits';
import type { ProgressReporter } from '@/domain/progress';
import { countExposures, type ProjectContents } from '@/domain/sheet';
import { formatCount, formatMegabytes } from '@/domain/text';

import type { ExportFormat, ExportScope, PaperSize } from './exportFormats';
import type { ExportPlan } from './exportPlan';
import { describeFile, type FileDescriptor } from './fileNames';
import { countEntriesPastEnd } from './frameWalk';
import { type LazyText, readExcerpt, writeText } from './lazyText';
import { paginateSheets } from './pdf/paginateSheets';
import { printPdf } from './pdf/printPdf';
import { createProgressCounter } from './progressCounter';
import { serializeBackup } from './serializeBackup';
import { serializeCsv } from './serializeCsv';
import { serializeTimingText } from './serializeTimingText';
import { writeZip, type ZipEntry } from './writeZip';
import { assertXdtsCompatible } from './xdts/compatibility';
import { serializeXdts, type XdtsFile } from './xdts/serializeXdts';

const EXCERPT_LENGTH = 3_000;

/** For scene scope, `sheets` holds that scene alone. */
export interface ExportRequest extends ProjectContents {
  format: ExportFormat;
  scope: ExportScope;
  paperSize: PaperSize;
  /** An ISO 8601 timestamp. */
  exportedAt: string;
}

export class NoScenesError extends Error {
  constructor(format: ExportFormat) {
    super(`sheets must not be empty for format ${format}`);
  }
}

function listNameParts({ project, sheets, scope }: ExportRequest): string[] {
  return [project.name, ...(scope === 'scene' ? sheets.map(({ scene }) => scene.name) : [])];
}

function formatFileSize(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / 1024);
  return kilobyteCount < 1000 ? `${kilobyteCount} KB` : formatMegabytes(byteCount);
}

function planTextFile(file: FileDescriptor, text: LazyText, sizeCaption: string): ExportPlan {
  return {
    file,
    sizeCaption,
    preview: { type: 'text', excerpt: readExcerpt(text, EXCERPT_LENGTH) },
    writeContents: (writeBytes, reportProgress) => writeText(text, writeBytes, reportProgress),
  };
}

function planCsv(request: ExportRequest): ExportPlan {
  const rowCount = sumBy(request.sheets, ({ scene }) => scene.lengthFrames);
  return {
    ...planTextFile(
      describeFile(listNameParts(request), 'csv'),
      serializeCsv(request, request.scope),
      formatCount(rowCount, 'row'),
    ),
    clippedEntryCount: sumBy(request.sheets, countEntriesPastEnd),
  };
}

function planTimingText(request: ExportRequest): ExportPlan {
  return planTextFile(
    describeFile(listNameParts(request), 'txt'),
    serializeTimingText(request),
    formatCount(sumBy(request.sheets, countExposures), 'exposure'),
  );
}

async function planPdf(
  request: ExportRequest,
  reportProgress: ProgressReporter,
): Promise<ExportPlan> {
  const document = await paginateSheets(request, request.paperSize, reportProgress);
  return {
    file: describeFile(listNameParts(request), 'pdf'),
    sizeCaption: formatCount(document.pageCount, 'page'),
    preview: { type: 'pages', document },
    clippedEntryCount: sumBy(request.sheets, countEntriesPastEnd),
    writeContents: async (writeBytes, reportWriteProgress, printHtml) =>
      writeBytes(await printPdf(document, printHtml, reportWriteProgress)),
  };
}

async function planXdts(
  request: ExportRequest,
  reportProgress: ProgressReporter,
): Promise<ExportPlan> {
  const { sheets, scope, exportedAt } = request;
  assertXdtsCompatible(sheets);
  const files: (XdtsFile & ZipEntry)[] = [];
  const advanceProgress = createProgressCounter(sumBy(sheets, countExposures), reportProgress);
  for (const sheet of sheets) {
    // The number keeps the scenes in order, and apart when their names are equal.
    const sceneNumber = String(files.length + 1).padStart(String(sheets.length).length, '0');
    const { name } = describeFile([sceneNumber, sheet.scene.name], 'xdts');
    files.push({ name, modifiedAt: exportedAt, ...(await serializeXdts(sheet, advanceProgress)) });
  }
  const plan = {
    ...planTextFile(
      describeFile(listNameParts(request), scope === 'scene' ? 'xdts' : 'zip'),
      files[0]?.text ?? [],
      formatCount(files.length, 'scene'),
    ),
    clippedEntryCount: sumBy(sheets, countEntriesPastEnd),
    labelChanges: files.flatMap(({ labelChanges }) => labelChanges),
  };
  if (scope === 'scene') return plan;
  return {
    ...plan,
    writeContents: (writeBytes, reportWriteProgress) =>
      writeZip(files, writeBytes, reportWriteProgress),
  };
}

/** Measures the backup first, so that the app never writes one that it would refuse to restore. */
async function planBackup(
  nameParts: readonly string[],
  backup: Backup,
  reportProgress: ProgressReporter,
): Promise<ExportPlan> {
  const text = serializeBackup(backup);
  let byteCount = 0;
  await writeText(text, (bytes) => (byteCount += bytes.length), reportProgress);
  assertWithinLimit('backupBytes', byteCount);
  return planTextFile(describeFile(nameParts, 'json'), text, formatFileSize(byteCount));
}

/** Plans the backup of every project. Rejects with `LimitError` if it would be too large. */
export function planLibraryBackup(
  backup: Backup,
  reportProgress: ProgressReporter,
): Promise<ExportPlan> {
  const name = `Holdline backup ${dayjs(backup.exportedAt).format('YYYY-MM-DD')}`;
  return planBackup([name], backup, reportProgress);
}

/**
 * Plans the export of a scene or a project. Rejects with `NoScenesError`, `LimitError` or
 * `XdtsCompatibilityError` if the format cannot hold it.
 */
export async function planExport(
  request: ExportRequest,
  reportProgress: ProgressReporter,
): Promise<ExportPlan> {
  const { format, project, sheets, exportedAt } = request;
  if (sheets.length === 0 && format !== 'json') throw new NoScenesError(format);
  switch (format) {
    case 'csv':
      return planCsv(request);
    case 'text':
      return planTimingText(request);
    case 'pdf':
      return planPdf(request, reportProgress);
    case 'xdts':
      return planXdts(request, reportProgress);
    case 'json': {
      const backup = { exportedAt, projects: [{ project, sheets }] };
      return planBackup(listNameParts(request), backup, reportProgress);
    }
  }
}
