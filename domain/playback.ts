import { countFrames, type FrameRange } from './frameRange';

export const PLAYBACK_SPEEDS = [0.5, 1, 2] as const;

export interface PlaybackOptions {
  speed: (typeof PLAYBACK_SPEEDS)[number];
  range: FrameRange;
  isLooping: boolean;
}

interface PlaybackPosition {
  frame: number;
  /** True once the last frame has been shown for its full duration, unless looping. */
  isFinished: boolean;
}

/** Depends only on the elapsed time, so dropped UI frames cause no drift. */
export function getPlaybackPosition(
  startFrame: number,
  elapsedMs: number,
  fps: number,
  { speed, range, isLooping }: PlaybackOptions,
): PlaybackPosition {
  // The first frame's timestamp can precede the moment at which playback started.
  const frame = startFrame + Math.floor((Math.max(elapsedMs, 0) * fps * speed) / 1000);
  if (frame <= range.endFrame) return { frame, isFinished: false };
  if (!isLooping) return { frame: range.endFrame, isFinished: true };
  return {
    frame: range.startFrame + ((frame - range.startFrame) % countFrames(range)),
    isFinished: false,
  };
}

/** Returns the frames after `previousFrame` up to `frame`: two ranges if playback has looped. */
export function listPlayedRanges(
  previousFrame: number,
  frame: number,
  range: FrameRange,
): FrameRange[] {
  if (frame > previousFrame) return [{ startFrame: previousFrame + 1, endFrame: frame }];
  return [
    { startFrame: previousFrame + 1, endFrame: range.endFrame },
    { startFrame: range.startFrame, endFrame: frame },
  ];
}
