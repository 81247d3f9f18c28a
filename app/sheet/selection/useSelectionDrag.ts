import clamp from 'lodash/clamp';
import { useEffect, useRef } from 'react';

import { getFrameAtOffset } from '@/components/grid/gridLayout';
import type { GridController } from '@/components/grid/useGridController';
import { useStableCallback } from '@/components/hooks/useStableCallback';
import { useServices } from '@/state/contexts';
import type { SelectionTool } from '@/state/selectionTool';

/** The band at the top and bottom of the viewport in which a drag scrolls. */
const EDGE_HEIGHT = 40;
/** Scroll speed in points per millisecond, for each point that the finger is into the band. */
const SPEED_PER_POINT = 0.012;
const MAX_EDGE_DEPTH = 160;

/** Every function has a constant identity. */
export interface SelectionDrag {
  /** Selects from `anchorFrame` to the row at `viewportY`, and scrolls while that is near an edge. */
  updateDrag: (columnId: string, anchorFrame: number, viewportY: number) => void;
  endDrag: () => void;
}

export function useSelectionDrag(tool: SelectionTool, grid: GridController): SelectionDrag {
  const { clock } = useServices();
  const dragRef = useRef<{ columnId: string; anchorFrame: number; viewportY: number }>(null);
  const requestIdRef = useRef(0);

  const applyDrag = useStableCallback((elapsedMs: number) => {
    if (!dragRef.current) return;
    const { columnId, anchorFrame, viewportY } = dragRef.current;
    const edgeDepth = viewportY - clamp(viewportY, EDGE_HEIGHT, grid.viewportHeight - EDGE_HEIGHT);
    const distance = Math.round(
      clamp(edgeDepth, -MAX_EDGE_DEPTH, MAX_EDGE_DEPTH) * SPEED_PER_POINT * elapsedMs,
    );
    grid.scrollToOffset(grid.scrollTracker.offset$.peek() + distance);

    const frame = getFrameAtOffset(
      grid.scrollTracker.offset$.peek() + clamp(viewportY, 0, grid.viewportHeight - 1),
      grid.layout.rowHeight,
    );
    tool.selectFrames(columnId, anchorFrame, clamp(frame, 1, grid.layout.rowCount));
  });

  function scheduleNextFrame(previousTime: number): void {
    requestIdRef.current = clock.requestFrame((time) => {
      applyDrag(Math.max(time - previousTime, 0));
      scheduleNextFrame(time);
    });
  }

  const updateDrag = useStableCallback(
    (columnId: string, anchorFrame: number, viewportY: number) => {
      if (!dragRef.current) scheduleNextFrame(clock.getMonotonicTime());
      dragRef.current = { columnId, anchorFrame, viewportY };
    },
  );

  const endDrag = useStableCallback(() => {
    if (!dragRef.current) return;
    clock.cancelFrame(requestIdRef.current);
    applyDrag(0);
    dragRef.current = null;
  });

  useEffect(() => endDrag, [endDrag]);
  return { updateDrag, endDrag };
}
