import range from 'lodash/range';

import type { BeatGroup, Column, Exposure, Marker, Project, Scene } from '@/domain/records';
import {
  assembleSheet,
  getColumnExposures,
  type ProjectContents,
  type Sheet,
} from '@/domain/sheet';
import { findExposuresAtFrame, getLastExposedFrame } from '@/domain/sheetQueries';

import {
  createBeatGroup,
  createColumn,
  createExposure,
  createMarker,
  createProject,
  createScene,
  TIMESTAMP,
} from './builders';

interface ColumnOptions extends Partial<Column> {
  /** One symbol per frame, such as `1 1 2 2 . 3`. Equal neighbours form one exposure; `.` is empty. */
  timing?: string;
  exposures?: Partial<Exposure>[];
}

export interface SheetOptions extends Partial<Scene> {
  columns?: ColumnOptions[];
  markers?: Partial<Marker>[];
  beatGroups?: Partial<BeatGroup>[];
}

function parseTiming(timing: string) {
  const symbols = timing.split(' ').filter(Boolean);
  const exposures = [];
  symbols.forEach((label, index) => {
    if (label === '.') return;
    if (label === symbols[index - 1]) exposures.at(-1).length += 1;
    else exposures.push({ label, startFrame: index + 1, length: 1 });
  });
  return exposures;
}

export function createSheet({
  columns = [],
  markers = [],
  beatGroups = [],
  ...sceneFields
}: SheetOptions = {}): Sheet {
  const scene = createScene(sceneFields);
  const sceneId = scene.id;
  const columnContents = columns.map(({ timing = '', exposures = [], ...fields }, order) => {
    const column = createColumn({ sceneId, order, ...fields });
    return {
      column,
      exposures: [...parseTiming(timing), ...exposures].map((exposure) =>
        createExposure({ ...exposure, columnId: column.id }),
      ),
    };
  });
  return assembleSheet({
    scene,
    columns: columnContents.map(({ column }) => column),
    exposures: columnContents.flatMap(({ exposures }) => exposures),
    markers: markers.map((marker) => createMarker({ ...marker, sceneId })),
    beatGroups: beatGroups.map((group) => createBeatGroup({ ...group, sceneId })),
  });
}

export function createProjectContents(
  scenes: SheetOptions[],
  projectFields: Partial<Project> = {},
): ProjectContents {
  const project = createProject(projectFields);
  return {
    project,
    sheets: scenes.map((scene, order) => createSheet({ order, ...scene, projectId: project.id })),
  };
}

/** Writes a column in the notation of `timing`. Overlapping labels are joined with `/`. */
export function formatTiming(sheet: Sheet, columnIndex = 0) {
  const exposures = getColumnExposures(sheet, sheet.columns[columnIndex].id);
  return range(1, getLastExposedFrame(exposures) + 1)
    .map(
      (frame) =>
        findExposuresAtFrame(exposures, frame)
          .map(({ label }) => label)
          .join('/') || '.',
    )
    .join(' ');
}

/** Builds the mutable JSON of a backup file, independently of the app's serializer. */
export function createBackupJson(projects: readonly ProjectContents[]) {
  const backup = {
    formatVersion: 1,
    exportedAt: TIMESTAMP,
    projects: projects.map(({ project, sheets }) => ({
      ...project,
      scenes: sheets.map((sheet) => ({
        ...sheet.scene,
        columns: sheet.columns.map((column) => ({
          ...column,
          exposures: getColumnExposures(sheet, column.id),
        })),
        markers: sheet.markers,
        beatGroups: sheet.beatGroups,
      })),
    })),
  };
  return JSON.parse(JSON.stringify(backup));
}
