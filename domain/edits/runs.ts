import range from 'lodash/range';

import type { ChangeSet } from '@/domain/changeSet';
import { countFrames, type FrameRange, getFrameRange } from '@/domain/frameRange';
import { assertWithinLimit } from '@/domain/limits';
import type { Exposure, IdGenerator } from '@/domain/records';
import type { Sheet } from '@/domain/sheet';
import { assertEntryCapacity } from '@/domain/sheetLimits';

import { findCollisions, overwriteExposures, type OverwriteTarget } from './overwriteExposures';
import { getPatternIndex, type Repeat } from './repeatPattern';

export const RUN_STEPS = [1, 2, 3] as const;
export type RunStep = (typeof RUN_STEPS)[number];

export interface RunInput {
  columnId: string;
  startFrame: number;
  drawingCount: number;
  firstNumber: number;
  /** Frames per drawing. */
  step: RunStep;
  labelPrefix: string;
  repeat?: Repeat;
}

export function getRunRange({ startFrame, drawingCount, step, repeat }: RunInput): FrameRange {
  return repeat
    ? { startFrame, endFrame: repeat.endFrame }
    : getFrameRange({ startFrame, length: drawingCount * step });
}

export function getRunTarget(input: RunInput): OverwriteTarget {
  return { columnId: input.columnId, range: getRunRange(input) };
}

export function countRunExposures(input: RunInput): number {
  return Math.ceil(countFrames(getRunRange(input)) / input.step);
}

export function getRunLabel(input: RunInput, exposureIndex: number): string {
  const drawingIndex = input.repeat
    ? getPatternIndex(exposureIndex, input.drawingCount, input.repeat.mode)
    : exposureIndex;
  return `${input.labelPrefix}${input.firstNumber + drawingIndex}`;
}

/**
 * Writes consecutively numbered drawings, overwriting the frames that they land on. A repeat cuts
 * its last exposure short at `repeat.endFrame`.
 *
 *     before  . . . . . . .
 *     after   1 1 2 2 1 1 2    (2 drawings on 2s, looped until frame 7)
 */
export function saveRun(sheet: Sheet, input: RunInput, createId: IdGenerator): ChangeSet {
  const target = getRunTarget(input);
  const exposureCount = countRunExposures(input);
  assertWithinLimit('endFrame', target.range.endFrame);
  assertEntryCapacity(sheet, exposureCount - findCollisions(sheet, target).length);

  const runId = createId();
  const exposures = range(exposureCount).map((exposureIndex): Exposure => {
    const startFrame = input.startFrame + exposureIndex * input.step;
    return {
      id: createId(),
      columnId: input.columnId,
      startFrame,
      length: Math.min(input.step, target.range.endFrame - startFrame + 1),
      label: getRunLabel(input, exposureIndex),
      source: 'run',
      runId,
    };
  });
  return overwriteExposures(sheet, target, exposures, createId);
}
