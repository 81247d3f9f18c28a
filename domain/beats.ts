import range from 'lodash/range';

import { assertWithinLimit, MAX_TEXT_LENGTHS } from './limits';
import type { BeatGroup } from './records';
import { truncateText } from './text';

export type BeatTiming = Pick<BeatGroup, 'bpm' | 'startFrame' | 'endFrame'>;

const PLACEHOLDER_PATTERN = /\{(n|bar|beat)\}/g;

/**
 * Returns `round(startFrame + beatIndex × fps × 60 / bpm)`, with halves rounded up. The arithmetic
 * is in integers, because floating point puts some exact halves on the wrong frame.
 */
function getBeatFrame({ bpm, startFrame }: BeatTiming, fps: number, beatIndex: number): number {
  const bpmTenths = Math.round(bpm * 10);
  return startFrame + Math.floor((1200 * beatIndex * fps + bpmTenths) / (2 * bpmTenths));
}

/** Counts the beat indexes for which `getBeatFrame` is at most `endFrame`. */
export function countBeats({ bpm, startFrame, endFrame }: BeatTiming, fps: number): number {
  return Math.ceil((Math.round(bpm * 10) * (2 * (endFrame - startFrame) + 1)) / (1200 * fps));
}

/** No two beats share a frame: they are at least 2.4 frames apart, at 300 BPM and 12 fps. */
export function generateBeatFrames(timing: BeatTiming, fps: number): number[] {
  const beatCount = countBeats(timing, fps);
  assertWithinLimit('beatsPerGroup', beatCount);
  return range(beatCount).map((beatIndex) => getBeatFrame(timing, fps, beatIndex));
}

export function needsBeatsPerBar(labelPattern: string): boolean {
  return labelPattern.includes('{bar}') || labelPattern.includes('{beat}');
}

/** Fills in `{n}`, `{bar}` and `{beat}`, each counted from 1. */
export function formatBeatLabel(
  { labelPattern, beatsPerBar }: Pick<BeatGroup, 'labelPattern' | 'beatsPerBar'>,
  beatIndex: number,
): string {
  const indexes = {
    n: beatIndex,
    bar: Math.floor(beatIndex / beatsPerBar),
    beat: beatIndex % beatsPerBar,
  };
  const label = labelPattern.replace(PLACEHOLDER_PATTERN, (_match, name: keyof typeof indexes) =>
    String(indexes[name] + 1),
  );
  return truncateText(label, MAX_TEXT_LENGTHS.markerText).trimEnd();
}
