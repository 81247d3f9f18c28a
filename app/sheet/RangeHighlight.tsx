import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import type { SheetHighlight } from '@/app/navigation/routes';
import { ColumnRangeView } from '@/components/grid/ColumnRangeView';
import { ColumnViewport } from '@/components/grid/ColumnViewport';
import { useGridContext } from '@/components/grid/gridContext';
import { getRangeBounds } from '@/components/grid/gridLayout';
import type { GridController } from '@/components/grid/useGridController';
import { useStableCallback } from '@/components/hooks/useStableCallback';
import { createStylesHook } from '@/components/themeContext';
import { RADII } from '@/constants/tokens';

const HIGHLIGHT_TIMEOUT_MS = 3_000;

/** A row overlay that scrolls to each new `highlight` and outlines it for a few seconds. */
export function RangeHighlight({
  highlight,
  grid,
}: {
  highlight: SheetHighlight;
  grid: GridController;
}): ReactElement | null {
  const styles = useStyles();
  const { columns, layout } = useGridContext();
  const [expiredHighlight, setExpiredHighlight] = useState<SheetHighlight | null>(null);

  const revealHighlight = useStableCallback(({ startFrame, columnId }: SheetHighlight) => {
    const columnIndex = columns.findIndex(({ id }) => id === columnId);
    grid.scrollToFrame(startFrame);
    if (columnIndex >= 0) grid.revealColumn(columnIndex);
  });

  useEffect(() => {
    revealHighlight(highlight);
    const timeoutId = setTimeout(() => setExpiredHighlight(highlight), HIGHLIGHT_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [highlight, revealHighlight]);

  if (highlight === expiredHighlight) return null;
  if (highlight.columnId === null)
    return (
      <View
        testID="range-highlight"
        style={[styles.highlight, styles.fullWidth, getRangeBounds(highlight, layout.rowHeight)]}
      />
    );
  return (
    <ColumnViewport>
      <ColumnRangeView
        testID="range-highlight"
        columnId={highlight.columnId}
        range={highlight}
        style={styles.highlight}
      />
    </ColumnViewport>
  );
}

const useStyles = createStylesHook(({ accent }) => ({
  highlight: {
    borderRadius: RADII.exposure,
    borderWidth: 2,
    borderColor: accent.solid,
    backgroundColor: accent.tint,
  },
  fullWidth: { position: 'absolute', left: 0, right: 0 },
}));
