import sortBy from 'lodash/sortBy';

import { findColumnExposures } from '@/domain/export/frameWalk';
import { BatchedArray } from '@/domain/export/lazyJson';
import { deferBatches } from '@/domain/export/lazyText';
import type { ProgressCounter } from '@/domain/export/progressCounter';
import { getSceneRange, getEndFrame } from '@/domain/frameRange';
import { BLANK_LABEL } from '@/domain/labels';
import type { Column, Exposure } from '@/domain/records';
import type { Sheet } from '@/domain/sheet';
import { createNumberedName } from '@/domain/uniqueNames';

import { assignCellValues } from './cellValues';
import { createFrameEntry, type Track } from './track';

const NULL_CELL = 'SYMBOL_NULL_CELL';

/** A label that is written as a different cell value. */
export interface LabelChange {
  sceneName: string;
  columnName: string;
  label: string;
  value: string;
}

interface CellTrack extends Track {
  labelChanges: LabelChange[];
}

type ChangePoint = Pick<Exposure, 'startFrame' | 'label'>;

/** Returns `exposures` with a blank at the start of each uncovered range and after the last one. */
function listChangePoints(exposures: readonly Exposure[], lengthFrames: number): ChangePoint[] {
  const changePoints: ChangePoint[] = [];
  let nextFrame = 1;
  for (const exposure of exposures) {
    if (exposure.startFrame > nextFrame)
      changePoints.push({ startFrame: nextFrame, label: BLANK_LABEL });
    changePoints.push(exposure);
    nextFrame = Math.min(getEndFrame(exposure), lengthFrames) + 1;
  }
  changePoints.push({ startFrame: nextFrame, label: BLANK_LABEL });
  return changePoints;
}

async function createCellTrack(
  sheet: Sheet,
  column: Column,
  name: string,
  advanceProgress: ProgressCounter,
): Promise<CellTrack> {
  const { scene } = sheet;
  const exposures = findColumnExposures(sheet, column, getSceneRange(scene));
  const labels = new Set(exposures.map(({ label }) => label));
  labels.delete(BLANK_LABEL);
  const valuesByLabel = await assignCellValues([...labels], advanceProgress);

  const batches = deferBatches(listChangePoints(exposures, scene.lengthFrames), (batch) =>
    batch.map(({ startFrame, label }) =>
      createFrameEntry(startFrame, [valuesByLabel.get(label) ?? NULL_CELL]),
    ),
  );
  const labelChanges: LabelChange[] = [];
  valuesByLabel.forEach((value, label) => {
    if (value !== label)
      labelChanges.push({ sceneName: scene.name, columnName: column.name, label, value });
  });
  return { name, frames: new BatchedArray(batches), labelChanges };
}

/** Returns one track per column. Backgrounds come first, because track 0 is the bottom layer. */
export async function createCellTracks(
  sheet: Sheet,
  advanceProgress: ProgressCounter,
): Promise<CellTrack[]> {
  const tracks: CellTrack[] = [];
  // Readers merge the drawings of tracks that have the same name.
  const usedNames = new Set<string>();
  for (const column of sortBy(sheet.columns, ({ type }) => type !== 'background')) {
    const name = createNumberedName(column.name, usedNames, Infinity);
    usedNames.add(name);
    tracks.push(await createCellTrack(sheet, column, name, advanceProgress));
  }
  return tracks;
}
