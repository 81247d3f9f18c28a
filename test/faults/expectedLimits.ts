// The values are literals rather than imports, so that changing a limit fails its tests.
import { countExposures } from '@/domain/sheet';
import { getLastUsedFrame } from '@/domain/sheetQueries';

export const COLUMN_LIMIT = {
  maximum: 100,
  message: 'A scene can have at most 100 columns.',
  measureSheet: (sheet) => sheet.columns.length,
};

export const ENTRY_LIMIT = {
  maximum: 90_000,
  message: 'A scene can hold at most 90,000 exposures and markers.',
  measureSheet: (sheet) => countExposures(sheet) + sheet.markers.length,
};

export const END_FRAME_LIMIT = {
  maximum: 100_000,
  message: 'Nothing can end after frame 100,000.',
  measureSheet: getLastUsedFrame,
};

export const SCENE_LENGTH_LIMIT = {
  maximum: 86_400,
  message: 'A scene can have at most 86,400 frames.',
  measureSheet: (sheet) => sheet.scene.lengthFrames,
};

export const BEAT_LIMIT = {
  maximum: 2_000,
  message: 'A group can have at most 2,000 beats.',
  measureSheet: (sheet) => sheet.markers.filter(({ beatGroupId }) => beatGroupId).length,
};
