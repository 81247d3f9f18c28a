import { useValue } from '@legendapp/state/react';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';

import { useScreenShape } from '@/components/hooks/useScreenShape';
import { createStylesHook } from '@/components/themeContext';
import { useInterpolatedStyle } from '@/components/worklets/animatedStyles';
import { MARKER_APPEARANCES } from '@/constants/appearances';
import { RADII, SPACING, TYPOGRAPHY } from '@/constants/tokens';
import { formatTimecode } from '@/domain/timecode';
import type { ReadonlyObservableValue } from '@/state/observableValue';

/** From this length, the frame number and the scene's length need a smaller size to share a line. */
const MIN_LONG_SCENE_FRAMES = 10_000;

interface FrameReadoutProps {
  frame$: ReadonlyObservableValue<number>;
  lengthFrames: number;
  fps: number;
  beatPulse: SharedValue<number>;
}

/** The only part of the readout that renders on each frame. */
function FrameText({
  frame$,
  formatFrame,
}: {
  frame$: ReadonlyObservableValue<number>;
  formatFrame: (frame: number) => string;
}): string {
  return formatFrame(useValue(frame$.get));
}

export function FrameReadout({
  frame$,
  lengthFrames,
  fps,
  beatPulse,
}: FrameReadoutProps): ReactElement {
  const styles = useStyles();
  const { isShort, isLandscape } = useScreenShape();
  const pulseStyle = useInterpolatedStyle(beatPulse, 'opacity', [0, 1], [0, 0.4]);
  const isLongScene = lengthFrames >= MIN_LONG_SCENE_FRAMES;
  return (
    <View accessible style={styles.readout}>
      <Animated.View style={[styles.pulse, pulseStyle]} />
      <Text
        testID="playhead-frame"
        allowFontScaling={false}
        style={[
          styles.frame,
          isLongScene && styles.longFrame,
          (isShort || isLandscape) && styles.compactFrame,
        ]}
      >
        <FrameText frame$={frame$} formatFrame={String} />
      </Text>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.length}
      >{`/ ${lengthFrames}`}</Text>
      <Text
        testID="playhead-timecode"
        allowFontScaling={false}
        style={[styles.timecode, isLongScene && styles.smallTimecode]}
      >
        <FrameText frame$={frame$} formatFrame={(frame) => formatTimecode(frame, fps)} />
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colours, getPaletteTone }) => ({
  readout: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  pulse: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -SPACING.sm,
    right: -SPACING.sm,
    borderRadius: RADII.button,
    backgroundColor: getPaletteTone(MARKER_APPEARANCES.beat.colourName).solid,
  },
  frame: { ...TYPOGRAPHY.monoDisplay, color: colours.strongText },
  longFrame: { fontSize: 40 },
  compactFrame: { fontSize: 28, lineHeight: 34 },
  length: { ...TYPOGRAPHY.monoSecondary, flex: 1, color: colours.secondaryText },
  timecode: { ...TYPOGRAPHY.monoTitle, color: colours.strongText },
  smallTimecode: { fontSize: 17 },
}));
