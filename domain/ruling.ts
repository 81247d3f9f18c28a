import type { FrameRate } from './records';

export type LineWeight = 'heavy' | 'medium' | 'light';

const MEDIUM_LINE_INTERVALS: Record<FrameRate, number> = {
  12: 6,
  15: 5,
  24: 6,
  25: 5,
  30: 5,
  48: 12,
  60: 10,
};

/** Returns the weight of the line under the row of `frame`. A heavy line closes each second. */
export function getLineWeight(frame: number, fps: FrameRate): LineWeight {
  if (frame % fps === 0) return 'heavy';
  return frame % MEDIUM_LINE_INTERVALS[fps] === 0 ? 'medium' : 'light';
}
