import { findCoverageFaultsInRange } from '@/domain/coverage';
import { getSceneRange } from '@/domain/frameRange';
import { getColumnExposures, type Sheet } from '@/domain/sheet';
import { formatFrameRange } from '@/domain/text';

export class XdtsCompatibilityError extends Error {
  /** `problems` holds one sentence per incompatible scene, in the user's words. */
  constructor(readonly problems: readonly string[]) {
    super(`Each sheet must have a column and no overlap, received ${problems.length} that do not`);
  }
}

function describeProblem(sheet: Sheet): string | undefined {
  const { scene, columns } = sheet;
  if (columns.length === 0) return `“${scene.name}” has no columns.`;
  for (const column of columns) {
    const overlap = findCoverageFaultsInRange(
      getColumnExposures(sheet, column.id),
      getSceneRange(scene),
    ).find(({ type }) => type === 'overlap');
    if (overlap)
      return `“${scene.name}” has an overlap in ${column.name}, ${formatFrameRange(overlap)}.`;
  }
  return undefined;
}

/** XDTS readers require a cell track, and a track holds one drawing per frame. */
export function assertXdtsCompatible(sheets: readonly Sheet[]): void {
  const problems = sheets.flatMap((sheet) => describeProblem(sheet) ?? []);
  if (problems.length > 0) throw new XdtsCompatibilityError(problems);
}
