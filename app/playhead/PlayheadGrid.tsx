import { type ReactElement, useEffect, useState } from 'react';
import Animated from 'react-native-reanimated';

import { Grid } from '@/components/grid/Grid';
import { useGridContext } from '@/components/grid/gridContext';
import type { GridTarget } from '@/components/grid/gridLayout';
import { useGridController } from '@/components/grid/useGridController';
import { useSharedObservable } from '@/components/hooks/useSharedObservable';
import { createStylesHook } from '@/components/themeContext';
import { useInterpolatedStyle } from '@/components/worklets/animatedStyles';
import type { FrameRate } from '@/domain/records';
import type { Sheet } from '@/domain/sheet';
import type { Player } from '@/state/player';

const ROW_ACTIONS = [{ name: 'activate', label: 'Move the playhead here' }];

function PlayheadRow({ player }: { player: Player }): ReactElement {
  const styles = useStyles();
  const { rowCount, rowHeight } = useGridContext().layout;
  const positionStyle = useInterpolatedStyle(
    useSharedObservable(player.frame$),
    'translateY',
    [1, rowCount + 1],
    [0, rowCount * rowHeight],
  );
  return (
    <Animated.View
      testID="playhead-row"
      style={[styles.row, { height: rowHeight }, positionStyle]}
    />
  );
}

interface PlayheadGridProps {
  sheet: Sheet;
  fps: FrameRate;
  player: Player;
}

/**
 * The grid, following the current frame. While paused it keeps that row in the middle. During
 * playback it scrolls by whole viewports, because rows that moved on every frame could not be read.
 */
export function PlayheadGrid({ sheet, fps, player }: PlayheadGridProps): ReactElement {
  const [isGutterWide, setIsGutterWide] = useState(false);
  const grid = useGridController({
    rowCount: sheet.scene.lengthFrames,
    columnCount: sheet.columns.length,
    isGutterWide,
    bottomInset: 0,
  });
  const { scrollToOffset, scrollTracker, viewportHeight } = grid;
  const { rowHeight } = grid.layout;

  useEffect(() => {
    function followFrame(frame: number): void {
      const rowTop = (frame - 1) * rowHeight;
      const viewportY = Math.round(rowTop - scrollTracker.offset$.peek());
      const middleRowIndex = Math.max(Math.floor((viewportHeight / rowHeight - 1) / 2), 0);
      if (!player.isPlaying$.peek()) scrollToOffset(rowTop - middleRowIndex * rowHeight);
      else if (viewportY < 0 || viewportY + rowHeight > viewportHeight) scrollToOffset(rowTop);
    }
    followFrame(player.frame$.peek());
    return player.frame$.onChange(followFrame);
  }, [player, rowHeight, scrollToOffset, scrollTracker, viewportHeight]);

  function handleTap(target: GridTarget): void {
    if (target.area === 'gutter') setIsGutterWide(!isGutterWide);
    else player.seekToFrame(target.frame);
  }

  return (
    <Grid
      sheet={sheet}
      fps={fps}
      controller={grid}
      onTap={handleTap}
      rowActions={ROW_ACTIONS}
      onRowAction={player.seekToFrame}
      rowOverlay={<PlayheadRow player={player} />}
    />
  );
}

const useStyles = createStylesHook(({ accent }) => ({
  row: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderTopWidth: 1.5,
    borderBottomWidth: 1.5,
    borderColor: accent.solid,
    backgroundColor: accent.tint,
  },
}));
