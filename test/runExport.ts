import { parse } from 'csv-parse/sync';

import type { ExportFormat } from '@/domain/export/exportFormats';
import type { ExportPlan } from '@/domain/export/exportPlan';
import { type ExportRequest, planExport } from '@/domain/export/planExport';
import type { ProjectContents } from '@/domain/sheet';

import { ignoreProgress, TIMESTAMP } from './builders';
import { printTaggedPages } from './fakes/fakePrinter';
import { createProjectContents, type SheetOptions } from './sheetBuilders';

/** The scope defaults to the scene if `contents` has exactly one, and otherwise to the project. */
export function planTestExport(
  format: ExportFormat,
  contents: ProjectContents,
  fields: Partial<ExportRequest> = {},
) {
  const scope = contents.sheets.length === 1 ? 'scene' : 'project';
  const request = { ...contents, format, scope, paperSize: 'a4', exportedAt: TIMESTAMP, ...fields };
  return planExport(request, ignoreProgress);
}

export async function writePlan(
  plan: ExportPlan,
  { printHtml = printTaggedPages, reportProgress = ignoreProgress } = {},
) {
  const chunks = [];
  await plan.writeContents((bytes) => chunks.push(Buffer.from(bytes)), reportProgress, printHtml);
  return Buffer.concat(chunks);
}

export async function exportContents(format: ExportFormat, contents: ProjectContents) {
  return writePlan(await planTestExport(format, contents));
}

export function exportScenes(format: ExportFormat, ...scenes: SheetOptions[]) {
  return exportContents(format, createProjectContents(scenes));
}

export function parseCsv(bytes: Buffer): string[][] {
  return parse(bytes, { bom: true });
}
