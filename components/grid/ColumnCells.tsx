import times from 'lodash/times';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, useTheme } from '@/components/themeContext';
import { DIAGNOSTIC_APPEARANCES } from '@/constants/appearances';
import { RADII } from '@/constants/tokens';
import { findCoverageFaultsInRange } from '@/domain/coverage';
import {
  containsFrame,
  countFrames,
  type FrameRange,
  getFrameRange,
  intersectRanges,
} from '@/domain/frameRange';
import { getDrawingMark } from '@/domain/labels';
import type { Column, Exposure } from '@/domain/records';
import { findExposuresInRange } from '@/domain/sheetQueries';

import { isPlainLabel, PlainLabels } from './DrawingLabel';
import { ExposureSpan, SPAN_INSET_X } from './ExposureSpan';
import { getRangeBounds } from './gridLayout';

interface ColumnCellsProps extends FrameRange {
  column: Column;
  exposures: readonly Exposure[];
  left: number;
  width: number;
  rowHeight: number;
}

/** One column of one block. Children are keyed by index, so that a recycled block reuses its views. */
export const ColumnCells = memo(function ColumnCells({
  column,
  exposures,
  startFrame,
  endFrame,
  left,
  width,
  rowHeight,
}: ColumnCellsProps): ReactElement {
  const styles = useStyles();
  const { colours, getColumnTone } = useTheme();
  const tone = getColumnTone(column.colour);
  const blockRange = { startFrame, endFrame };
  const faults = findCoverageFaultsInRange(exposures, blockRange);
  // An outline that continues into another block is drawn one row too long, and clipped.
  const outlineRange = { startFrame: startFrame - 1, endFrame: endFrame + 1 };
  const spans = findExposuresInRange(exposures, blockRange).map((exposure) => {
    const { label } = exposure;
    const range = getFrameRange(exposure);
    const mark = getDrawingMark(column, label);
    const startsInOverlap = faults.some((fault) => containsFrame(fault, range.startFrame));
    const isPlain =
      mark === 'inbetween' && !startsInOverlap && isPlainLabel(label, width - 2 * SPAN_INSET_X);
    return { label, range, mark, startsInOverlap, isPlain };
  });
  const plainLabelsByRow = times(
    countFrames(blockRange),
    (rowIndex) =>
      spans.find(({ isPlain, range }) => isPlain && range.startFrame === startFrame + rowIndex)
        ?.label ?? '',
  );

  return (
    <>
      {spans.map(({ label, range, mark, startsInOverlap, isPlain }, index) => (
        <ExposureSpan
          key={index}
          label={isPlain ? null : label}
          mark={mark}
          tone={tone}
          labelBackgroundColour={startsInOverlap ? colours.grid : undefined}
          columnLeft={left}
          columnWidth={width}
          rowHeight={rowHeight}
          {...getRangeBounds(intersectRanges(range, blockRange), rowHeight, startFrame)}
          hasStart={range.startFrame >= startFrame}
          hasEnd={range.endFrame <= endFrame}
        />
      ))}
      <PlainLabels
        labelsByRow={plainLabelsByRow}
        colour={tone.text}
        left={left}
        width={width}
        rowHeight={rowHeight}
      />
      {faults.length > 0 && (
        <View style={[styles.outlineClip, { left, width }]}>
          {faults.map((fault, index) => (
            <View
              key={index}
              style={[
                styles.outline,
                styles[fault.type],
                getRangeBounds(intersectRanges(fault, outlineRange), rowHeight, startFrame),
              ]}
            />
          ))}
        </View>
      )}
    </>
  );
});

const useStyles = createStylesHook(({ getPaletteTone }) => ({
  outlineClip: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
  outline: {
    position: 'absolute',
    left: SPAN_INSET_X,
    right: SPAN_INSET_X,
    borderRadius: RADII.exposure,
  },
  gap: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: getPaletteTone(DIAGNOSTIC_APPEARANCES.gap.colourName).solid,
  },
  overlap: {
    borderWidth: 2,
    borderColor: getPaletteTone(DIAGNOSTIC_APPEARANCES.overlap.colourName).solid,
  },
}));
