import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector, type GestureType } from 'react-native-gesture-handler';

import { useStableCallback } from '@/components/hooks/useStableCallback';
import { createStylesHook } from '@/components/themeContext';
import { useStepIndex } from '@/components/worklets/animatedStyles';
import { createHorizontalScrollGesture } from '@/components/worklets/gestures';
import { RADII } from '@/constants/tokens';
import type { Column } from '@/domain/records';
import type { Sheet } from '@/domain/sheet';

import { BlockList } from './BlockList';
import { CarriedLabels } from './CarriedLabels';
import { ColumnScrollIndicators } from './ColumnScrollIndicators';
import {
  GridContext,
  type GridContextValue,
  type GridOverlays,
  GridOverlaysContext,
  GridSheetContext,
} from './gridContext';
import { GridHeader, type GridHeaderHandlers } from './GridHeader';
import type { GridTarget } from './gridLayout';
import { OverlayOutlet } from './RowOverlay';
import type { GridController } from './useGridController';
import { useGridGesture } from './useGridGesture';

/** Columns rendered on each side of the viewport. */
const OVERSCAN_COLUMN_COUNT = 1;

interface GridBodyProps extends GridHeaderHandlers {
  controller: GridController;
  onTap: (target: GridTarget) => void;
  /** Raced against the grid's own gestures. Points are relative to the rows' viewport. */
  extraGestures?: readonly GestureType[];
}

const GridBody = memo(function GridBody({
  controller,
  onTap,
  extraGestures,
  ...headerHandlers
}: GridBodyProps): ReactElement {
  const styles = useStyles();
  const { layout, scrollX, handleViewportLayout } = controller;
  const { gesture, handleScroll, handleMomentumChange } = useGridGesture(
    controller,
    onTap,
    extraGestures,
  );
  const headerGesture = useMemo(
    () => createHorizontalScrollGesture(scrollX, layout.maxScrollX),
    [layout.maxScrollX, scrollX],
  );
  return (
    <View style={styles.grid}>
      <GestureDetector gesture={headerGesture}>
        <View collapsable={false}>
          <GridHeader {...headerHandlers} />
        </View>
      </GestureDetector>
      <View style={styles.viewport}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            testID="grid-viewport"
            collapsable={false}
            onLayout={handleViewportLayout}
            style={styles.viewport}
          >
            <BlockList
              controller={controller}
              onScroll={handleScroll}
              onMomentumChange={handleMomentumChange}
            />
          </View>
        </GestureDetector>
        <CarriedLabels />
        <OverlayOutlet name="viewportOverlay" />
      </View>
      {layout.maxScrollX > 0 && <ColumnScrollIndicators layout={layout} scrollX={scrollX} />}
    </View>
  );
});

function useRenderedColumns(
  columns: readonly Column[],
  { layout, scrollX }: GridController,
): GridContextValue['renderedColumns'] {
  const { columnWidth, columnViewportWidth } = layout;
  const firstWholeIndex = useStepIndex(scrollX, columnWidth);
  const startIndex = Math.max(firstWholeIndex - 1 - OVERSCAN_COLUMN_COUNT, 0);
  const endIndex =
    firstWholeIndex + Math.ceil(columnViewportWidth / columnWidth) + OVERSCAN_COLUMN_COUNT;
  return useMemo(
    () =>
      columns
        .slice(startIndex, endIndex)
        .map((column, offset) => ({ column, left: (startIndex + offset) * columnWidth })),
    [columns, columnWidth, endIndex, startIndex],
  );
}

interface GridProps
  extends
    GridBodyProps,
    GridOverlays,
    Pick<GridContextValue, 'fps' | 'rowActions' | 'onRowAction'> {
  sheet: Sheet;
}

/** The exposure sheet. Only the blocks and columns near the viewport are rendered. */
export function Grid({
  sheet,
  fps,
  rowActions,
  onRowAction,
  rowOverlay,
  columnOverlay,
  viewportOverlay,
  onTap,
  ...bodyProps
}: GridProps): ReactElement {
  const { layout, scrollX, scrollTracker } = bodyProps.controller;
  const { columns } = sheet;
  const { lengthFrames } = sheet.scene;
  const renderedColumns = useRenderedColumns(columns, bodyProps.controller);
  const handleTap = useStableCallback(onTap);
  const context = useMemo(
    () => ({
      fps,
      lengthFrames,
      columns,
      layout,
      scrollX,
      scrollTracker,
      renderedColumns,
      rowActions,
      onRowAction,
    }),
    [
      columns,
      fps,
      layout,
      lengthFrames,
      onRowAction,
      renderedColumns,
      rowActions,
      scrollX,
      scrollTracker,
    ],
  );
  return (
    <GridContext value={context}>
      <GridSheetContext value={sheet}>
        <GridOverlaysContext value={{ rowOverlay, columnOverlay, viewportOverlay }}>
          <GridBody {...bodyProps} onTap={handleTap} />
        </GridOverlaysContext>
      </GridSheetContext>
    </GridContext>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  grid: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colours.grid,
  },
  viewport: { flex: 1, overflow: 'hidden' },
}));
