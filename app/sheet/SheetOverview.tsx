import { type ReactElement, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { FrameScrubber, getMinThumbChange } from '@/components/FrameScrubber';
import type { GridController } from '@/components/grid/useGridController';
import { useSharedObservable } from '@/components/hooks/useSharedObservable';
import { createStylesHook } from '@/components/themeContext';
import { OVERVIEW_INSET } from '@/components/TimingOverview';
import { useInterpolatedStyle } from '@/components/worklets/animatedStyles';
import { computeOverview } from '@/domain/overview';
import type { Sheet } from '@/domain/sheet';

const TRACK_HEIGHT = 30;
/** How far the outline extends past the visible frames on each side. */
const OUTLINE_MARGIN = 4;
const MIN_VISIBLE_WIDTH = 8;

/** Outlines the part of the overview that the grid shows. */
function ViewportOutline({
  grid,
  laneWidth,
}: {
  grid: GridController;
  laneWidth: number;
}): ReactElement {
  const styles = useStyles();
  const { layout, scrollTracker } = grid;
  const contentHeight = layout.rowCount * layout.rowHeight;
  const offset = useSharedObservable(
    scrollTracker.offset$,
    getMinThumbChange(contentHeight, laneWidth),
  );
  const visibleHeight = Math.min(grid.viewportHeight - grid.bottomInset, contentHeight);
  const visibleWidth = Math.max((laneWidth * visibleHeight) / contentHeight, MIN_VISIBLE_WIDTH);
  const positionStyle = useInterpolatedStyle(
    offset,
    'translateX',
    [0, contentHeight - visibleHeight],
    [0, laneWidth - visibleWidth],
  );
  return (
    <Animated.View
      style={[styles.outline, { width: visibleWidth + 2 * OUTLINE_MARGIN }, positionStyle]}
    />
  );
}

/** The whole scene above the grid. Dragging along it scrolls the grid. */
export function SheetOverview({
  sheet,
  grid,
}: {
  sheet: Sheet;
  grid: GridController;
}): ReactElement {
  const styles = useStyles();
  const { rowCount, rowHeight } = grid.layout;
  const overview = useMemo(() => computeOverview(sheet, rowCount), [rowCount, sheet]);
  const centreFrame = useCallback(
    (frame: number) =>
      grid.scrollToOffset(frame * rowHeight - (grid.viewportHeight - grid.bottomInset) / 2),
    [grid, rowHeight],
  );
  const renderOutline = useCallback(
    (laneWidth: number) => <ViewportOutline grid={grid} laneWidth={laneWidth} />,
    [grid],
  );
  return (
    <View aria-hidden style={styles.container}>
      <FrameScrubber
        overview={overview}
        trackHeight={TRACK_HEIGHT}
        onScrub={centreFrame}
        renderThumb={renderOutline}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  container: { marginTop: -6, paddingHorizontal: 14, paddingBottom: 4 },
  outline: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    left: OVERVIEW_INSET - OUTLINE_MARGIN,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colours.strongText,
  },
}));
