import { useValue } from '@legendapp/state/react';
import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';

import { Grid } from '@/components/grid/Grid';
import type { GridTarget } from '@/components/grid/gridLayout';
import { useGridController } from '@/components/grid/useGridController';
import { createStylesHook } from '@/components/themeContext';
import { usePlayheadRowStyle } from '@/components/worklets/animatedStyles';
import type { FrameRate } from '@/domain/records';
import type { Sheet } from '@/domain/sheet';
import type { Player } from '@/state/player';

const ROW_ACTIONS = [{ name: 'activate', label: 'Move the playhead here' }];

interface PlayheadRowProps {
  sharedFrame: SharedValue<number>;
  rowHeight: number;
  anchorY: number;
  /** The greatest scroll offset that the row compensates for; 0 for a row that scrolls itself. */
  maxScrollY: number;
}

function PlayheadRow({
  sharedFrame,
  rowHeight,
  anchorY,
  maxScrollY,
}: PlayheadRowProps): ReactElement {
  const styles = useStyles();
  const positionStyle = usePlayheadRowStyle(sharedFrame, rowHeight, anchorY, maxScrollY);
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
  sharedFrame: SharedValue<number>;
}

/** The grid, scrolled so that the current frame stays near the middle of the viewport. */
export function PlayheadGrid({ sheet, fps, player, sharedFrame }: PlayheadGridProps): ReactElement {
  const [isGutterWide, setIsGutterWide] = useState(false);
  const isPlaying = useValue(player.isPlaying$.get);
  const grid = useGridController({
    rowCount: sheet.scene.lengthFrames,
    columnCount: sheet.columns.length,
    isGutterWide,
    bottomInset: 0,
  });
  const { scrollToOffset, viewportHeight } = grid;
  const { rowHeight, rowCount } = grid.layout;
  const anchorY = Math.max(Math.floor((viewportHeight / rowHeight - 1) / 2), 0) * rowHeight;

  useEffect(() => {
    const followFrame = (frame: number): void => scrollToOffset((frame - 1) * rowHeight - anchorY);
    followFrame(player.frame$.peek());
    return player.frame$.onChange(followFrame);
  }, [anchorY, player, rowHeight, scrollToOffset, viewportHeight]);

  function handleTap(target: GridTarget): void {
    if (target.area === 'gutter') setIsGutterWide(!isGutterWide);
    else player.seekToFrame(target.frame);
  }

  // Scrolling and the highlight can reach the screen a frame apart. During playback the highlight
  // is therefore fixed to the viewport, where it cannot jitter, and a touch pauses.
  const rowProps = { sharedFrame, rowHeight, anchorY };
  return (
    <Grid
      sheet={sheet}
      fps={fps}
      controller={grid}
      onTap={handleTap}
      rowActions={ROW_ACTIONS}
      onRowAction={player.seekToFrame}
      rowOverlay={!isPlaying && <PlayheadRow {...rowProps} maxScrollY={0} />}
    >
      {isPlaying && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPressIn={player.pausePlayback}
          style={StyleSheet.absoluteFill}
        >
          <PlayheadRow
            {...rowProps}
            maxScrollY={Math.max(rowCount * rowHeight - viewportHeight, 0)}
          />
        </Pressable>
      )}
    </Grid>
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
