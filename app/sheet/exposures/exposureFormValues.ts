import type { RepeatMode } from '@/domain/edits/repeatPattern';
import type { RunStep } from '@/domain/edits/runs';
import { suggestHoldLength, suggestLabel } from '@/domain/exposureDefaults';
import { type DrawingMark, splitLabel } from '@/domain/labels';
import type { Exposure } from '@/domain/records';
import { findTopExposure } from '@/domain/sheetQueries';

const DEFAULT_DRAWING_COUNT = 4;

export interface ExposureFormValues {
  mode: 'hold' | 'run';
  startFrame: string;
  label: string;
  length: string;
  /** Undefined until the user picks one, so that it follows the label's current mark. */
  mark?: DrawingMark;
  drawingCount: string;
  firstNumber: string;
  step: RunStep;
  labelPrefix: string;
  repeatMode: RepeatMode | 'off';
  endFrame: string;
}

/** Fills the form from the exposure at `frame`, or with the column's next drawing if there is none. */
export function getInitialExposureValues(
  exposures: readonly Exposure[],
  frame: number,
  step: RunStep,
): ExposureFormValues {
  const exposure = findTopExposure(exposures, frame);
  const label = exposure?.label ?? suggestLabel(exposures, frame);
  const { prefix = '', digits = '1' } = splitLabel(label) ?? {};
  return {
    mode: 'hold',
    startFrame: String(exposure?.startFrame ?? frame),
    label,
    length: String(exposure?.length ?? suggestHoldLength(exposures, frame)),
    drawingCount: String(DEFAULT_DRAWING_COUNT),
    firstNumber: String(Number(digits)),
    step,
    labelPrefix: prefix,
    repeatMode: 'off',
    endFrame: '',
  };
}
