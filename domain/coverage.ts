import { type FrameRange, getEndFrame } from './frameRange';
import { createIntervalSearch } from './intervalSearch';
import { memoizeByReference } from './memoizeByReference';
import type { Exposure } from './records';

/** A maximal range of one column that is covered by no exposure, or by more than one. */
export interface CoverageFault extends FrameRange {
  type: 'gap' | 'overlap';
  /** The exposures on either side of a gap, or the first two that share an overlap. */
  earlierExposure: Exposure;
  laterExposure: Exposure;
}

const faultSearch = createIntervalSearch<CoverageFault>(
  (fault) => fault.startFrame,
  (fault) => fault.endFrame,
);

/** Returns the gaps and overlaps of one column's sorted `exposures`, in frame order. */
export const findCoverageFaults = memoizeByReference(
  (exposures: readonly Exposure[]): readonly CoverageFault[] => {
    const faults: CoverageFault[] = [];
    let earlierExposure = exposures[0];
    if (!earlierExposure) return faults;
    let coveredEndFrame = getEndFrame(earlierExposure);

    for (const laterExposure of exposures.slice(1)) {
      const { startFrame } = laterExposure;
      const endFrame = getEndFrame(laterExposure);
      if (startFrame > coveredEndFrame + 1) {
        const range = { startFrame: coveredEndFrame + 1, endFrame: startFrame - 1 };
        faults.push({ type: 'gap', ...range, earlierExposure, laterExposure });
      } else if (startFrame <= coveredEndFrame) {
        const range = { startFrame, endFrame: Math.min(endFrame, coveredEndFrame) };
        appendOverlap(faults, { type: 'overlap', ...range, earlierExposure, laterExposure });
      }
      if (endFrame > coveredEndFrame) {
        coveredEndFrame = endFrame;
        earlierExposure = laterExposure;
      }
    }
    return faults;
  },
);

/** Appends `overlap`, or extends the last fault if that is an overlap which touches it. */
function appendOverlap(faults: CoverageFault[], overlap: CoverageFault): void {
  const last = faults.at(-1);
  if (last?.type === 'overlap' && overlap.startFrame <= last.endFrame + 1) {
    faults[faults.length - 1] = { ...last, endFrame: Math.max(last.endFrame, overlap.endFrame) };
  } else {
    faults.push(overlap);
  }
}

export function findCoverageFaultsInRange(
  exposures: readonly Exposure[],
  range: FrameRange,
): CoverageFault[] {
  return faultSearch.findInRange(findCoverageFaults(exposures), range);
}
