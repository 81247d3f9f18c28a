import capitalize from 'lodash/capitalize';
import escape from 'lodash/escape';

import { walkMarkers } from '@/domain/export/frameWalk';
import { type FrameRange, getMarkerEndFrame, getMarkerRange } from '@/domain/frameRange';
import type { Marker } from '@/domain/records';
import type { Sheet } from '@/domain/sheet';
import { sortManualMarkersFirst } from '@/domain/sheetQueries';

import { renderTextElement } from './markup';
import { createEntryNote, type Note } from './notes';
import { getRowCentre, type PageGeometry } from './pageGeometry';
import { addEllipsis, measureText } from './textFitting';

const KIND_FONT_SIZE = 6;
const TEXT_FONT_SIZE = 8;
const LEFT_PADDING = 5;
const RIGHT_PADDING = 2;
const SEPARATOR = '; ';

interface MarkerCaption {
  kind: string;
  text: string;
}

/** The markers that start on one row. */
export interface MarkerCell {
  rowIndex: number;
  captions: MarkerCaption[];
  /** The number of markers that have no caption, printed as `+n`. */
  omittedCount: number;
  /** The markers that are omitted or truncated. */
  overflowMarkers: Marker[];
}

function createCaption(marker: Marker): MarkerCaption {
  const frames = marker.length > 1 ? ` (${marker.frame}–${getMarkerEndFrame(marker)})` : '';
  return {
    kind: `${marker.kind.toUpperCase()}  `,
    text: marker.text.replaceAll('\n', ' ') + frames,
  };
}

function formatOmittedCount(omittedCount: number): string {
  return omittedCount > 0 ? ` +${omittedCount}` : '';
}

function measureCaption(kind: string, text: string): number {
  return measureText(kind, 'sans') * KIND_FONT_SIZE + measureText(text, 'sans') * TEXT_FONT_SIZE;
}

/** Prints as many whole `markers` as fit `width`, or the beginning of the first. */
function fitMarkers(markers: readonly Marker[], width: number): Omit<MarkerCell, 'rowIndex'> {
  const captions: MarkerCaption[] = [];
  let freeWidth = width;
  let wholeCount = 0;
  for (const marker of markers) {
    const { kind, text } = createCaption(marker);
    const suffix = formatOmittedCount(markers.length - wholeCount - 1);
    if (measureCaption(kind, text + suffix) > freeWidth) {
      const emWidth = (freeWidth - measureCaption(kind, suffix)) / TEXT_FONT_SIZE;
      if (wholeCount === 0) captions.push({ kind, text: addEllipsis(text, 'sans', emWidth) });
      break;
    }
    captions.push({ kind, text });
    freeWidth -= measureCaption(kind, text + SEPARATOR);
    wholeCount += 1;
  }
  return {
    captions,
    omittedCount: markers.length - captions.length,
    overflowMarkers: markers.slice(wholeCount),
  };
}

export function layOutMarkerCells(sheet: Sheet, width: number, block: FrameRange): MarkerCell[] {
  const textWidth = width - LEFT_PADDING - RIGHT_PADDING;
  return walkMarkers(sheet, block).flatMap((coveringMarkers, rowIndex) => {
    const markers = coveringMarkers.filter(({ frame }) => frame === block.startFrame + rowIndex);
    if (markers.length === 0) return [];
    return { rowIndex, ...fitMarkers(sortManualMarkersFirst(markers), textWidth) };
  });
}

export function listMarkerNotes(cell: MarkerCell): Note[] {
  return cell.overflowMarkers.map((marker) =>
    createEntryNote(
      marker.id,
      getMarkerRange(marker),
      `${capitalize(marker.kind)}: ${marker.text}`,
    ),
  );
}

export function renderMarkerCell(cell: MarkerCell, left: number, geometry: PageGeometry): string {
  const captions = cell.captions.map(
    ({ kind, text }) =>
      `<tspan class="bold" font-size="${KIND_FONT_SIZE}">${kind}</tspan>${escape(text)}`,
  );
  return renderTextElement(
    captions.join(SEPARATOR) + formatOmittedCount(cell.omittedCount),
    TEXT_FONT_SIZE,
    { x: left + LEFT_PADDING, centreY: getRowCentre(geometry, cell.rowIndex), className: 'marker' },
  );
}
