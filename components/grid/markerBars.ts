import { type FrameRange, getMarkerEndFrame } from '@/domain/frameRange';
import { memoizeByReference } from '@/domain/memoizeByReference';
import type { Marker } from '@/domain/records';

const LANE_COUNT = 6;

export interface MarkerBar extends FrameRange {
  laneIndex: number;
}

/**
 * Gives each marker that is longer than one frame a bar in the first free lane. When every lane is
 * in use, the bar starts where one becomes free, or is omitted if none does in time.
 */
export const layOutMarkerBars = memoizeByReference(
  (markers: readonly Marker[]): ReadonlyMap<Marker, MarkerBar> => {
    const barsByMarker = new Map<Marker, MarkerBar>();
    const laneEndFrames = new Array<number>(LANE_COUNT).fill(0);
    for (const marker of markers) {
      if (marker.length === 1) continue;
      const startFrame = Math.max(marker.frame, Math.min(...laneEndFrames) + 1);
      const endFrame = getMarkerEndFrame(marker);
      if (startFrame > endFrame) continue;
      const laneIndex = laneEndFrames.findIndex((laneEndFrame) => laneEndFrame < startFrame);
      laneEndFrames[laneIndex] = endFrame;
      barsByMarker.set(marker, { startFrame, endFrame, laneIndex });
    }
    return barsByMarker;
  },
);
