import { walkExposures } from '@/domain/export/frameWalk';
import { type FrameRange, getFrameRange } from '@/domain/frameRange';
import { BLANK_LABEL, type DrawingMark, getDrawingMark } from '@/domain/labels';
import type { Exposure } from '@/domain/records';
import type { Sheet } from '@/domain/sheet';

import { CELL_PADDING, type PrintedColumn } from './columnGroups';
import {
  renderFittedText,
  renderPath,
  roundLength,
  traceHorizontalLine,
  traceVerticalLine,
} from './markup';
import { createEntryNote, type Note } from './notes';
import { getRowCentre, getRowTop, type PageGeometry } from './pageGeometry';
import { fitText, type FittedText, measureText, type TextStyle } from './textFitting';

const LABEL_STYLE: TextStyle = {
  typeface: 'mono',
  minFontSize: 5.5,
  maxFontSize: 9,
  maxLineCount: 2,
};
/** A circle or an underline fits one line only. */
const MARKED_LABEL_STYLE: TextStyle = { ...LABEL_STYLE, maxLineCount: 1 };
/** The space between a key's label and each end of its outline. */
const KEY_PADDING = 3;
const WAVES_PER_ROW = 2;

/** Consecutive rows of one column that the same exposures cover: a label, then a hold line. */
export interface ExposureCell {
  rowIndex: number;
  rowCount: number;
  /** More than one where exposures overlap. */
  exposures: readonly Exposure[];
  /** The label of the exposure that starts last. It ends `text`, and `mark` applies to it. */
  topLabel: string;
  mark: DrawingMark;
  text: FittedText;
}

/** An exposure that began before `frame` is carried over in parentheses. */
function formatLabels(exposures: readonly Exposure[], frame: number): string {
  return exposures
    .map(({ label, startFrame }) => (startFrame === frame ? label : `(${label})`))
    .join(' / ');
}

export function layOutExposureCells(
  sheet: Sheet,
  { column, width }: PrintedColumn,
  block: FrameRange,
): ExposureCell[] {
  const cells: ExposureCell[] = [];
  walkExposures(sheet, column, block).forEach((exposures, rowIndex) => {
    const topExposure = exposures.at(-1);
    if (!topExposure) return;
    const frame = block.startFrame + rowIndex;
    const isStart = topExposure.startFrame === frame;
    const previousCell = cells.at(-1);
    if (!isStart && previousCell?.exposures.length === exposures.length) {
      previousCell.rowCount += 1;
      return;
    }
    const mark = isStart ? getDrawingMark(column, topExposure.label) : 'inbetween';
    const textWidth = width - CELL_PADDING - (mark === 'key' ? KEY_PADDING : 0);
    const style = mark === 'inbetween' ? LABEL_STYLE : MARKED_LABEL_STYLE;
    const text = fitText(formatLabels(exposures, frame), textWidth, style);
    cells.push({ rowIndex, rowCount: 1, exposures, topLabel: topExposure.label, mark, text });
  });
  return cells;
}

export function listExposureNotes(cell: ExposureCell, { column }: PrintedColumn): Note[] {
  if (!cell.text.isTruncated) return [];
  return cell.exposures.map((exposure) =>
    createEntryNote(exposure.id, getFrameRange(exposure), `${column.name}: ${exposure.label}`),
  );
}

/** Circles a key and underlines a breakdown. */
function renderMark(cell: ExposureCell, centreX: number, geometry: PageGeometry): string {
  if (cell.mark === 'inbetween') return '';
  const { lines, fontSize } = cell.text;
  const centreY = getRowCentre(geometry, cell.rowIndex);
  const textWidth = measureText(lines.join(''), 'mono') * fontSize;
  const labelWidth = Math.min(textWidth, measureText(cell.topLabel, 'mono') * fontSize);
  const right = centreX + textWidth / 2;
  if (cell.mark === 'breakdown') {
    const y = centreY + fontSize * 0.55;
    return renderPath('breakdown', [traceHorizontalLine(y, right - labelWidth, right)]);
  }
  const height = roundLength(geometry.rowHeight - 1.5);
  const width = roundLength(Math.max(height, labelWidth + 2 * KEY_PADDING));
  const x = roundLength(right - (labelWidth + width) / 2);
  const y = roundLength(centreY - height / 2);
  return `<rect class="key" x="${x}" y="${y}" width="${width}" height="${height}" rx="${height / 2}"/>`;
}

/** Draws a straight line under a drawing and a wavy one under a blank. */
function renderHoldLine(cell: ExposureCell, centreX: number, geometry: PageGeometry): string {
  if (cell.rowCount === 1) return '';
  const top = getRowTop(geometry, cell.rowIndex + 1);
  if (cell.topLabel !== BLANK_LABEL) {
    const bottom = getRowTop(geometry, cell.rowIndex + cell.rowCount);
    return renderPath('hold', [traceVerticalLine(centreX, top, bottom)]);
  }
  const halfPeriod = roundLength(geometry.rowHeight / WAVES_PER_ROW / 2);
  const wave = `q2.5 ${halfPeriod / 2} 0 ${halfPeriod}t0 ${halfPeriod}`;
  return renderPath('blank', [
    `M${roundLength(centreX)} ${roundLength(top)}`,
    wave.repeat((cell.rowCount - 1) * WAVES_PER_ROW),
  ]);
}

export function renderExposureCell(
  cell: ExposureCell,
  { left, width }: PrintedColumn,
  geometry: PageGeometry,
): string {
  const x = left + width / 2;
  const centreY = getRowCentre(geometry, cell.rowIndex);
  return (
    renderFittedText(cell.text, { x, centreY, className: 'label mono bold centre' }) +
    renderMark(cell, x, geometry) +
    renderHoldLine(cell, x, geometry)
  );
}
