import { listFrames } from '@/domain/export/frameWalk';
import { countFrames, type FrameRange } from '@/domain/frameRange';
import type { FrameRate } from '@/domain/records';
import { getLineWeight, type LineWeight } from '@/domain/ruling';
import type { Sheet } from '@/domain/sheet';
import { formatTimecode } from '@/domain/timecode';

import type { ColumnGroup } from './columnGroups';
import { layOutExposureCells, listExposureNotes, renderExposureCell } from './exposureCells';
import { layOutMarkerCells, listMarkerNotes, renderMarkerCell } from './markerCells';
import {
  renderFittedText,
  renderPath,
  renderText,
  type TextPosition,
  traceHorizontalLine,
  traceVerticalLine,
} from './markup';
import type { Note } from './notes';
import {
  COLUMNS_LEFT,
  getRowCentre,
  getRowTop,
  PAGE_MARGIN,
  type PageGeometry,
  ROWS_TOP,
  TABLE_TOP,
  TIMECODE_LEFT,
} from './pageGeometry';

const FONT_SIZE = 8;
const FRAME_CENTRE = (PAGE_MARGIN + TIMECODE_LEFT) / 2;
const TIMECODE_CENTRE = (TIMECODE_LEFT + COLUMNS_LEFT) / 2;

/** One block of frames for one group of columns. */
export interface GridPage {
  sheet: Sheet;
  fps: FrameRate;
  block: FrameRange;
  group: ColumnGroup;
  geometry: PageGeometry;
}

function getHeadingPosition(x: number): TextPosition {
  return { x, centreY: (TABLE_TOP + ROWS_TOP) / 2, className: 'heading bold centre' };
}

function renderHeadings({ group, geometry }: GridPage): string[] {
  const markersCentre = (group.markersLeft + geometry.contentRight) / 2;
  return [
    renderText('Frame', FONT_SIZE, getHeadingPosition(FRAME_CENTRE)),
    renderText('Timecode', FONT_SIZE, getHeadingPosition(TIMECODE_CENTRE)),
    ...group.columns.map(({ name, left, width }) =>
      renderFittedText(name, getHeadingPosition(left + width / 2)),
    ),
    renderText('Markers', FONT_SIZE, getHeadingPosition(markersCentre)),
  ];
}

function renderRuling({ fps, block, group, geometry }: GridPage): string[] {
  const bottom = getRowTop(geometry, countFrames(block));
  const traceRowLine = (y: number): string =>
    traceHorizontalLine(y, PAGE_MARGIN, geometry.contentRight);
  const traceColumnLine = (x: number): string => traceVerticalLine(x, TABLE_TOP, bottom);

  const rowLines: Record<LineWeight, string[]> = { light: [], medium: [], heavy: [] };
  listFrames(block).forEach((frame, rowIndex) =>
    rowLines[getLineWeight(frame, fps)].push(traceRowLine(getRowTop(geometry, rowIndex + 1))),
  );
  const columnEdges = [TIMECODE_LEFT, ...group.columns.map(({ left }) => left), group.markersLeft];
  return [
    renderPath('light', rowLines.light),
    renderPath('divider', columnEdges.map(traceColumnLine)),
    renderPath('medium', rowLines.medium),
    renderPath('heavy', [
      ...rowLines.heavy,
      ...[TABLE_TOP, ROWS_TOP, bottom].map(traceRowLine),
      ...[PAGE_MARGIN, geometry.contentRight].map(traceColumnLine),
    ]),
  ];
}

function renderRuler({ fps, block, geometry }: GridPage): string[] {
  return listFrames(block).flatMap((frame, rowIndex) => {
    const centreY = getRowCentre(geometry, rowIndex);
    const framePosition = { x: FRAME_CENTRE, centreY, className: 'frame mono centre' };
    const timePosition = { x: TIMECODE_CENTRE, centreY, className: 'timecode mono muted centre' };
    return [
      renderText(String(frame), FONT_SIZE, framePosition),
      renderText(formatTimecode(frame, fps), FONT_SIZE, timePosition),
    ];
  });
}

/** Doubles the line under the scene's last frame, and captions it. */
function renderSceneEnd({ sheet, block, geometry }: GridPage): string[] {
  if (block.endFrame < sheet.scene.lengthFrames) return [];
  const bottom = getRowTop(geometry, countFrames(block));
  const position = { x: geometry.width / 2, centreY: bottom + 10, className: 'bold centre' };
  return [
    renderPath('heavy', [traceHorizontalLine(bottom + 3, PAGE_MARGIN, geometry.contentRight)]),
    renderText('End of scene', FONT_SIZE, position),
  ];
}

/** Returns a note for each label and marker that `page` cannot print whole. */
export function listGridNotes({ sheet, block, group, geometry }: GridPage): Note[] {
  const markersWidth = geometry.contentRight - group.markersLeft;
  return [
    ...group.columns.flatMap((column) =>
      layOutExposureCells(sheet, column, block).flatMap((cell) => listExposureNotes(cell, column)),
    ),
    ...layOutMarkerCells(sheet, markersWidth, block).flatMap(listMarkerNotes),
  ];
}

export function renderGrid(page: GridPage): string {
  const { sheet, block, group, geometry } = page;
  return [
    ...renderRuling(page),
    ...renderHeadings(page),
    ...renderRuler(page),
    ...group.columns.flatMap((column) =>
      layOutExposureCells(sheet, column, block).map((cell) =>
        renderExposureCell(cell, column, geometry),
      ),
    ),
    ...layOutMarkerCells(sheet, geometry.contentRight - group.markersLeft, block).map((cell) =>
      renderMarkerCell(cell, group.markersLeft, geometry),
    ),
    ...renderSceneEnd(page),
  ].join('');
}
