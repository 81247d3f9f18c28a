import { useEffect, useMemo, useRef } from 'react';
import { Gesture, type GestureType } from 'react-native-gesture-handler';

import type { GridController } from '@/components/grid/useGridController';
import { useStableCallback } from '@/components/hooks/useStableCallback';
import { DURATIONS_MS } from '@/constants/tokens';
import type { Column } from '@/domain/records';
import { useServices } from '@/state/contexts';

import type { SelectionDrag } from './selection/useSelectionDrag';
import type { SheetTools } from './useSheetTools';

/** A finger that has moved less than this since a long press is resting rather than dragging. */
const DRAG_SLOP = 10;
/** By default a native pan also activates on a move of exactly the touch slop, without the delay. */
const UNREACHABLE_DISTANCE = 10_000;

interface LongPressOptions {
  columns: readonly Column[];
  grid: GridController;
  tools: SheetTools;
  drag: SelectionDrag;
  /** Reports whether the finger that started a selection is still down. */
  onPressChange: (isPressed: boolean) => void;
  onLongPressGutter: (frame: number) => void;
}

/** A long press on a cell starts a selection, which dragging extends. On the gutter it adds a marker. */
export function useLongPressGestures({
  columns,
  grid,
  tools,
  drag,
  onPressChange,
  onLongPressGutter,
}: LongPressOptions): readonly GestureType[] {
  const { haptics } = useServices();
  const anchorRef = useRef<{ columnId: string; frame: number; hasMoved: boolean }>(null);
  const { revealFrame, viewportHeight } = grid;
  const isSelecting = tools.activeTool === 'selection';

  // The selection's panel takes the bottom of the viewport, which may be where the press landed.
  useEffect(() => {
    if (!isSelecting) anchorRef.current = null;
    else if (anchorRef.current?.hasMoved === false) revealFrame(anchorRef.current.frame, 0);
  }, [isSelecting, revealFrame, viewportHeight]);

  const handleLongPress = useStableCallback((point: { x: number; y: number }) => {
    const target = grid.findTarget(point);
    anchorRef.current = null;
    if (!target || target.area === 'ruler') return;
    haptics.playLongPress();
    const column = target.area === 'cell' && columns[target.columnIndex];
    if (column) {
      anchorRef.current = { columnId: column.id, frame: target.frame, hasMoved: false };
      onPressChange(true);
      tools.startSelection(column.id, target.frame);
    } else {
      onLongPressGutter(target.frame);
    }
  });

  const handleDrag = useStableCallback(
    ({ y, translationY }: { y: number; translationY: number }) => {
      const anchor = anchorRef.current;
      if (!anchor) return;
      anchor.hasMoved ||= Math.abs(translationY) > DRAG_SLOP;
      if (anchor.hasMoved) drag.updateDrag(anchor.columnId, anchor.frame, y);
    },
  );

  const handleRelease = useStableCallback(() => {
    drag.endDrag();
    onPressChange(false);
  });

  return useMemo(
    () => [
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(UNREACHABLE_DISTANCE)
        .activateAfterLongPress(DURATIONS_MS.longPress)
        .onStart(handleLongPress)
        .onUpdate(handleDrag)
        .onFinalize(handleRelease),
    ],
    [handleDrag, handleLongPress, handleRelease],
  );
}
