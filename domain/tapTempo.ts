import clamp from 'lodash/clamp';
import round from 'lodash/round';

import { BPM_BOUNDS } from './limits';

const MS_PER_MINUTE = 60_000;
const MAX_TAP_COUNT = 12;
/** A longer pause than one beat at the lowest tempo starts a new measurement. */
const TAP_TIMEOUT_MS = MS_PER_MINUTE / BPM_BOUNDS.min;

/** Returns the tap times, in milliseconds, that count after a tap at `time`. */
export function recordTap(tapTimes: readonly number[], time: number): number[] {
  const hasTimedOut = time - (tapTimes.at(-1) ?? time) > TAP_TIMEOUT_MS;
  return hasTimedOut ? [time] : [...tapTimes, time].slice(-MAX_TAP_COUNT);
}

/** Returns the mean tempo of `tapTimes` as a valid BPM, or null for fewer than two taps. */
export function estimateBpm(tapTimes: readonly number[]): number | null {
  const durationMs = (tapTimes.at(-1) ?? 0) - (tapTimes[0] ?? 0);
  if (durationMs === 0) return null;
  return clamp(
    round((MS_PER_MINUTE * (tapTimes.length - 1)) / durationMs, 1),
    BPM_BOUNDS.min,
    BPM_BOUNDS.max,
  );
}
