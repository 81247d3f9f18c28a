import { useValue } from '@legendapp/state/react';
import { type ReactElement, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ColumnViewport } from '@/components/grid/ColumnViewport';
import { useGridContext } from '@/components/grid/gridContext';
import { getFrameAtOffset } from '@/components/grid/gridLayout';
import type { GridController } from '@/components/grid/useGridController';
import { useStableCallback } from '@/components/hooks/useStableCallback';
import type { Selection } from '@/domain/selection';
import type { SelectionTool } from '@/state/selectionTool';

import type { SelectionDrag } from './useSelectionDrag';

const TOUCH_HEIGHT_RATIO = 0.875;
const DRAG_SLOP = 4;

interface SelectionHandlesProps {
  tool: SelectionTool;
  grid: GridController;
  drag: SelectionDrag;
}

function Handle({
  tool,
  grid,
  drag,
  selection: { columnId, range },
  edge,
}: SelectionHandlesProps & { selection: Selection; edge: 'start' | 'end' }): ReactElement {
  const { columns, layout } = useGridContext();
  const { rowHeight, columnWidth } = layout;
  const scrollY = useValue(grid.scrollTracker.offset$.get);
  const height = rowHeight * TOUCH_HEIGHT_RATIO;
  const top =
    (edge === 'start' ? range.startFrame - 1 : range.endFrame) * rowHeight - scrollY - height / 2;
  const left = columns.findIndex(({ id }) => id === columnId) * columnWidth;
  // The handle moves during its own drag, so the drag is measured in window coordinates.
  const originRef = useRef({ anchorFrame: 1, windowToViewportY: 0 });

  const handleTouchBegin = useStableCallback(({ absoluteY }: { absoluteY: number }) => {
    const [edgeFrame, anchorFrame] =
      edge === 'start' ? [range.startFrame, range.endFrame] : [range.endFrame, range.startFrame];
    originRef.current = {
      anchorFrame,
      windowToViewportY: (edgeFrame - 0.5) * rowHeight - scrollY - absoluteY,
    };
  });
  const handleDrag = useStableCallback(({ absoluteY }: { absoluteY: number }) =>
    drag.updateDrag(
      columnId,
      originRef.current.anchorFrame,
      absoluteY + originRef.current.windowToViewportY,
    ),
  );
  const handleTap = useStableCallback(({ y }: { y: number }) => {
    const frame = getFrameAtOffset(scrollY + top + y, rowHeight);
    if (frame >= 1 && frame <= layout.rowCount) tool.extendSelection(columnId, frame);
  });

  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Pan()
          .runOnJS(true)
          .minDistance(DRAG_SLOP)
          .onBegin(handleTouchBegin)
          .onUpdate(handleDrag)
          .onFinalize(drag.endDrag),
        Gesture.Tap().runOnJS(true).onStart(handleTap),
      ),
    [drag.endDrag, handleDrag, handleTap, handleTouchBegin],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={`selection-${edge}-handle`}
        collapsable={false}
        style={[styles.handle, { top, left, width: columnWidth, height }]}
      />
    </GestureDetector>
  );
}

/** Invisible touch areas over the handles. They lie outside the list, which would take their drags. */
export function SelectionHandles(props: SelectionHandlesProps): ReactElement | null {
  const selection = useValue(props.tool.selection$.get);
  if (!selection) return null;
  return (
    <ColumnViewport>
      <Handle {...props} selection={selection} edge="start" />
      <Handle {...props} selection={selection} edge="end" />
    </ColumnViewport>
  );
}

const styles = StyleSheet.create({ handle: { position: 'absolute' } });
