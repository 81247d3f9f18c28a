import { listFrames, splitIntoBlocks } from '@/domain/export/frameWalk';
import { BatchedArray } from '@/domain/export/lazyJson';
import {
  getSceneRange,
  getMarkerEndFrame,
  getMarkerRange,
  intersectRanges,
} from '@/domain/frameRange';
import type { Marker } from '@/domain/records';
import type { Sheet } from '@/domain/sheet';
import { findMarkersInRange } from '@/domain/sheetQueries';

import { createFrameEntry, type FrameEntry, type Track } from './track';

const TRACK_NAME_PREFIXES = { dialogue: 'S', camera: 'CAM' };
const CONTINUATION = 'SYMBOL_HYPHEN';
const NO_SPEAKER = ' ';

/** Distributes sorted `markers` over the fewest lanes in which no two overlap. */
function assignLanes(markers: readonly Marker[]): Marker[][] {
  const lanes: Marker[][] = [];
  const freeLanes: Marker[][] = [];
  const lanesByEndFrame: Record<number, Marker[][]> = {};
  let frame = 1;
  for (const marker of markers) {
    for (; frame < marker.frame; frame += 1)
      lanesByEndFrame[frame]?.forEach((endedLane) => freeLanes.push(endedLane));
    const lane = freeLanes.pop() ?? [];
    if (lane.length === 0) lanes.push(lane);
    lane.push(marker);
    (lanesByEndFrame[getMarkerEndFrame(marker)] ??= []).push(lane);
  }
  return lanes;
}

function createMarkerEntry(marker: Marker, frame: number): FrameEntry {
  const values = marker.kind === 'dialogue' ? [NO_SPEAKER, marker.text] : [marker.text];
  return createFrameEntry(frame, frame === marker.frame ? values : [CONTINUATION]);
}

/** Returns the tracks of the markers of `kind`, with one entry for every frame that they cover. */
export function createMarkerTracks(sheet: Sheet, kind: keyof typeof TRACK_NAME_PREFIXES): Track[] {
  const sceneRange = getSceneRange(sheet.scene);
  const markers = findMarkersInRange(sheet.markers, sceneRange).filter(
    (marker) => marker.kind === kind,
  );
  return assignLanes(markers).map((lane, laneIndex) => ({
    name: `${TRACK_NAME_PREFIXES[kind]}${laneIndex + 1}`,
    frames: new BatchedArray(
      lane.flatMap((marker) =>
        splitIntoBlocks(intersectRanges(getMarkerRange(marker), sceneRange)).map(
          (block) => () => listFrames(block).map((frame) => createMarkerEntry(marker, frame)),
        ),
      ),
    ),
  }));
}
