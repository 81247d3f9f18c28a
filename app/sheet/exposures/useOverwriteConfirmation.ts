import upperFirst from 'lodash/upperFirst';
import { useCallback } from 'react';

import { useConfirmation } from '@/components/overlays/ConfirmationDialog';
import { findCollisions } from '@/domain/edits/overwriteExposures';
import { countFrames, type FrameRange } from '@/domain/frameRange';
import { type Exposure, getRecordById } from '@/domain/records';
import { formatCount, formatFrameRange, formatInteger, formatList } from '@/domain/text';
import type { OverwriteConfirmer } from '@/state/sheetStore';

const MAX_LISTED_LABEL_COUNT = 5;

function describeCollisions(
  collisions: readonly Exposure[],
  range: FrameRange,
  columnName: string,
): string {
  const labels = collisions.slice(0, MAX_LISTED_LABEL_COUNT).map(({ label }) => label);
  const unlistedCount = collisions.length - labels.length;
  if (unlistedCount > 0) labels.push(`${formatInteger(unlistedCount)} more`);
  const verb = countFrames(range) === 1 ? 'holds' : 'hold';
  const noun = collisions.length === 1 ? 'drawing' : 'drawings';
  return `${upperFirst(formatFrameRange(range))} of ${columnName} already ${verb} ${noun} ${formatList(labels, 'and')}.`;
}

export function useOverwriteConfirmation(): OverwriteConfirmer {
  const requestConfirmation = useConfirmation();
  return useCallback(
    async (sheet, target) => {
      const collisions = findCollisions(sheet, target);
      if (collisions.length === 0) return true;
      return requestConfirmation({
        title: `Replace ${formatCount(collisions.length, 'drawing')}?`,
        message: describeCollisions(
          collisions,
          target.range,
          getRecordById(sheet.columns, target.columnId).name,
        ),
        confirmLabel: 'Replace',
      });
    },
    [requestConfirmation],
  );
}
