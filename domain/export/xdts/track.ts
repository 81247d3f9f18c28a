import type { BatchedArray } from '@/domain/export/lazyJson';

export interface Track {
  name: string;
  /** The track's `FrameEntry` objects, in frame order. */
  frames: BatchedArray;
}

export interface FrameEntry {
  /** 0-based. */
  frame: number;
  data: [{ id: 0; values: string[] }];
}

/** Creates the entry of the 1-based `frame`. */
export function createFrameEntry(frame: number, values: string[]): FrameEntry {
  return { frame: frame - 1, data: [{ id: 0, values }] };
}
