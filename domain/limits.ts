/** Inclusive maxima for the size of a scene and of the files that the app reads and writes. */
export const LIMITS = {
  sceneLengthFrames: 86_400,
  columnsPerScene: 100,
  /** Exposures and markers together. */
  entriesPerScene: 90_000,
  /** The last frame that an exposure or marker may cover. */
  endFrame: 100_000,
  beatsPerGroup: 2_000,
  pagesPerPdf: 2_000,
  backupBytes: 20 * 1024 * 1024,
} as const;

/** Inclusive maxima in UTF-16 code units, the unit that `TextInput.maxLength` counts. */
export const MAX_TEXT_LENGTHS = {
  projectName: 80,
  sceneName: 80,
  columnName: 40,
  label: 20,
  markerText: 200,
} as const;

export const LONG_HOLD_THRESHOLD_BOUNDS = { min: 2, max: 600 } as const;
export const BPM_BOUNDS = { min: 20, max: 300 } as const;
export const BEATS_PER_BAR_BOUNDS = { min: 1, max: 64 } as const;

export type LimitName = keyof typeof LIMITS;

export class LimitError extends RangeError {
  constructor(
    readonly limitName: LimitName,
    readonly receivedValue: number,
  ) {
    super(`${limitName} must be at most ${LIMITS[limitName]}, received ${receivedValue}`);
  }
}

export function assertWithinLimit(limitName: LimitName, value: number): void {
  if (value > LIMITS[limitName]) throw new LimitError(limitName, value);
}
