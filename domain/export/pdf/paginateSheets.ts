import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type { PaperSize } from '@/domain/export/exportFormats';
import { splitIntoBlocks } from '@/domain/export/frameWalk';
import { createProgressCounter, type ProgressCounter } from '@/domain/export/progressCounter';
import { getSceneRange } from '@/domain/frameRange';
import { assertWithinLimit } from '@/domain/limits';
import type { ProgressReporter } from '@/domain/progress';
import type { Project } from '@/domain/records';
import type { ProjectContents, Sheet } from '@/domain/sheet';

import { groupColumns, layOutColumnGroups } from './columnGroups';
import { listGridNotes, renderGrid } from './gridPage';
import { renderHtmlDocument, renderPage } from './markup';
import { type Note, NOTE_LINES_PER_PAGE, type NoteLine, renderNotes, wrapNote } from './notes';
import { getPageGeometry, type PageGeometry } from './pageGeometry';
import { layOutPageHeader } from './pageHeader';

export interface PrintDocument {
  title: string;
  paperSize: PaperSize;
  pageCount: number;
  /** Returns an HTML document of the pages from `startIndex` up to, but excluding, `endIndex`. */
  renderHtml: (startIndex: number, endIndex: number) => string;
}

/** Returns the content of one page. `pageNumberCaption` is known only when all pages are counted. */
type PageRenderer = (pageNumberCaption: string) => string;

function countGridPages(sheet: Sheet): number {
  return splitIntoBlocks(getSceneRange(sheet.scene)).length * groupColumns(sheet).length;
}

/** Returns the grid pages of `sheet`, followed by the pages of its notes. */
async function paginateSheet(
  project: Project,
  sheet: Sheet,
  geometry: PageGeometry,
  advanceProgress: ProgressCounter,
): Promise<PageRenderer[]> {
  const header = layOutPageHeader(project, sheet.scene, geometry);
  const groups = layOutColumnGroups(sheet, geometry);
  const gridPages: PageRenderer[] = [];
  const noteLinesByRecordId = new Map<string, NoteLine[]>();

  function addNotes(notes: readonly Note[]): void {
    for (const note of sortBy(notes, ({ frame }) => frame)) {
      if (!noteLinesByRecordId.has(note.recordId))
        noteLinesByRecordId.set(note.recordId, wrapNote(note, geometry));
    }
  }

  addNotes([header, ...groups].flatMap(({ notes }) => notes));
  for (const block of splitIntoBlocks(getSceneRange(sheet.scene))) {
    for (const group of groups) {
      const page = { sheet, fps: project.fps, block, group, geometry };
      addNotes(listGridNotes(page));
      gridPages.push(
        (caption) =>
          header.renderHeader(compact([group.caption, caption]).join(' · ')) + renderGrid(page),
      );
      await advanceProgress(1);
    }
  }

  const notePages = chunk([...noteLinesByRecordId.values()].flat(), NOTE_LINES_PER_PAGE).map(
    (lines): PageRenderer =>
      (caption) =>
        header.renderHeader(caption) + renderNotes(lines, geometry),
  );
  return [...gridPages, ...notePages];
}

/** Divides `sheets` into pages without rendering any. Throws `LimitError` if there are too many. */
export async function paginateSheets(
  { project, sheets }: ProjectContents,
  paperSize: PaperSize,
  reportProgress: ProgressReporter,
): Promise<PrintDocument> {
  const gridPageCount = sumBy(sheets, countGridPages);
  assertWithinLimit('pagesPerPdf', gridPageCount);

  const geometry = getPageGeometry(paperSize);
  const pagesBySheet: PageRenderer[][] = [];
  const advanceProgress = createProgressCounter(gridPageCount, reportProgress);
  for (const sheet of sheets)
    pagesBySheet.push(await paginateSheet(project, sheet, geometry, advanceProgress));
  const pages = pagesBySheet.flat();
  assertWithinLimit('pagesPerPdf', pages.length);

  function renderHtml(startIndex: number, endIndex: number): string {
    const pageMarkups = pages
      .slice(startIndex, endIndex)
      .map((renderContent, offset) =>
        renderPage(geometry, renderContent(`Page ${startIndex + offset + 1} of ${pages.length}`)),
      );
    return renderHtmlDocument(project.name, pageMarkups);
  }

  return { title: project.name, paperSize, pageCount: pages.length, renderHtml };
}
