import { array, boolean, object, string } from 'yup';

import {
  DEFAULT_BEAT_LABEL_PATTERN,
  DEFAULT_BEATS_PER_BAR,
  DEFAULT_LONG_HOLD_THRESHOLD,
} from '@/domain/records';
import { createIntegerSchema } from '@/domain/schemas/baseSchemas';
import * as fields from '@/domain/schemas/fieldSchemas';

const ID_MESSAGE = 'An ID isn’t a valid UUID.';
const uuidSchema = string()
  .typeError(ID_MESSAGE)
  .transform((id: unknown) => (typeof id === 'string' ? id.toLowerCase() : id))
  .matches(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, ID_MESSAGE);
const idSchema = uuidSchema.required('An ID is missing.');
const nullableIdSchema = uuidSchema.nullable().default(null);

const TIMESTAMP_MESSAGE = 'A date must look like 2027-01-08T09:00:00Z.';
const timestampSchema = string()
  .typeError(TIMESTAMP_MESSAGE)
  .required('A date is missing.')
  .datetime({ allowOffset: true, message: TIMESTAMP_MESSAGE })
  .test('parsable', TIMESTAMP_MESSAGE, (timestamp) => !Number.isNaN(Date.parse(timestamp)));

const orderSchema = createIntegerSchema('The position in the list', { min: -1e9, max: 1e9 });

const LABEL_LIST_MESSAGE = 'Key and breakdown drawings must be a list of labels.';
const labelListSchema = array(fields.labelSchema)
  .typeError(LABEL_LIST_MESSAGE)
  .nonNullable(LABEL_LIST_MESSAGE)
  .default([]);

const SKIP_MESSAGE = '“Skip still columns” must be true or false.';

export const headerSchema = object({ exportedAt: timestampSchema });

export const projectSchema = object({
  id: idSchema,
  name: fields.projectNameSchema,
  fps: fields.fpsSchema,
  longHoldThreshold: fields.longHoldThresholdSchema.default(DEFAULT_LONG_HOLD_THRESHOLD),
  skipStaticColumns: boolean().typeError(SKIP_MESSAGE).nonNullable(SKIP_MESSAGE).default(false),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const sceneSchema = object({
  id: idSchema,
  projectId: idSchema,
  name: fields.sceneNameSchema,
  lengthFrames: fields.createSceneLengthSchema(),
  order: orderSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const columnSchema = object({
  id: idSchema,
  sceneId: idSchema,
  type: fields.columnTypeSchema,
  name: fields.columnNameSchema.required('A column needs a name.'),
  colour: fields.colourSchema,
  order: orderSchema,
  keyLabels: labelListSchema,
  breakdownLabels: labelListSchema,
});

export const exposureSchema = object({
  id: idSchema,
  columnId: idSchema,
  startFrame: fields.startFrameSchema,
  length: fields.createExposureLengthSchema(),
  label: fields.labelSchema,
  source: fields.exposureSourceSchema,
  runId: nullableIdSchema,
});

export const markerSchema = object({
  id: idSchema,
  sceneId: idSchema,
  kind: fields.markerKindSchema,
  frame: fields.frameSchema,
  length: fields.createMarkerLengthSchema().default(1),
  text: fields.markerTextSchema,
  beatGroupId: nullableIdSchema,
});

export const beatGroupSchema = object({
  id: idSchema,
  sceneId: idSchema,
  bpm: fields.bpmSchema,
  startFrame: fields.startFrameSchema,
  endFrame: fields.endFrameSchema,
  labelPattern: fields.beatLabelPatternSchema.default(DEFAULT_BEAT_LABEL_PATTERN),
  beatsPerBar: fields.beatsPerBarSchema.default(DEFAULT_BEATS_PER_BAR),
});
