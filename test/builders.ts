import type { BeatGroup, Column, Exposure, Marker, Project, Scene } from '@/domain/records';

export const TIMESTAMP = '2027-01-08T09:00:00.000Z';

let lastIdNumber = 0;

/** Returns a UUID that is unique within the process. */
export function createId() {
  lastIdNumber += 1;
  return `00000000-0000-4000-8000-${lastIdNumber.toString(16).padStart(12, '0')}`;
}

/** A `ProgressReporter` for tests that do not observe progress. */
export const ignoreProgress = () => Promise.resolve();

export function createProject(fields: Partial<Project> = {}): Project {
  return {
    id: createId(),
    name: 'Fox and Lantern',
    fps: 24,
    longHoldThreshold: 24,
    skipStaticColumns: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

export function createScene(fields: Partial<Scene> = {}): Scene {
  return {
    id: createId(),
    projectId: createId(),
    name: 'The leap',
    lengthFrames: 96,
    order: 0,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

export function createColumn(fields: Partial<Column> = {}): Column {
  return {
    id: createId(),
    sceneId: createId(),
    type: 'character',
    name: 'Fox',
    colour: '#fe640b',
    order: 0,
    keyLabels: [],
    breakdownLabels: [],
    ...fields,
  };
}

export function createExposure(fields: Partial<Exposure> = {}): Exposure {
  return {
    id: createId(),
    columnId: createId(),
    startFrame: 1,
    length: 1,
    label: '1',
    source: 'hold',
    runId: null,
    ...fields,
  };
}

export function createMarker(fields: Partial<Marker> = {}): Marker {
  return {
    id: createId(),
    sceneId: createId(),
    kind: 'action',
    frame: 1,
    length: 1,
    text: 'Crouch',
    beatGroupId: null,
    ...fields,
  };
}

export function createBeatGroup(fields: Partial<BeatGroup> = {}): BeatGroup {
  return {
    id: createId(),
    sceneId: createId(),
    bpm: 120,
    startFrame: 1,
    endFrame: 96,
    labelPattern: 'Beat {n}',
    beatsPerBar: 4,
    ...fields,
  };
}
