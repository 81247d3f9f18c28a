import { type InferType, lazy, mixed, object, string } from 'yup';

import { REPEAT_MODES } from '@/domain/edits/repeatPattern';
import { RUN_STEPS, type RunInput, type RunStep } from '@/domain/edits/runs';
import { getEndFrame } from '@/domain/frameRange';
import { DRAWING_MARKS } from '@/domain/labels';
import { LIMIT_MESSAGES } from '@/domain/limitMessages';
import { LIMITS, MAX_TEXT_LENGTHS } from '@/domain/limits';
import { type Bounds, createIntegerSchema, createTextSchema } from '@/domain/schemas/baseSchemas';
import {
  createExposureLengthSchema,
  endFrameSchema,
  labelSchema,
  startFrameSchema,
} from '@/domain/schemas/fieldSchemas';

import type { ExposureFormValues } from './exposureFormValues';

export const DRAWING_COUNT_BOUNDS: Bounds = { min: 1, max: LIMITS.entriesPerScene };
export const FIRST_NUMBER_BOUNDS: Bounds = { min: 0, max: 999_999_999 };

const holdSchema = object({
  mode: string<'hold'>().defined(),
  label: labelSchema,
  startFrame: startFrameSchema,
  length: createExposureLengthSchema(),
  mark: string().oneOf(DRAWING_MARKS),
});

const singleRunSchema = object({
  mode: string<'run'>().defined(),
  startFrame: startFrameSchema,
  drawingCount: createIntegerSchema('The number of drawings', DRAWING_COUNT_BOUNDS).test(
    'end-frame',
    LIMIT_MESSAGES.endFrame,
    (drawingCount, context) => {
      const { startFrame, step } = context.parent as RunInput;
      const isPastLimit =
        getEndFrame({ startFrame, length: drawingCount * step }) > LIMITS.endFrame;
      return !isPastLimit;
    },
  ),
  firstNumber: createIntegerSchema('The first number', FIRST_NUMBER_BOUNDS),
  step: mixed<RunStep>().oneOf(RUN_STEPS).defined(),
  labelPrefix: createTextSchema('A prefix', MAX_TEXT_LENGTHS.label - 1)
    .default('')
    .test(
      'label-length',
      `A prefix and its number can have at most ${MAX_TEXT_LENGTHS.label} characters.`,
      (labelPrefix, context) => {
        const { firstNumber, drawingCount } = context.parent as RunInput;
        return `${labelPrefix}${firstNumber + drawingCount - 1}`.length <= MAX_TEXT_LENGTHS.label;
      },
    ),
  repeatMode: string<'off'>().defined(),
});

const repeatedRunSchema = singleRunSchema.shape({
  repeatMode: string().oneOf(REPEAT_MODES).defined(),
  endFrame: endFrameSchema,
});

type RunFormInput = InferType<typeof singleRunSchema> | InferType<typeof repeatedRunSchema>;
export type ExposureFormInput = InferType<typeof holdSchema> | RunFormInput;

/** Validates only the fields that the current mode shows. */
export function createExposureFormSchema(
  fps: number,
  sceneLengthFrames: number,
): { validateSync: (values: unknown) => ExposureFormInput } {
  return lazy(({ mode, repeatMode }: ExposureFormValues) => {
    if (mode === 'hold') return holdSchema.shape({ length: createExposureLengthSchema(fps) });
    if (repeatMode === 'off') return singleRunSchema;
    return repeatedRunSchema.shape({ endFrame: endFrameSchema.default(sceneLengthFrames) });
  });
}

export function buildRunInput(input: RunFormInput, columnId: string): RunInput {
  const { startFrame, drawingCount, firstNumber, step, labelPrefix } = input;
  const repeat =
    input.repeatMode === 'off' ? undefined : { mode: input.repeatMode, endFrame: input.endFrame };
  return { columnId, startFrame, drawingCount, firstNumber, step, labelPrefix, repeat };
}
