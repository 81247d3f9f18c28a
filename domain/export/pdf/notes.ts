import capitalize from 'lodash/capitalize';

import { FRAMES_PER_BLOCK } from '@/domain/export/frameWalk';
import type { FrameRange } from '@/domain/frameRange';
import { formatFrameRange } from '@/domain/text';

import { renderPath, renderText, traceHorizontalLine } from './markup';
import {
  COLUMNS_LEFT,
  getRowCentre,
  PAGE_MARGIN,
  type PageGeometry,
  ROWS_TOP,
  TABLE_TOP,
} from './pageGeometry';
import { wrapText } from './textFitting';

const FONT_SIZE = 9;

export const NOTE_LINES_PER_PAGE = FRAMES_PER_BLOCK;

/** The whole of a text that a page had to truncate. */
export interface Note {
  /** The record that the text belongs to. A record that is truncated on several pages has one note. */
  recordId: string;
  /** The sort key; 0 for a name. */
  frame: number;
  location: string;
  text: string;
}

export type NoteLine = Pick<Note, 'location' | 'text'>;

export function createNameNote(record: { id: string; name: string }, location: string): Note {
  return { recordId: record.id, frame: 0, location, text: record.name };
}

export function createEntryNote(recordId: string, frames: FrameRange, text: string): Note {
  const location = capitalize(formatFrameRange(frames));
  return { recordId, frame: frames.startFrame, location, text };
}

export function wrapNote({ location, text }: Note, geometry: PageGeometry): NoteLine[] {
  const emWidth = (geometry.contentRight - COLUMNS_LEFT) / FONT_SIZE;
  return text
    .split('\n')
    .flatMap((paragraph) => wrapText(paragraph, 'sans', emWidth))
    .map((line, lineIndex) => ({ location: lineIndex === 0 ? location : '', text: line }));
}

export function renderNotes(lines: readonly NoteLine[], geometry: PageGeometry): string {
  return [
    renderText('Notes', 11, { x: PAGE_MARGIN, centreY: TABLE_TOP + 8, className: 'bold' }),
    renderPath('heavy', [traceHorizontalLine(ROWS_TOP - 4, PAGE_MARGIN, geometry.contentRight)]),
    ...lines.flatMap(({ location, text }, rowIndex) => {
      const centreY = getRowCentre(geometry, rowIndex);
      return [
        renderText(location, FONT_SIZE, { x: PAGE_MARGIN, centreY, className: 'muted' }),
        renderText(text, FONT_SIZE, { x: COLUMNS_LEFT, centreY, className: 'note' }),
      ];
    }),
  ].join('');
}
