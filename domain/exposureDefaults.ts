import findLast from 'lodash/findLast';

import { BLANK_LABEL, incrementLabel } from './labels';
import type { Exposure } from './records';
import { countExposuresBefore } from './sheetQueries';

const DEFAULT_HOLD_LENGTH = 2;

/** Returns the label that follows the last drawing that starts before `frame`, or `1`. */
export function suggestLabel(exposures: readonly Exposure[], frame: number, step = 1): string {
  const earlierCount = countExposuresBefore(exposures, frame);
  const previous =
    earlierCount > 0 && findLast(exposures, ({ label }) => label !== BLANK_LABEL, earlierCount - 1);
  return previous ? incrementLabel(previous.label, step) : '1';
}

/** Returns the length of the exposure before the empty `frame`, cut to fit before the next one. */
export function suggestHoldLength(exposures: readonly Exposure[], frame: number): number {
  const nextIndex = countExposuresBefore(exposures, frame);
  const freeFrameCount = (exposures[nextIndex]?.startFrame ?? Infinity) - frame;
  return Math.min(exposures[nextIndex - 1]?.length ?? DEFAULT_HOLD_LENGTH, freeFrameCount);
}
