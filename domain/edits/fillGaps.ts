import maxBy from 'lodash/maxBy';

import type { ChangeSet } from '@/domain/changeSet';
import { type CoverageFault, findCoverageFaultsInRange } from '@/domain/coverage';
import { getEndFrame } from '@/domain/frameRange';
import type { Selection } from '@/domain/selection';
import { getColumnExposures, type Sheet } from '@/domain/sheet';

type Gap = Pick<CoverageFault, 'earlierExposure' | 'endFrame'>;

/** Returns the gaps that share a frame with the selection. */
export function findSelectedGaps(sheet: Sheet, { columnId, range }: Selection): Gap[] {
  return findCoverageFaultsInRange(getColumnExposures(sheet, columnId), range).filter(
    ({ type }) => type === 'gap',
  );
}

/** Returns a column's gaps, and the empty frames from its last exposure to the scene's end. */
export function findColumnGaps(sheet: Sheet, columnId: string): Gap[] {
  const { lengthFrames } = sheet.scene;
  const gaps = findSelectedGaps(sheet, { columnId, range: { startFrame: 1, endFrame: Infinity } });
  const lastExposure = maxBy(getColumnExposures(sheet, columnId), getEndFrame);
  const endsEarly = lastExposure && getEndFrame(lastExposure) < lengthFrames;
  return endsEarly ? [...gaps, { earlierExposure: lastExposure, endFrame: lengthFrames }] : gaps;
}

/**
 * Holds the drawing before each of `gaps` until the gap's last frame.
 *
 *     before  . 1 . . 2
 *     after   . 1 1 1 2
 */
export function fillGaps(gaps: readonly Gap[]): ChangeSet {
  const updated = gaps.map(({ earlierExposure: before, endFrame }) => ({
    before,
    after: { ...before, length: endFrame - before.startFrame + 1 },
  }));
  return { exposures: { updated } };
}
