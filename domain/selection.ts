import { findCoverageFaultsInRange } from './coverage';
import { type FrameRange, getEndFrame, getFrameRange, spanRanges } from './frameRange';
import type { Exposure } from './records';
import { getColumnExposures, type Sheet } from './sheet';
import { findExposuresAtFrame, findExposuresInRange } from './sheetQueries';

/** Frames of one column. No exposure lies partly inside them; see `expandSelection`. */
export type Selection = Readonly<{ columnId: string; range: FrameRange }>;

/** An exposure or a run of empty frames, without a position. */
export type Segment = Readonly<{ exposure: Exposure | null; length: number }>;

/** Returns the smallest selection of whole exposures that contains `range`. */
export function expandSelection(sheet: Sheet, columnId: string, range: FrameRange): Selection {
  const exposures = getColumnExposures(sheet, columnId);
  let currentRange = range;
  for (;;) {
    const { startFrame, endFrame } = currentRange;
    const edgeExposures = [startFrame, endFrame].flatMap((frame) =>
      findExposuresAtFrame(exposures, frame),
    );
    currentRange = edgeExposures.map(getFrameRange).reduce(spanRanges, currentRange);
    if (currentRange.startFrame === startFrame && currentRange.endFrame === endFrame)
      return { columnId, range: currentRange };
  }
}

export function listSelectedExposures(sheet: Sheet, { columnId, range }: Selection): Exposure[] {
  return findExposuresInRange(getColumnExposures(sheet, columnId), range);
}

export function containsOverlap(sheet: Sheet, { columnId, range }: Selection): boolean {
  return findCoverageFaultsInRange(getColumnExposures(sheet, columnId), range).some(
    ({ type }) => type === 'overlap',
  );
}

/** Divides a selection without overlaps into its exposures and the empty frames around them. */
export function listSegments(sheet: Sheet, selection: Selection): Segment[] {
  const segments: Segment[] = [];
  let nextFrame = selection.range.startFrame;
  for (const exposure of listSelectedExposures(sheet, selection)) {
    segments.push(
      { exposure: null, length: exposure.startFrame - nextFrame },
      { exposure, length: exposure.length },
    );
    nextFrame = getEndFrame(exposure) + 1;
  }
  segments.push({ exposure: null, length: selection.range.endFrame + 1 - nextFrame });
  return segments.filter(({ length }) => length > 0);
}

export function countDrawings(segments: readonly Segment[]): number {
  return segments.filter(({ exposure }) => exposure).length;
}

/** Returns the frames that `segments` cover when they are laid out from `startFrame`. */
export function getSegmentsRange(segments: readonly Segment[], startFrame: number): FrameRange {
  return getFrameRange({
    startFrame,
    length: segments.reduce((sum, { length }) => sum + length, 0),
  });
}

/** Positions the exposures of `segments` one after another from `firstFrame`, keeping their ids. */
export function layOutSegments(segments: readonly Segment[], firstFrame: number): Exposure[] {
  const exposures: Exposure[] = [];
  let startFrame = firstFrame;
  for (const { exposure, length } of segments) {
    if (exposure) exposures.push({ ...exposure, startFrame, length });
    startFrame += length;
  }
  return exposures;
}
