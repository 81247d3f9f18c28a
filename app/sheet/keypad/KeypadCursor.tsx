import { useValue } from '@legendapp/state/react';
import { type ReactElement, useEffect } from 'react';

import { ColumnRangeView } from '@/components/grid/ColumnRangeView';
import { DrawingLabel } from '@/components/grid/DrawingLabel';
import { useGridContext } from '@/components/grid/gridContext';
import type { GridController } from '@/components/grid/useGridController';
import { createStylesHook, useTheme } from '@/components/themeContext';
import { getShownLabel } from '@/domain/keypad';
import type { KeypadTool } from '@/state/keypadTool';

const BORDER_WIDTH = 2;

/** A column overlay that shows the next label in the cursor's cell, and keeps that cell in view. */
export function KeypadCursor({
  tool,
  grid,
}: {
  tool: KeypadTool;
  grid: GridController;
}): ReactElement | null {
  const styles = useStyles();
  const { colours } = useTheme();
  const { columns, layout } = useGridContext();
  const { revealFrame, revealColumn, viewportHeight } = grid;
  const state = useValue(tool.keypad$.get);
  const frame = state?.frame;
  const columnIndex = columns.findIndex(({ id }) => id === state?.columnId);

  useEffect(() => {
    if (frame === undefined || columnIndex < 0) return;
    revealFrame(frame);
    revealColumn(columnIndex);
  }, [columnIndex, frame, revealColumn, revealFrame, viewportHeight]);

  if (!state) return null;
  return (
    <ColumnRangeView
      testID="keypad-cursor"
      columnId={state.columnId}
      range={{ startFrame: state.frame, endFrame: state.frame }}
      style={styles.cursor}
    >
      <DrawingLabel
        label={getShownLabel(state)}
        mark="inbetween"
        colour={colours.secondaryText}
        width={layout.columnWidth - 4 * BORDER_WIDTH}
        height={layout.rowHeight - 2 * BORDER_WIDTH}
      />
    </ColumnRangeView>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  cursor: {
    alignItems: 'center',
    borderRadius: 9,
    borderWidth: BORDER_WIDTH,
    borderColor: colours.strongText,
    backgroundColor: colours.grid,
  },
}));
