import * as fc from 'fast-check';

import { BLANK_LABEL } from '@/domain/labels';
import {
  BEATS_PER_BAR_BOUNDS,
  BPM_BOUNDS,
  LONG_HOLD_THRESHOLD_BOUNDS,
  MAX_TEXT_LENGTHS,
} from '@/domain/limits';
import { COLUMN_TYPES, EXPOSURE_SOURCES, FRAME_RATES, MARKER_KINDS } from '@/domain/records';
import { truncateText } from '@/domain/text';

import { createId } from './builders';
import { createProjectContents } from './sheetBuilders';

const SPECIAL_TEXTS = [
  BLANK_LABEL,
  '1',
  '001',
  '1E3',
  'A1',
  '__proto__',
  '=1+1',
  '<a>&"\\,',
  'セル',
];

function createTextArbitrary(maxLength: number, separator = ' ') {
  const randomText = fc
    .array(fc.string({ unit: 'grapheme' }), { minLength: 1, maxLength: 3 })
    .map((parts) => truncateText(parts.join(separator), maxLength).trim())
    .filter((text) => text !== '');
  return fc.oneof(fc.constantFrom(...SPECIAL_TEXTS), randomText);
}

const frameArbitrary = fc.integer({ min: 1, max: 120 });
const labelArbitrary = createTextArbitrary(MAX_TEXT_LENGTHS.label);
const timestampArbitrary = fc
  .date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const exposureArbitrary = fc.record({
  startFrame: frameArbitrary,
  length: frameArbitrary,
  label: labelArbitrary,
  source: fc.constantFrom(...EXPOSURE_SOURCES),
  runId: fc.constantFrom(null, createId(), createId()),
});

const columnArbitrary = fc.record({
  type: fc.constantFrom(...COLUMN_TYPES),
  name: createTextArbitrary(MAX_TEXT_LENGTHS.columnName),
  colour: fc.stringMatching(/^#[0-9a-f]{6}$/),
  keyLabels: fc.uniqueArray(labelArbitrary, { maxLength: 3 }),
  breakdownLabels: fc.uniqueArray(labelArbitrary, { maxLength: 3 }),
  exposures: fc.array(exposureArbitrary, { maxLength: 6 }),
});

const markerArbitrary = fc.record({
  kind: fc.constantFrom(...MARKER_KINDS),
  frame: frameArbitrary,
  length: frameArbitrary,
  text: createTextArbitrary(MAX_TEXT_LENGTHS.markerText, '\n'),
});

const beatGroupArbitrary = fc.record({
  bpm: fc
    .integer({ min: BPM_BOUNDS.min * 10, max: BPM_BOUNDS.max * 10 })
    .map((tenths) => tenths / 10),
  startFrame: frameArbitrary,
  endFrame: fc.integer({ min: 120, max: 240 }),
  labelPattern: createTextArbitrary(MAX_TEXT_LENGTHS.markerText),
  beatsPerBar: fc.integer(BEATS_PER_BAR_BOUNDS),
});

const sceneArbitrary = fc
  .record({
    name: createTextArbitrary(MAX_TEXT_LENGTHS.sceneName),
    lengthFrames: frameArbitrary,
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
    columns: fc.array(columnArbitrary, { maxLength: 4 }),
    markers: fc.array(markerArbitrary, { maxLength: 6 }),
    beatGroups: fc.array(beatGroupArbitrary, { maxLength: 2 }),
  })
  .map((scene) => {
    const beatGroups = scene.beatGroups.map((group) => ({ ...group, id: createId() }));
    const beats = beatGroups.map(({ id, startFrame }) => ({
      kind: 'beat',
      frame: startFrame,
      beatGroupId: id,
    }));
    return { ...scene, beatGroups, markers: [...scene.markers, ...beats] };
  });

/** Valid projects, including overlaps, entries past a scene's end and text that needs escaping. */
export const projectArbitrary = fc
  .record({
    name: createTextArbitrary(MAX_TEXT_LENGTHS.projectName),
    fps: fc.constantFrom(...FRAME_RATES),
    longHoldThreshold: fc.integer(LONG_HOLD_THRESHOLD_BOUNDS),
    skipStaticColumns: fc.boolean(),
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
    scenes: fc.array(sceneArbitrary, { maxLength: 3 }),
  })
  .map(({ scenes, ...projectFields }) => createProjectContents(scenes, projectFields));
