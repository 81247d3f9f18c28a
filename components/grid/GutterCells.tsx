import groupBy from 'lodash/groupBy';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { MarkerChip, OverflowChip } from '@/components/MarkerChip';
import { createStylesHook, useTheme } from '@/components/themeContext';
import { MARKER_APPEARANCES } from '@/constants/appearances';
import { containsFrame, type FrameRange, intersectRanges } from '@/domain/frameRange';
import type { Marker } from '@/domain/records';
import { findMarkersInRange, sortManualMarkersFirst } from '@/domain/sheetQueries';

import { getRangeBounds } from './gridLayout';
import { layOutMarkerBars } from './markerBars';

const GUTTER_PADDING = 3;
const BAR_PITCH = 4;
const BAR_END_MARGIN = 4;
const MIN_TWO_LINE_WIDTH = 160;
const MIN_TWO_LINE_ROW_HEIGHT = 32;

/** The strip at the right of the rows, which holds and clips `GutterCells`. */
export function Gutter({ width, children }: PropsWithChildren<{ width: number }>): ReactElement {
  return <View style={[useStyles().gutter, { width }]}>{children}</View>;
}

interface GutterCellsProps extends FrameRange {
  markers: readonly Marker[];
  width: number;
  rowHeight: number;
}

/** The marker chips and length bars of one block. */
export const GutterCells = memo(function GutterCells({
  markers,
  startFrame,
  endFrame,
  width,
  rowHeight,
}: GutterCellsProps): ReactElement {
  const styles = useStyles();
  const { getPaletteTone } = useTheme();
  const blockMarkers = findMarkersInRange(markers, { startFrame, endFrame });
  const barsByMarker = layOutMarkerBars(markers);
  const bars = blockMarkers.flatMap((marker) => {
    const bar = barsByMarker.get(marker);
    return bar && bar.startFrame <= endFrame ? { ...bar, kind: marker.kind } : [];
  });
  const markerRows = Object.values(
    groupBy(
      blockMarkers.filter(({ frame }) => frame >= startFrame),
      'frame',
    ),
  );
  const maxLineCount = width >= MIN_TWO_LINE_WIDTH && rowHeight >= MIN_TWO_LINE_ROW_HEIGHT ? 2 : 1;

  function renderBar(bar: (typeof bars)[number], index: number): ReactElement {
    // A bar that continues into another block is drawn one row too long, and clipped.
    const range = intersectRanges(bar, { startFrame: startFrame - 1, endFrame: endFrame + 1 });
    const { top, height } = getRangeBounds(range, rowHeight, startFrame);
    const barStyle = {
      left: GUTTER_PADDING + bar.laneIndex * BAR_PITCH,
      top: top + BAR_END_MARGIN,
      height: height - 2 * BAR_END_MARGIN,
      backgroundColor: getPaletteTone(MARKER_APPEARANCES[bar.kind].colourName).solid,
    };
    return <View key={index} style={[styles.bar, barStyle]} />;
  }

  function renderChips(rowMarkers: Marker[], index: number): ReactElement | null {
    const [marker] = sortManualMarkersFirst(rowMarkers);
    if (!marker) return null;
    const laneCount = Math.max(
      1,
      ...bars.filter((bar) => containsFrame(bar, marker.frame)).map((bar) => bar.laneIndex + 1),
    );
    const bounds = {
      left: GUTTER_PADDING + laneCount * BAR_PITCH,
      top: (marker.frame - startFrame) * rowHeight,
      height: rowHeight,
    };
    return (
      <View key={index} style={[styles.chips, bounds]}>
        <MarkerChip marker={marker} maxLineCount={maxLineCount} />
        {rowMarkers.length > 1 && <OverflowChip count={rowMarkers.length - 1} />}
      </View>
    );
  }

  return (
    <>
      {bars.map(renderBar)}
      {markerRows.map(renderChips)}
    </>
  );
});

const useStyles = createStylesHook(({ colours }) => ({
  gutter: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderColor: colours.divider,
  },
  bar: { position: 'absolute', width: 3, borderRadius: 2 },
  chips: {
    position: 'absolute',
    right: GUTTER_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 3,
  },
}));
