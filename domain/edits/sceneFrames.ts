import { type ChangeSet, type RecordChanges, updateRecord } from '@/domain/changeSet';
import {
  containsRange,
  type FrameRange,
  getFrameRange,
  getMarkerEndFrame,
} from '@/domain/frameRange';
import { LIMIT_MESSAGES } from '@/domain/limitMessages';
import { assertWithinLimit, LIMITS } from '@/domain/limits';
import type { Exposure, Marker, MarkerKind } from '@/domain/records';
import { getColumnExposures, listExposures, type Sheet } from '@/domain/sheet';
import { findExposuresInRange, getLastUsedFrame } from '@/domain/sheetQueries';

/** These last as long as their recording, whatever happens to the frames around them. */
const RECORDED_MARKER_KINDS: readonly MarkerKind[] = ['dialogue', 'sound'];

/** Maps the boundary at the top of a frame to the frame at whose top it lies after the edit. */
type BoundaryMapper = (frame: number) => number;

/** Collects the results of `mapRecord`, which returns its argument to keep it or null to delete it. */
function collectChanges<T>(
  records: readonly T[],
  mapRecord: (record: T) => T | null,
): RecordChanges<T> {
  const updated: { before: T; after: T }[] = [];
  const deleted: T[] = [];
  for (const before of records) {
    const after = mapRecord(before);
    if (after === null) deleted.push(before);
    else if (after !== before) updated.push({ before, after });
  }
  return { updated, deleted };
}

function remapExposure(exposure: Exposure, mapBoundary: BoundaryMapper): Exposure | null {
  const startFrame = mapBoundary(exposure.startFrame);
  const length = mapBoundary(exposure.startFrame + exposure.length) - startFrame;
  if (length === 0) return null;
  return startFrame === exposure.startFrame && length === exposure.length
    ? exposure
    : { ...exposure, startFrame, length };
}

function remapMarker(marker: Marker, mapBoundary: BoundaryMapper): Marker {
  // Generated beats follow the music, which does not move.
  if (marker.beatGroupId !== null) return marker;
  const frame = mapBoundary(marker.frame);
  const lastFrame = getMarkerEndFrame(marker);
  // Unlike an exposure, a marker does not extend over frames that are inserted after its last.
  const endBoundary = Math.min(mapBoundary(lastFrame + 1), mapBoundary(lastFrame) + 1);
  const length = RECORDED_MARKER_KINDS.includes(marker.kind)
    ? marker.length
    : Math.max(endBoundary - frame, 1);
  return frame === marker.frame && length === marker.length ? marker : { ...marker, frame, length };
}

function remapSheet(sheet: Sheet, mapBoundary: BoundaryMapper): ChangeSet {
  const lengthFrames = mapBoundary(sheet.scene.lengthFrames + 1) - 1;
  if (lengthFrames < 1)
    throw new RangeError(`lengthFrames must be at least 1, received ${lengthFrames}`);
  assertWithinLimit('sceneLengthFrames', lengthFrames);
  return {
    scenes: updateRecord(sheet.scene, { lengthFrames }),
    exposures: collectChanges(listExposures(sheet), (exposure) =>
      remapExposure(exposure, mapBoundary),
    ),
    markers: collectChanges(sheet.markers, (marker) => remapMarker(marker, mapBoundary)),
  };
}

/**
 * Holds `heldFrame` for `frameCount` more frames in every column. Later exposures and markers move,
 * and the scene grows unless `heldFrame` is past its end.
 *
 *     before  1 1 2 2
 *     after   1 1 1 1 2 2    (2 frames at frame 2)
 */
export function insertFrames(sheet: Sheet, heldFrame: number, frameCount: number): ChangeSet {
  return remapSheet(sheet, (frame) => (frame > heldFrame ? frame + frameCount : frame));
}

/**
 * Removes `frameCount` frames from `startFrame` in every column. A marker inside them is kept, at
 * the cut and at least 1 frame long.
 *
 *     before  1 1 2 2 3 3
 *     after   1 2 3 3    (2 frames at frame 2)
 */
export function removeFrames(sheet: Sheet, startFrame: number, frameCount: number): ChangeSet {
  return remapSheet(sheet, (frame) =>
    frame > startFrame ? Math.max(frame - frameCount, startFrame) : frame,
  );
}

/** Returns the most frames that `mode` accepts at `frame`, and the message for exceeding that. */
export function getFrameCountLimit(
  sheet: Sheet,
  frame: number,
  mode: 'insert' | 'remove',
): [number, string] {
  const { lengthFrames } = sheet.scene;
  const lastUsedFrame = getLastUsedFrame(sheet);
  if (mode === 'insert') {
    return frame > lengthFrames
      ? [LIMITS.endFrame - lastUsedFrame, LIMIT_MESSAGES.endFrame]
      : [LIMITS.sceneLengthFrames - lengthFrames, LIMIT_MESSAGES.sceneLengthFrames];
  }
  return frame === 1
    ? [lengthFrames - 1, 'A scene needs at least 1 frame.']
    : [lastUsedFrame - frame + 1, `The sheet ends at frame ${lastUsedFrame}.`];
}

/** Counts the exposures that removing the frames of `range` would delete. */
export function countContainedExposures(sheet: Sheet, range: FrameRange): number {
  return sheet.columns
    .flatMap(({ id }) => findExposuresInRange(getColumnExposures(sheet, id), range))
    .filter((exposure) => containsRange(range, getFrameRange(exposure))).length;
}
