import { type PropsWithChildren, type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector, type GestureType } from 'react-native-gesture-handler';

import { createStylesHook } from '@/components/themeContext';
import { useStepIndex } from '@/components/worklets/animatedStyles';
import { createHorizontalScrollGesture } from '@/components/worklets/gestures';
import { RADII } from '@/constants/tokens';
import type { Column } from '@/domain/records';

import { BlockList } from './BlockList';
import { CarriedLabels } from './CarriedLabels';
import { ColumnScrollCues } from './ColumnScrollCues';
import { GridContext, type GridContextValue, RowOverlayContext } from './gridContext';
import { GridHeader, type GridHeaderHandlers } from './GridHeader';
import type { GridTarget } from './gridLayout';
import type { GridController } from './useGridController';
import { useGridGesture } from './useGridGesture';

/** The rendered window moves in steps of this many columns, and overscans by one step each side. */
const COLUMNS_PER_STEP = 2;

interface GridProps
  extends
    PropsWithChildren,
    GridHeaderHandlers,
    Pick<GridContextValue, 'sheet' | 'fps' | 'rowActions' | 'onRowAction'> {
  controller: GridController;
  onTap: (target: GridTarget) => void;
  /** Raced against the grid's own gestures. Points are relative to the rows' viewport. */
  extraGestures?: readonly GestureType[];
  /** Drawn over the rows and scrolled with them. `children` are fixed to the viewport instead. */
  rowOverlay?: ReactNode;
}

function useRenderedColumns(
  columns: readonly Column[],
  { layout, scrollX }: GridController,
): GridContextValue['renderedColumns'] {
  const { columnWidth, columnViewportWidth } = layout;
  const stepIndex = useStepIndex(scrollX, COLUMNS_PER_STEP * columnWidth);
  const startIndex = Math.max(stepIndex - 1, 0) * COLUMNS_PER_STEP;
  const endIndex =
    (stepIndex + 2) * COLUMNS_PER_STEP + Math.ceil(columnViewportWidth / columnWidth);
  return useMemo(
    () =>
      columns
        .slice(startIndex, endIndex)
        .map((column, offset) => ({ column, left: (startIndex + offset) * columnWidth })),
    [columns, columnWidth, endIndex, startIndex],
  );
}

/** The exposure sheet. Only the blocks and columns near the viewport are rendered. */
export function Grid({
  sheet,
  fps,
  controller,
  onTap,
  extraGestures,
  rowActions,
  onRowAction,
  rowOverlay,
  children,
  ...headerHandlers
}: GridProps): ReactElement {
  const styles = useStyles();
  const { layout, scrollX, scrollY$, listRef, bottomInset, handleViewportLayout } = controller;
  const renderedColumns = useRenderedColumns(sheet.columns, controller);
  const { gesture, handleScroll, handleMomentumChange } = useGridGesture(
    controller,
    onTap,
    extraGestures,
  );
  const headerGesture = useMemo(
    () => createHorizontalScrollGesture(scrollX, layout.maxScrollX),
    [layout.maxScrollX, scrollX],
  );
  const context = useMemo(
    () => ({ sheet, fps, layout, scrollX, renderedColumns, rowActions, onRowAction }),
    [fps, layout, onRowAction, renderedColumns, rowActions, scrollX, sheet],
  );

  return (
    <GridContext value={context}>
      <View style={styles.grid}>
        <GestureDetector gesture={headerGesture}>
          <View collapsable={false}>
            <GridHeader layout={layout} renderedColumns={renderedColumns} {...headerHandlers} />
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
              <RowOverlayContext value={rowOverlay}>
                <BlockList
                  listRef={listRef}
                  rowCount={layout.rowCount}
                  rowHeight={layout.rowHeight}
                  bottomInset={bottomInset}
                  onScroll={handleScroll}
                  onMomentumChange={handleMomentumChange}
                />
              </RowOverlayContext>
            </View>
          </GestureDetector>
          <CarriedLabels scrollY$={scrollY$} />
          {children}
        </View>
        {layout.maxScrollX > 0 && <ColumnScrollCues layout={layout} scrollX={scrollX} />}
      </View>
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
