import { countFrames, type FrameRange, getFrameRange, getMarkerRange } from '@/domain/frameRange';
import type { Exposure, Marker, Project } from '@/domain/records';
import { getColumnExposures, type ProjectContents, type Sheet } from '@/domain/sheet';
import { formatCount } from '@/domain/text';
import { formatDuration } from '@/domain/timecode';

import { deferBatches, type LazyText } from './lazyText';

function formatSpan(frames: FrameRange): string {
  return `${frames.startFrame}–${frames.endFrame} (${countFrames(frames)})`;
}

function formatExposureLine(exposure: Exposure): string {
  return `${exposure.label} ${formatSpan(getFrameRange(exposure))}\n`;
}

/** Later lines of the text are indented, so that they cannot be read as entries. */
function formatMarkerLine(marker: Marker): string {
  const text = marker.text.replaceAll('\n', '\n  ');
  return `${marker.kind} ${formatSpan(getMarkerRange(marker))}: ${text}\n`;
}

function serializeSection<T>(
  title: string,
  records: readonly T[],
  formatLine: (record: T) => string,
): LazyText {
  const lines = deferBatches(records, (batch) => batch.map(formatLine).join(''));
  return [`\n${title}\n`, ...(records.length > 0 ? lines : ['(none)\n'])];
}

function serializeSheet({ name, fps }: Project, sheet: Sheet): LazyText {
  const { lengthFrames } = sheet.scene;
  return [
    `${name} – ${sheet.scene.name}\n`,
    `${fps} fps, ${formatCount(lengthFrames, 'frame')} (${formatDuration(lengthFrames, fps)})\n`,
    ...sheet.columns.flatMap((column) =>
      serializeSection(
        `${column.name} (${column.type})`,
        getColumnExposures(sheet, column.id),
        formatExposureLine,
      ),
    ),
    ...serializeSection('Markers', sheet.markers, formatMarkerLine),
  ];
}

/** Lists each scene's exposures and markers, including those past its end. */
export function serializeTimingText({ project, sheets }: ProjectContents): LazyText {
  return sheets.flatMap((sheet, sheetIndex) => [
    sheetIndex === 0 ? '' : '\n\n',
    ...serializeSheet(project, sheet),
  ]);
}
