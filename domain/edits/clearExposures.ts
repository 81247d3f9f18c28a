import type { ChangeSet } from '@/domain/changeSet';
import { listSelectedExposures, type Selection } from '@/domain/selection';
import type { Sheet } from '@/domain/sheet';

import { rippleExposures } from './rippleExposures';

/**
 * Deletes the selected exposures and leaves their frames empty.
 *
 *     before  1 2 3
 *     after   1 . 3
 */
export function clearExposures(sheet: Sheet, selection: Selection): ChangeSet {
  return { exposures: { deleted: listSelectedExposures(sheet, selection) } };
}

/**
 * Deletes the selected frames and moves the column's later exposures up.
 *
 *     before  1 2 3
 *     after   1 3
 */
export function removeExposures(sheet: Sheet, selection: Selection): ChangeSet {
  return rippleExposures(sheet, selection, []);
}
