import sortBy from 'lodash/sortBy';
import sortedIndexBy from 'lodash/sortedIndexBy';

import { type FrameRange, getEndFrame, getMarkerEndFrame } from './frameRange';
import { createIntervalSearch } from './intervalSearch';
import type { Exposure, Marker } from './records';
import type { Sheet } from './sheet';

const exposureSearch = createIntervalSearch<Exposure>(
  (exposure) => exposure.startFrame,
  getEndFrame,
);
const markerSearch = createIntervalSearch<Marker>((marker) => marker.frame, getMarkerEndFrame);

export const findExposuresInRange = exposureSearch.findInRange;
export const findMarkersInRange = markerSearch.findInRange;
export const getLastExposedFrame = exposureSearch.getLastFrame;

/** Returns the exposures that cover `frame`, in start order. */
export function findExposuresAtFrame(exposures: readonly Exposure[], frame: number): Exposure[] {
  return findExposuresInRange(exposures, { startFrame: frame, endFrame: frame });
}

/** Returns the exposure that is drawn on top at `frame`: of several, the one that starts last. */
export function findTopExposure(
  exposures: readonly Exposure[],
  frame: number,
): Exposure | undefined {
  return findExposuresAtFrame(exposures, frame).at(-1);
}

/** Counts the exposures that start before `frame`, which is the index of the first that does not. */
export function countExposuresBefore(exposures: readonly Exposure[], frame: number): number {
  return sortedIndexBy<{ startFrame: number }>(
    exposures,
    { startFrame: frame },
    (exposure) => exposure.startFrame,
  );
}

/** Returns the markers that cover `frame`, in start order. */
export function findMarkersAtFrame(markers: readonly Marker[], frame: number): Marker[] {
  return findMarkersInRange(markers, { startFrame: frame, endFrame: frame });
}

/** Moves generated beats after the markers that the user created, keeping the order of each. */
export function sortManualMarkersFirst(markers: readonly Marker[]): Marker[] {
  return sortBy(markers, (marker) => marker.beatGroupId !== null);
}

export function findMarkersStartingAtFrame(markers: readonly Marker[], frame: number): Marker[] {
  return sortManualMarkersFirst(
    findMarkersAtFrame(markers, frame).filter((marker) => marker.frame === frame),
  );
}

/** Returns the scene's last frame, or the last frame of any entry that lies past it. */
export function getLastUsedFrame(sheet: Sheet): number {
  return Math.max(
    sheet.scene.lengthFrames,
    markerSearch.getLastFrame(sheet.markers),
    ...Array.from(sheet.exposuresByColumnId.values(), getLastExposedFrame),
  );
}

export function hasBeatInRange(markers: readonly Marker[], range: FrameRange): boolean {
  return findMarkersInRange(markers, range).some(
    ({ kind, frame }) => kind === 'beat' && frame >= range.startFrame,
  );
}
