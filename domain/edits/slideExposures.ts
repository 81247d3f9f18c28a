import { type ChangeSet, diffRecords } from '@/domain/changeSet';
import { getEndFrame } from '@/domain/frameRange';
import type { Exposure } from '@/domain/records';
import { listSelectedExposures, type Selection } from '@/domain/selection';
import { getColumnExposures, type Sheet } from '@/domain/sheet';
import { findExposuresAtFrame } from '@/domain/sheetQueries';

export type SlideOffset = -1 | 1;

/** Returns the exposures that touch the selected ones, or null if the slide is blocked. */
function findNeighbours(
  sheet: Sheet,
  selection: Selection,
  offset: SlideOffset,
): { previous: Exposure[]; next: Exposure[] } | null {
  const selected = listSelectedExposures(sheet, selection);
  const first = selected[0];
  const last = selected.at(-1);
  if (!first || !last || first.startFrame + offset < 1) return null;

  const exposures = getColumnExposures(sheet, selection.columnId);
  const previous = findExposuresAtFrame(exposures, first.startFrame - 1);
  const next = findExposuresAtFrame(exposures, getEndFrame(last) + 1);
  if ((offset < 0 ? previous : next).some(({ length }) => length === 1)) return null;
  // Of neighbours that overlap each other, all give up their frame but only one takes a frame.
  return offset < 0 ? { previous, next: next.slice(-1) } : { previous: previous.slice(-1), next };
}

export function canSlideExposures(
  sheet: Sheet,
  selection: Selection,
  offset: SlideOffset,
): boolean {
  return findNeighbours(sheet, selection, offset) !== null;
}

/**
 * Moves the selected exposures by one frame, which touching neighbours give and take. Changes
 * nothing if a neighbour would be left without a frame.
 *
 *     before  1 1 2 2 3 3
 *     after   1 2 2 3 3 3    (2 moved earlier)
 */
export function slideExposures(sheet: Sheet, selection: Selection, offset: SlideOffset): ChangeSet {
  const neighbours = findNeighbours(sheet, selection, offset);
  if (!neighbours) return {};
  const { previous, next } = neighbours;
  const selected = listSelectedExposures(sheet, selection);
  const after = [
    ...previous.map((exposure) => ({ ...exposure, length: exposure.length + offset })),
    ...selected.map((exposure) => ({ ...exposure, startFrame: exposure.startFrame + offset })),
    ...next.map((exposure) => ({
      ...exposure,
      startFrame: exposure.startFrame + offset,
      length: exposure.length - offset,
    })),
  ];
  return { exposures: diffRecords([...previous, ...selected, ...next], after) };
}
