// The rules of each record field, shared by the forms and by backup validation.
import { type NumberSchema, string, type StringSchema } from 'yup';

import { LIMIT_MESSAGES } from '@/domain/limitMessages';
import {
  BEATS_PER_BAR_BOUNDS,
  BPM_BOUNDS,
  LIMITS,
  LONG_HOLD_THRESHOLD_BOUNDS,
  MAX_TEXT_LENGTHS,
} from '@/domain/limits';
import {
  COLUMN_TYPES,
  EXPOSURE_SOURCES,
  FRAME_RATES,
  type FrameRate,
  MARKER_KINDS,
} from '@/domain/records';
import { formatList } from '@/domain/text';

import {
  type Bounds,
  createIntegerSchema,
  createNumberSchema,
  createTextSchema,
  formatUnvalidatedText,
} from './baseSchemas';
import { parseDecimal, parseFrameCount, parseInteger } from './numberParsing';

export const FRAME_BOUNDS: Bounds = { min: 1, max: LIMITS.endFrame };

const MAX_QUOTED_VALUE_LENGTH = 40;

/** Uses `test`, because yup's `oneOf` also runs on a value that has failed the type check. */
function createEnumSchema<Value extends string>(
  subject: string,
  values: readonly Value[],
): StringSchema<Value> {
  const advice = `Use ${formatList(values, 'or')}.`;
  return string<Value>()
    .typeError(`${subject} must be text. ${advice}`)
    .required(`${subject} is missing. ${advice}`)
    .test(
      'supported-value',
      ({ value }) =>
        `${subject} “${formatUnvalidatedText(String(value), MAX_QUOTED_VALUE_LENGTH)}” isn’t supported. ${advice}`,
      (value) => !value || values.includes(value),
    );
}

/** A number of frames. With `fps`, text in seconds+frames notation is accepted too. */
export function createFrameCountSchema(subject: string, fps?: number): NumberSchema<number> {
  const typeMessage = fps
    ? 'Enter whole frames, or seconds+frames like 3+12.'
    : `${subject} must last a whole number of frames.`;
  return createNumberSchema(
    (text) => (fps ? parseFrameCount(text, fps) : parseInteger(text)),
    typeMessage,
  )
    .required(`${subject} needs a length.`)
    .integer(typeMessage)
    .min(1, `${subject} needs at least 1 frame.`);
}

export function createSceneLengthSchema(fps?: number): NumberSchema<number> {
  return createFrameCountSchema('A scene', fps).max(
    LIMITS.sceneLengthFrames,
    LIMIT_MESSAGES.sceneLengthFrames,
  );
}

/** The length of an entry whose first frame is in the sibling field `startFieldName`. */
function createEntryLengthSchema(
  subject: string,
  startFieldName: string,
  fps?: number,
): NumberSchema<number> {
  return createFrameCountSchema(subject, fps)
    .meta({ siblingName: startFieldName })
    .test('end-frame', LIMIT_MESSAGES.endFrame, (length, context) => {
      const startFrame = (context.parent as Record<string, unknown> | undefined)?.[startFieldName];
      const isPastLimit =
        typeof startFrame === 'number' && startFrame + length - 1 > LIMITS.endFrame;
      return !isPastLimit;
    });
}

export function createExposureLengthSchema(fps?: number): NumberSchema<number> {
  return createEntryLengthSchema('A drawing', 'startFrame', fps);
}

export function createMarkerLengthSchema(fps?: number): NumberSchema<number> {
  return createEntryLengthSchema('A marker', 'frame', fps);
}

export const projectNameSchema = createTextSchema(
  'A project name',
  MAX_TEXT_LENGTHS.projectName,
).required('A project needs a name.');

export const fpsSchema = createNumberSchema<FrameRate>(
  parseInteger,
  'The frame rate must be a whole number.',
)
  .required('A project needs a frame rate.')
  .test(
    'supported-value',
    ({ value }) => `Frame rate ${value} isn’t supported. Use ${formatList(FRAME_RATES, 'or')}.`,
    (fps) => FRAME_RATES.includes(fps),
  );

export const longHoldThresholdSchema = createIntegerSchema(
  'The long-hold threshold',
  LONG_HOLD_THRESHOLD_BOUNDS,
);

export const sceneNameSchema = createTextSchema(
  'A scene name',
  MAX_TEXT_LENGTHS.sceneName,
).required('A scene needs a name.');

export const columnTypeSchema = createEnumSchema('Column type', COLUMN_TYPES);

/** Optional, because the column form substitutes a default name. */
export const columnNameSchema = createTextSchema('A column name', MAX_TEXT_LENGTHS.columnName);

const COLOUR_MESSAGE = 'A column needs a hex colour such as #fe640b.';
export const colourSchema = string()
  .typeError(COLOUR_MESSAGE)
  .transform((colour: unknown) =>
    typeof colour === 'string' ? colour.trim().toLowerCase() : colour,
  )
  .required(COLOUR_MESSAGE)
  .matches(/^#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$/, COLOUR_MESSAGE);

export const labelSchema = createTextSchema('A label', MAX_TEXT_LENGTHS.label).required(
  'A drawing needs a label.',
);

export const exposureSourceSchema = createEnumSchema('Exposure source', EXPOSURE_SOURCES);

export const frameSchema = createIntegerSchema('The frame', FRAME_BOUNDS);
export const startFrameSchema = createIntegerSchema('The start frame', FRAME_BOUNDS);

/** An end frame that is not before the sibling field `startFrame`. */
export const endFrameSchema = createIntegerSchema('The end frame', FRAME_BOUNDS)
  .meta({ siblingName: 'startFrame' })
  .test(
    'not-before-start',
    'The end frame can’t be before the start frame.',
    (endFrame, context) => {
      const { startFrame } = context.parent as { startFrame?: unknown };
      const isBeforeStart = typeof startFrame === 'number' && endFrame < startFrame;
      return !isBeforeStart;
    },
  );

export const markerKindSchema = createEnumSchema('Marker kind', MARKER_KINDS);

export const markerTextSchema = createTextSchema('Marker text', MAX_TEXT_LENGTHS.markerText, {
  isMultiline: true,
}).required('A marker needs some text.');

const BPM_BOUNDS_MESSAGE = `BPM must be from ${BPM_BOUNDS.min} to ${BPM_BOUNDS.max}.`;
export const bpmSchema = createNumberSchema(
  parseDecimal,
  'BPM must be a number such as 120 or 120.5.',
)
  .required('Beats need a BPM.')
  .min(BPM_BOUNDS.min, BPM_BOUNDS_MESSAGE)
  .max(BPM_BOUNDS.max, BPM_BOUNDS_MESSAGE)
  .test(
    'one-decimal-place',
    'BPM can have at most 1 decimal place.',
    (bpm) => Math.round(bpm * 10) / 10 === bpm,
  );

export const beatLabelPatternSchema = createTextSchema(
  'A label pattern',
  MAX_TEXT_LENGTHS.markerText,
).required('Beats need a label pattern.');

export const beatsPerBarSchema = createIntegerSchema('Beats per bar', BEATS_PER_BAR_BOUNDS);
