import { type ChangeSet, listWrittenRecords, type RecordChanges } from './changeSet';
import { getEndFrame, getMarkerEndFrame } from './frameRange';
import { assertWithinLimit } from './limits';
import { countExposures, type Sheet } from './sheet';

function countNetInserts({ inserted = [], deleted = [] }: RecordChanges<unknown> = {}): number {
  return inserted.length - deleted.length;
}

/** Throws a `LimitError` if `sheet` cannot take `addedCount` more exposures or markers. */
export function assertEntryCapacity(sheet: Sheet, addedCount: number): void {
  assertWithinLimit('entriesPerScene', countExposures(sheet) + sheet.markers.length + addedCount);
}

/** Throws a `LimitError` if applying `changeSet` would take `sheet` past a limit. */
export function assertSheetLimits(sheet: Sheet, changeSet: ChangeSet): void {
  assertWithinLimit('columnsPerScene', sheet.columns.length + countNetInserts(changeSet.columns));
  assertEntryCapacity(
    sheet,
    countNetInserts(changeSet.exposures) + countNetInserts(changeSet.markers),
  );
  for (const scene of listWrittenRecords(changeSet.scenes)) {
    assertWithinLimit('sceneLengthFrames', scene.lengthFrames);
  }
  for (const exposure of listWrittenRecords(changeSet.exposures)) {
    assertWithinLimit('endFrame', getEndFrame(exposure));
  }
  for (const marker of listWrittenRecords(changeSet.markers)) {
    assertWithinLimit('endFrame', getMarkerEndFrame(marker));
  }
}
