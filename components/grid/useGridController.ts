import clamp from 'lodash/clamp';
import { useEffect, useMemo } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { useMeasuredSize } from '@/components/hooks/useMeasuredSize';
import { useStableCallback } from '@/components/hooks/useStableCallback';
import { useSetting } from '@/state/contexts';

import {
  computeGridLayout,
  findGridTarget,
  getFirstVisibleFrame,
  type GridDimensions,
  type GridLayout,
  type GridTarget,
} from './gridLayout';
import { type ListScroll, useListScroll } from './useListScroll';

/** Rows kept visible around a frame that is scrolled to. */
const CONTEXT_ROW_COUNT = 2;

interface GridOptions extends Pick<GridDimensions, 'rowCount' | 'columnCount' | 'isGutterWide'> {
  /** The height of whatever floats over the last rows. */
  bottomInset: number;
}

/** The geometry and scroll position of a `Grid`. Every function has a constant identity. */
export interface GridController extends ListScroll {
  layout: GridLayout;
  bottomInset: number;
  /** The height of the rows' viewport; 0 until it has been measured. */
  viewportHeight: number;
  scrollX: SharedValue<number>;
  handleViewportLayout: (event: LayoutChangeEvent) => void;
  findTarget: (point: { x: number; y: number }) => GridTarget | null;
  getTopFrame: () => number;
  /** Puts `frame` near the top of the viewport. */
  scrollToFrame: (frame: number) => void;
  /** Scrolls as little as needed to show `frame`, with rows of context on either side. */
  revealFrame: (frame: number, contextRowCount?: number) => void;
  /** Scrolls as little as needed to show a column. */
  revealColumn: (columnIndex: number) => void;
}

export function useGridController({
  rowCount,
  columnCount,
  isGutterWide,
  bottomInset,
}: GridOptions): GridController {
  const rowHeight = useSetting('rowHeight');
  const [{ width, height: viewportHeight }, handleViewportLayout] = useMeasuredSize({
    width: useWindowDimensions().width,
    height: 0,
  });
  const layout = useMemo(
    () => computeGridLayout({ width, rowHeight, rowCount, columnCount, isGutterWide }),
    [columnCount, isGutterWide, rowCount, rowHeight, width],
  );
  const scrollX = useSharedValue(0);
  const uncoveredHeight = viewportHeight - bottomInset;
  const { listRef, scrollTracker, handleScroll, scrollToOffset } = useListScroll(
    rowCount * rowHeight - uncoveredHeight,
  );

  useEffect(() => {
    if (scrollX.get() > layout.maxScrollX) scrollX.set(layout.maxScrollX);
  }, [layout.maxScrollX, scrollX]);

  const findTarget = useStableCallback((point: { x: number; y: number }) =>
    findGridTarget(layout, point, { x: scrollX.get(), y: scrollTracker.offset$.peek() }),
  );

  const getTopFrame = useStableCallback(() =>
    clamp(getFirstVisibleFrame(scrollTracker.offset$.peek(), rowHeight), 1, rowCount),
  );

  const scrollToFrame = useStableCallback((frame: number) =>
    scrollToOffset((frame - 1 - CONTEXT_ROW_COUNT) * rowHeight),
  );

  const revealFrame = useStableCallback(
    (frame: number, contextRowCount: number = CONTEXT_ROW_COUNT) => {
      const margin = clamp((uncoveredHeight - rowHeight) / 2, 0, contextRowCount * rowHeight);
      const rowTop = (frame - 1) * rowHeight;
      scrollToOffset(
        clamp(
          scrollTracker.offset$.peek(),
          rowTop + rowHeight + margin - uncoveredHeight,
          rowTop - margin,
        ),
      );
    },
  );

  const revealColumn = useStableCallback((columnIndex: number) => {
    const columnLeft = columnIndex * layout.columnWidth;
    const currentOffset = scrollX.get();
    const offset = clamp(
      currentOffset,
      columnLeft + layout.columnWidth - layout.columnViewportWidth,
      columnLeft,
    );
    if (offset !== currentOffset) scrollX.set(withTiming(offset));
  });

  return useMemo(
    () => ({
      layout,
      bottomInset,
      viewportHeight,
      scrollX,
      scrollTracker,
      listRef,
      handleViewportLayout,
      handleScroll,
      findTarget,
      getTopFrame,
      scrollToOffset,
      scrollToFrame,
      revealFrame,
      revealColumn,
    }),
    [
      layout,
      bottomInset,
      viewportHeight,
      scrollX,
      scrollTracker,
      listRef,
      handleViewportLayout,
      handleScroll,
      findTarget,
      getTopFrame,
      scrollToOffset,
      scrollToFrame,
      revealFrame,
      revealColumn,
    ],
  );
}
