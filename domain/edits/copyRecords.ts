import memoize from 'lodash/memoize';

import type { ChangeSet } from '@/domain/changeSet';
import type { Exposure, IdGenerator } from '@/domain/records';
import { assembleSheet, listExposures, type ProjectContents, type Sheet } from '@/domain/sheet';

/** Returns the new id of an old id; the same old id always gives the same new id. */
type IdMapper = (oldId: string) => string;

export function createIdMapper(createId: IdGenerator): IdMapper {
  return memoize<IdMapper>(() => createId());
}

/** Nothing references an exposure, so its id is not added to the map. */
export function copyExposures(
  exposures: readonly Exposure[],
  mapId: IdMapper,
  createId: IdGenerator,
): Exposure[] {
  return exposures.map((exposure) => ({
    ...exposure,
    id: createId(),
    columnId: mapId(exposure.columnId),
    runId: exposure.runId && mapId(exposure.runId),
  }));
}

/** Copies `sheet` into the project `projectId`, giving every record a new id. */
export function copySheet(
  sheet: Sheet,
  projectId: string,
  mapId: IdMapper,
  createId: IdGenerator,
): Sheet {
  const sceneId = mapId(sheet.scene.id);
  return assembleSheet({
    scene: { ...sheet.scene, id: sceneId, projectId },
    columns: sheet.columns.map((column) => ({ ...column, id: mapId(column.id), sceneId })),
    exposures: copyExposures(listExposures(sheet), mapId, createId),
    beatGroups: sheet.beatGroups.map((group) => ({ ...group, id: mapId(group.id), sceneId })),
    markers: sheet.markers.map((marker) => ({
      ...marker,
      id: mapId(marker.id),
      sceneId,
      beatGroupId: marker.beatGroupId && mapId(marker.beatGroupId),
    })),
  });
}

/** Inserts every record of `sheets`. */
export function insertSheets(sheets: readonly Sheet[]): ChangeSet {
  return {
    scenes: { inserted: sheets.map((sheet) => sheet.scene) },
    columns: { inserted: sheets.flatMap((sheet) => sheet.columns) },
    beatGroups: { inserted: sheets.flatMap((sheet) => sheet.beatGroups) },
    exposures: { inserted: sheets.flatMap(listExposures) },
    markers: { inserted: sheets.flatMap((sheet) => sheet.markers) },
  };
}

/** Inserts every record of `projects`. */
export function insertProjects(projects: readonly ProjectContents[]): ChangeSet {
  return {
    projects: { inserted: projects.map(({ project }) => project) },
    ...insertSheets(projects.flatMap(({ sheets }) => sheets)),
  };
}
