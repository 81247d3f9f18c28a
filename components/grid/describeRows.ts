import range from 'lodash/range';

import { MARKER_APPEARANCES } from '@/constants/appearances';
import { type FrameRange, getEndFrame } from '@/domain/frameRange';
import { BLANK_LABEL, getDrawingMark } from '@/domain/labels';
import type { Column } from '@/domain/records';
import { getColumnExposures, type Sheet } from '@/domain/sheet';
import { findExposuresInRange, findMarkersInRange } from '@/domain/sheetQueries';
import { formatTimecode } from '@/domain/timecode';

function describeDrawing(column: Column, label: string): string {
  const mark = getDrawingMark(column, label);
  return `${column.name}: ${label === BLANK_LABEL ? 'blank' : label}${mark === 'inbetween' ? '' : `, ${mark}`}`;
}

/**
 * Returns what a screen reader says for each row of a range, such as
 * `Frame 3, 00:00:00:02. Fox: 2. Tail: T1, held. Dialogue: Ready?`
 */
export function describeRows(sheet: Sheet, fps: number, blockRange: FrameRange): string[] {
  const { startFrame, endFrame } = blockRange;
  const descriptions = range(startFrame, endFrame + 1, 1).map(
    (frame) =>
      `Frame ${frame}, ${formatTimecode(frame, fps)}${frame > sheet.scene.lengthFrames ? ', past the end' : ''}`,
  );
  for (const column of sheet.columns) {
    for (const exposure of findExposuresInRange(getColumnExposures(sheet, column.id), blockRange)) {
      const drawing = describeDrawing(column, exposure.label);
      const lastFrame = Math.min(getEndFrame(exposure), endFrame);
      for (let frame = Math.max(exposure.startFrame, startFrame); frame <= lastFrame; frame += 1) {
        descriptions[frame - startFrame] +=
          frame === exposure.startFrame ? `. ${drawing}` : `. ${drawing}, held`;
      }
    }
  }
  for (const { frame, kind, text } of findMarkersInRange(sheet.markers, blockRange)) {
    if (frame >= startFrame)
      descriptions[frame - startFrame] += `. ${MARKER_APPEARANCES[kind].label}: ${text}`;
  }
  return descriptions;
}
