import union from 'lodash/union';
import without from 'lodash/without';

import { type ChangeSet, type RecordChanges, updateRecord } from '@/domain/changeSet';
import { getFrameRange } from '@/domain/frameRange';
import type { DrawingMark } from '@/domain/labels';
import { type Column, type Exposure, getRecordById, type IdGenerator } from '@/domain/records';
import { getColumnExposures, type Sheet } from '@/domain/sheet';

import { overwriteExposures, type OverwriteTarget } from './overwriteExposures';

export interface HoldInput {
  columnId: string;
  /** The exposure to edit; omitted for a new one. */
  exposureId?: string;
  label: string;
  startFrame: number;
  length: number;
  /** The mark for every use of `label` in the column; omitted to keep the current one. */
  mark?: DrawingMark;
}

function setDrawingMark(column: Column, label: string, mark: DrawingMark): RecordChanges<Column> {
  const setMembership = (labels: readonly string[], isMember: boolean): string[] =>
    isMember ? union(labels, [label]) : without(labels, label);
  return updateRecord(column, {
    keyLabels: setMembership(column.keyLabels, mark === 'key'),
    breakdownLabels: setMembership(column.breakdownLabels, mark === 'breakdown'),
  });
}

export function getHoldTarget(sheet: Sheet, input: HoldInput): OverwriteTarget {
  const { columnId, exposureId } = input;
  const editedExposure =
    exposureId === undefined
      ? undefined
      : getRecordById(getColumnExposures(sheet, columnId), exposureId);
  return { columnId, range: getFrameRange(input), editedExposure };
}

/**
 * Adds or edits one exposure, overwriting the frames that it lands on.
 *
 *     before  1 1 . . .
 *     after   1 1 A A A    (A from frame 3 for 3 frames)
 */
export function saveHold(sheet: Sheet, input: HoldInput, createId: IdGenerator): ChangeSet {
  const { columnId, label, startFrame, length, mark } = input;
  const target = getHoldTarget(sheet, input);
  const exposure: Exposure = target.editedExposure
    ? { ...target.editedExposure, startFrame, length, label }
    : { id: createId(), columnId, startFrame, length, label, source: 'hold', runId: null };
  return {
    ...overwriteExposures(sheet, target, [exposure], createId),
    columns: mark && setDrawingMark(getRecordById(sheet.columns, columnId), label, mark),
  };
}

/**
 * Deletes one exposure and leaves its frames empty.
 *
 *     before  1 1 2 2 3 3
 *     after   1 1 . . 3 3
 */
export function deleteExposure(
  sheet: Sheet,
  { id, columnId }: Pick<Exposure, 'id' | 'columnId'>,
): ChangeSet {
  return { exposures: { deleted: [getRecordById(getColumnExposures(sheet, columnId), id)] } };
}
