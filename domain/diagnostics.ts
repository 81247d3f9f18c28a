import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';

import { type CoverageFault, findCoverageFaults } from './coverage';
import {
  countFrames,
  type FrameRange,
  getFrameRange,
  getMarkerRange,
  getRangePastEnd,
  intersectRanges,
} from './frameRange';
import { memoizeByReference } from './memoizeByReference';
import type { Exposure, Project, Scene } from './records';
import { getColumnExposures, type Sheet } from './sheet';
import { findExposuresInRange, findMarkersInRange } from './sheetQueries';
import { formatCount } from './text';

export type DiagnosticType = 'gap' | 'overlap' | 'outOfRange' | 'longHold';

export interface Diagnostic extends FrameRange {
  type: DiagnosticType;
  /** Null for a marker. */
  columnId: string | null;
  message: string;
}

export type DiagnosticOptions = Pick<Project, 'longHoldThreshold' | 'skipStaticColumns'>;

interface ColumnFindings {
  coverageFaults: readonly CoverageFault[];
  outOfRangeExposures: readonly Exposure[];
  longHolds: readonly Exposure[];
}

// Cached per exposure array, so that an edit rescans only the column that it changed.
const getLongHoldFinder = memoizeByReference((exposures: readonly Exposure[]) =>
  memoize((threshold: number) => exposures.filter((exposure) => exposure.length > threshold)),
);

function inspectColumn(sheet: Sheet, columnId: string, options: DiagnosticOptions): ColumnFindings {
  const exposures = getColumnExposures(sheet, columnId);
  const isSkipped = options.skipStaticColumns && exposures.length === 1;
  return {
    coverageFaults: findCoverageFaults(exposures),
    outOfRangeExposures: findExposuresInRange(exposures, getRangePastEnd(sheet.scene)),
    longHolds: isSkipped ? [] : getLongHoldFinder(exposures)(options.longHoldThreshold),
  };
}

function describeCoverageFault({
  earlierExposure,
  laterExposure,
  ...fault
}: CoverageFault): Diagnostic {
  const labels = `${earlierExposure.label} and ${laterExposure.label}`;
  const message =
    fault.type === 'gap' ? `Nothing exposed between ${labels}` : `${labels} are exposed together`;
  return { ...fault, columnId: laterExposure.columnId, message };
}

function describeOutOfRange(
  scene: Scene,
  subject: string,
  range: FrameRange,
  columnId: string | null,
): Diagnostic {
  const excessRange = intersectRanges(range, getRangePastEnd(scene));
  const message =
    range.startFrame > scene.lengthFrames
      ? `${subject} starts after the scene ends`
      : `${subject} runs ${formatCount(countFrames(excessRange), 'frame')} past the end`;
  return { type: 'outOfRange', ...excessRange, columnId, message };
}

function describeLongHold(exposure: Exposure): Diagnostic {
  const message = `Drawing ${exposure.label} is held for ${formatCount(exposure.length, 'frame')}`;
  return { type: 'longHold', ...getFrameRange(exposure), columnId: exposure.columnId, message };
}

/** Returns the review prompts of `sheet`, column by column and then for its markers. */
export function computeDiagnostics(sheet: Sheet, options: DiagnosticOptions): Diagnostic[] {
  const { scene } = sheet;
  const columnDiagnostics = sheet.columns.flatMap((column) => {
    const findings = inspectColumn(sheet, column.id, options);
    return [
      ...findings.coverageFaults.map(describeCoverageFault),
      ...findings.outOfRangeExposures.map((exposure) =>
        describeOutOfRange(scene, `Drawing ${exposure.label}`, getFrameRange(exposure), column.id),
      ),
      ...findings.longHolds.map(describeLongHold),
    ];
  });
  const markerDiagnostics = findMarkersInRange(sheet.markers, getRangePastEnd(scene)).map(
    (marker) => describeOutOfRange(scene, `“${marker.text}”`, getMarkerRange(marker), null),
  );
  return columnDiagnostics.concat(markerDiagnostics);
}

/** Equals `computeDiagnostics(sheet, options).length`, without building the messages. */
export function countDiagnostics(sheet: Sheet, options: DiagnosticOptions): number {
  const columnDiagnosticCount = sumBy(sheet.columns, (column) => {
    const { coverageFaults, outOfRangeExposures, longHolds } = inspectColumn(
      sheet,
      column.id,
      options,
    );
    return coverageFaults.length + outOfRangeExposures.length + longHolds.length;
  });
  return (
    columnDiagnosticCount + findMarkersInRange(sheet.markers, getRangePastEnd(sheet.scene)).length
  );
}
