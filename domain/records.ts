export const FRAME_RATES = [12, 15, 24, 25, 30, 48, 60] as const;
export const COLUMN_TYPES = ['character', 'effects', 'camera', 'background', 'custom'] as const;
export const EXPOSURE_SOURCES = ['hold', 'run'] as const;
export const MARKER_KINDS = ['action', 'dialogue', 'sound', 'camera', 'beat', 'note'] as const;

export const DEFAULT_LONG_HOLD_THRESHOLD = 24;
export const DEFAULT_BEAT_LABEL_PATTERN = 'Beat {n}';
export const DEFAULT_BEATS_PER_BAR = 4;

export type FrameRate = (typeof FRAME_RATES)[number];
export type ColumnType = (typeof COLUMN_TYPES)[number];
export type MarkerKind = (typeof MARKER_KINDS)[number];

/** Returns a new UUID. */
export type IdGenerator = () => string;

export type Project = Readonly<{
  id: string;
  name: string;
  fps: FrameRate;
  longHoldThreshold: number;
  /** When true, columns with exactly one exposure produce no long-hold diagnostic. */
  skipStaticColumns: boolean;
  createdAt: string;
  updatedAt: string;
}>;

export type Scene = Readonly<{
  id: string;
  projectId: string;
  name: string;
  lengthFrames: number;
  order: number;
  createdAt: string;
  updatedAt: string;
}>;

export type Column = Readonly<{
  id: string;
  sceneId: string;
  type: ColumnType;
  name: string;
  /** Lower-case hex colour, as shown in the light theme. */
  colour: string;
  order: number;
  keyLabels: readonly string[];
  breakdownLabels: readonly string[];
}>;

export type Exposure = Readonly<{
  id: string;
  columnId: string;
  startFrame: number;
  length: number;
  label: string;
  source: (typeof EXPOSURE_SOURCES)[number];
  runId: string | null;
}>;

export type Marker = Readonly<{
  id: string;
  sceneId: string;
  kind: MarkerKind;
  frame: number;
  length: number;
  text: string;
  beatGroupId: string | null;
}>;

export type BeatGroup = Readonly<{
  id: string;
  sceneId: string;
  bpm: number;
  startFrame: number;
  endFrame: number;
  labelPattern: string;
  beatsPerBar: number;
}>;

export interface RecordByTable {
  projects: Project;
  scenes: Scene;
  columns: Column;
  beatGroups: BeatGroup;
  exposures: Exposure;
  markers: Marker;
}

export type TableName = keyof RecordByTable;

/** Every table, each after the tables that it references. */
export const TABLE_NAMES: readonly TableName[] = [
  'projects',
  'scenes',
  'columns',
  'beatGroups',
  'exposures',
  'markers',
];

/** The field in which each child record stores the id of its parent. */
export const PARENT_ID_FIELDS = {
  scenes: 'projectId',
  columns: 'sceneId',
  beatGroups: 'sceneId',
  exposures: 'columnId',
  markers: 'sceneId',
} as const;

export type ChildTableName = keyof typeof PARENT_ID_FIELDS;

/** Returns the record whose id is `id`, or throws if `records` has none. */
export function getRecordById<T extends { id: string }>(records: readonly T[], id: string): T {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new Error(`records has no element with id ${id}`);
  return record;
}
