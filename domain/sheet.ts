import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

import { type ChangeSet, listReplacedRecords, listWrittenRecords } from './changeSet';
import { compareBeatGroups, compareByOrder, compareExposures, compareMarkers } from './recordOrder';
import type { BeatGroup, Column, Exposure, Marker, Project, Scene } from './records';
import { applyRecordChanges } from './sortedRecords';

/** One scene with all of its records. Immutable; every array is sorted as in recordOrder.ts. */
export type Sheet = Readonly<{
  scene: Scene;
  columns: readonly Column[];
  exposuresByColumnId: ReadonlyMap<string, readonly Exposure[]>;
  markers: readonly Marker[];
  beatGroups: readonly BeatGroup[];
}>;

/** A project with sheets of its scenes, in scene order. */
export type ProjectContents = Readonly<{ project: Project; sheets: readonly Sheet[] }>;

interface SheetRecords {
  scene: Scene;
  columns: readonly Column[];
  exposures: readonly Exposure[];
  markers: readonly Marker[];
  beatGroups: readonly BeatGroup[];
}

const NO_EXPOSURES: readonly Exposure[] = [];

/** Builds a sheet from records in any order. */
export function assembleSheet({
  scene,
  columns,
  exposures,
  markers,
  beatGroups,
}: SheetRecords): Sheet {
  const exposureGroups = groupBy(exposures, (exposure) => exposure.columnId);
  return {
    scene,
    columns: [...columns].sort(compareByOrder),
    exposuresByColumnId: new Map(
      columns.map(({ id }) => [id, exposureGroups[id]?.sort(compareExposures) ?? NO_EXPOSURES]),
    ),
    markers: [...markers].sort(compareMarkers),
    beatGroups: [...beatGroups].sort(compareBeatGroups),
  };
}

export function getColumnExposures(sheet: Sheet, columnId: string): readonly Exposure[] {
  return sheet.exposuresByColumnId.get(columnId) ?? NO_EXPOSURES;
}

/** Returns every exposure of `sheet`, column by column. */
export function listExposures(sheet: Sheet): Exposure[] {
  return sheet.columns.flatMap((column) => getColumnExposures(sheet, column.id));
}

export function countExposures(sheet: Sheet): number {
  return sumBy(sheet.columns, (column) => getColumnExposures(sheet, column.id).length);
}

/** Returns the sheet after `changeSet`. Arrays that it does not change keep their identity. */
export function applyChangeSet(sheet: Sheet, changeSet: ChangeSet): Sheet {
  const columns = applyRecordChanges(sheet.columns, changeSet.columns, compareByOrder);
  const writtenGroups = groupBy(listWrittenRecords(changeSet.exposures), 'columnId');
  const replacedGroups = groupBy(listReplacedRecords(changeSet.exposures), 'columnId');
  const exposureEntries = columns.map(({ id }) => {
    const changes = { inserted: writtenGroups[id], deleted: replacedGroups[id] };
    return [
      id,
      applyRecordChanges(getColumnExposures(sheet, id), changes, compareExposures),
    ] as const;
  });
  return {
    scene:
      listWrittenRecords(changeSet.scenes).find(({ id }) => id === sheet.scene.id) ?? sheet.scene,
    columns,
    exposuresByColumnId: new Map(exposureEntries),
    markers: applyRecordChanges(sheet.markers, changeSet.markers, compareMarkers),
    beatGroups: applyRecordChanges(sheet.beatGroups, changeSet.beatGroups, compareBeatGroups),
  };
}
