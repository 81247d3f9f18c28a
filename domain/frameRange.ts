import type { Marker, Scene } from './records';

/** 1-based frames; `endFrame` is inclusive. */
export type FrameRange = Readonly<{ startFrame: number; endFrame: number }>;

type FrameSpan = Readonly<{ startFrame: number; length: number }>;

export function getEndFrame(span: FrameSpan): number {
  return span.startFrame + span.length - 1;
}

export function getFrameRange(span: FrameSpan): FrameRange {
  return { startFrame: span.startFrame, endFrame: getEndFrame(span) };
}

export function getMarkerEndFrame(marker: Pick<Marker, 'frame' | 'length'>): number {
  return marker.frame + marker.length - 1;
}

export function getMarkerRange(marker: Pick<Marker, 'frame' | 'length'>): FrameRange {
  return { startFrame: marker.frame, endFrame: getMarkerEndFrame(marker) };
}

export function getSceneRange(scene: Scene): FrameRange {
  return { startFrame: 1, endFrame: scene.lengthFrames };
}

export function getRangePastEnd(scene: Scene): FrameRange {
  return { startFrame: scene.lengthFrames + 1, endFrame: Infinity };
}

export function countFrames(range: FrameRange): number {
  return range.endFrame - range.startFrame + 1;
}

export function containsFrame(range: FrameRange, frame: number): boolean {
  return range.startFrame <= frame && frame <= range.endFrame;
}

export function containsRange(outer: FrameRange, inner: FrameRange): boolean {
  return outer.startFrame <= inner.startFrame && inner.endFrame <= outer.endFrame;
}

export function overlapsRange(left: FrameRange, right: FrameRange): boolean {
  return left.startFrame <= right.endFrame && right.startFrame <= left.endFrame;
}

/** Returns the smallest range that contains both ranges. */
export function spanRanges(left: FrameRange, right: FrameRange): FrameRange {
  return {
    startFrame: Math.min(left.startFrame, right.startFrame),
    endFrame: Math.max(left.endFrame, right.endFrame),
  };
}

/** Returns the frames that both ranges cover. The ranges must share at least one frame. */
export function intersectRanges(left: FrameRange, right: FrameRange): FrameRange {
  return {
    startFrame: Math.max(left.startFrame, right.startFrame),
    endFrame: Math.min(left.endFrame, right.endFrame),
  };
}
