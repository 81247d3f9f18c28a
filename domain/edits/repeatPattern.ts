export const REPEAT_MODES = ['loop', 'pingPong'] as const;
export type RepeatMode = (typeof REPEAT_MODES)[number];

export interface Repeat {
  mode: RepeatMode;
  endFrame: number;
}

/**
 * Returns which element of a pattern with `patternLength` elements is shown at `sequenceIndex`.
 *
 *     loop      0 1 2 0 1 2 0
 *     pingPong  0 1 2 1 0 1 2    (the turning elements are not doubled)
 */
export function getPatternIndex(
  sequenceIndex: number,
  patternLength: number,
  mode: RepeatMode,
): number {
  if (mode === 'loop' || patternLength === 1) return sequenceIndex % patternLength;
  const period = 2 * (patternLength - 1);
  const phase = sequenceIndex % period;
  return Math.min(phase, period - phase);
}
