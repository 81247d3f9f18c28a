import { useValue } from '@legendapp/state/react';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import Animated from 'react-native-reanimated';

import { AdjustableView } from '@/components/AdjustableView';
import { FrameScrubber, getMinThumbChange } from '@/components/FrameScrubber';
import { useSharedObservable } from '@/components/hooks/useSharedObservable';
import { createStylesHook } from '@/components/themeContext';
import { OVERVIEW_INSET } from '@/components/TimingOverview';
import { useInterpolatedStyle } from '@/components/worklets/animatedStyles';
import { computeOverview } from '@/domain/overview';
import type { Sheet } from '@/domain/sheet';
import type { Player } from '@/state/player';

const THUMB_WIDTH = 8;

interface ThumbProps {
  player: Player;
  lengthFrames: number;
  laneWidth: number;
}

function Thumb({ player, lengthFrames, laneWidth }: ThumbProps): ReactElement {
  const styles = useStyles();
  const sharedFrame = useSharedObservable(
    player.frame$,
    getMinThumbChange(lengthFrames, laneWidth),
  );
  const positionStyle = useInterpolatedStyle(
    sharedFrame,
    'translateX',
    [0.5, lengthFrames + 0.5],
    [0, laneWidth],
  );
  return <Animated.View style={[styles.thumb, positionStyle]} />;
}

function AccessibleSlider({
  player,
  lengthFrames,
  children,
}: PropsWithChildren<{ player: Player; lengthFrames: number }>): ReactElement {
  // The value is frozen during playback, or a screen reader would announce every frame.
  const frame = useValue(() =>
    player.isPlaying$.get() ? player.frame$.peek() : player.frame$.get(),
  );
  return (
    <AdjustableView
      label="Scrub"
      value={frame}
      maxValue={lengthFrames}
      valueText={`Frame ${frame} of ${lengthFrames}`}
      onStep={(step) => player.seekToFrame(player.frame$.peek() + step)}
    >
      {children}
    </AdjustableView>
  );
}

export function ScrubSlider({ sheet, player }: { sheet: Sheet; player: Player }): ReactElement {
  const { lengthFrames } = sheet.scene;
  const overview = useMemo(() => computeOverview(sheet, lengthFrames), [lengthFrames, sheet]);
  return (
    <AccessibleSlider player={player} lengthFrames={lengthFrames}>
      <FrameScrubber
        overview={overview}
        trackHeight={40}
        onScrub={player.seekToFrame}
        renderThumb={(laneWidth) => (
          <Thumb player={player} lengthFrames={lengthFrames} laneWidth={laneWidth} />
        )}
      />
    </AccessibleSlider>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  thumb: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    left: OVERVIEW_INSET - THUMB_WIDTH / 2,
    width: THUMB_WIDTH,
    borderRadius: THUMB_WIDTH / 2,
    borderWidth: 2,
    borderColor: colours.card,
    backgroundColor: colours.strongText,
  },
}));
