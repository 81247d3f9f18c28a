import type { ChangeSet } from '@/domain/changeSet';
import { listSegments, type Selection } from '@/domain/selection';
import type { Sheet } from '@/domain/sheet';

import { rippleExposures } from './rippleExposures';

/**
 * Mirrors the selection. Each drawing keeps its length.
 *
 *     before  1 1 1 2 3 3
 *     after   3 3 2 1 1 1
 */
export function reverseExposures(sheet: Sheet, selection: Selection): ChangeSet {
  return rippleExposures(sheet, selection, listSegments(sheet, selection).reverse());
}
