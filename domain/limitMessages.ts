import { LIMITS, type LimitName } from './limits';
import { formatInteger, formatMegabytes } from './text';

/** What the user reads when a limit is exceeded. */
export const LIMIT_MESSAGES: Record<LimitName, string> = {
  sceneLengthFrames: `A scene can have at most ${formatInteger(LIMITS.sceneLengthFrames)} frames.`,
  columnsPerScene: `A scene can have at most ${LIMITS.columnsPerScene} columns.`,
  entriesPerScene: `A scene can hold at most ${formatInteger(LIMITS.entriesPerScene)} exposures and markers.`,
  endFrame: `Nothing can end after frame ${formatInteger(LIMITS.endFrame)}.`,
  beatsPerGroup: `A group can have at most ${formatInteger(LIMITS.beatsPerGroup)} beats.`,
  pagesPerPdf: `A PDF can have at most ${formatInteger(LIMITS.pagesPerPdf)} pages.`,
  backupBytes: `A backup can be at most ${formatMegabytes(LIMITS.backupBytes)}.`,
};
