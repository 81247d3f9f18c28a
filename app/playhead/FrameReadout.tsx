import type { ReactElement } from 'react';
import { Text, type TextStyle, View } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';

import { fitFontSize, LABEL_METRICS } from '@/components/grid/fitFontSize';
import { useMeasuredSize } from '@/components/hooks/useMeasuredSize';
import { useScreenShape } from '@/components/hooks/useScreenShape';
import { createStylesHook } from '@/components/themeContext';
import { useInterpolatedStyle } from '@/components/worklets/animatedStyles';
import { MARKER_APPEARANCES } from '@/constants/appearances';
import { FONT_FAMILIES, RADII, SPACING, TYPOGRAPHY } from '@/constants/tokens';
import { formatTimecode } from '@/domain/timecode';
import type { ReadonlyObservableValue } from '@/state/observableValue';

import { useFrameText } from './useFrameText';

const TIMECODE_WIDTH = 138;
const LENGTH_FONT_SIZE = 13;
const COMPACT_FONT_SIZE = 28;
/** Space Mono's line height, and the part of it below the baseline, in em. */
const LINE_HEIGHT_RATIO = 1.5;
const DESCENT_RATIO = 0.37;
const BASELINE_OFFSET = 8;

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
  return useFrameText(frame$, formatFrame);
}

/** A box of fixed size on the readout's baseline, so that new text lays out nothing else. */
function getTextBox(fontSize: number, width: number): TextStyle {
  const height = fontSize * LINE_HEIGHT_RATIO;
  return {
    fontSize,
    width,
    height,
    lineHeight: height,
    bottom: BASELINE_OFFSET - fontSize * DESCENT_RATIO,
  };
}

export function FrameReadout({
  frame$,
  lengthFrames,
  fps,
  beatPulse,
}: FrameReadoutProps): ReactElement {
  const styles = useStyles();
  const { isShort, isLandscape } = useScreenShape();
  const [{ width }, handleLayout] = useMeasuredSize();
  const pulseStyle = useInterpolatedStyle(beatPulse, 'opacity', [0, 1], [0, 0.4]);

  const lengthText = ` / ${lengthFrames}`;
  const frameWidth = Math.max(width - TIMECODE_WIDTH, 0);
  const digitsWidth =
    frameWidth - SPACING.sm - lengthText.length * LENGTH_FONT_SIZE * LABEL_METRICS.characterWidth;
  const maxFontSize = isShort || isLandscape ? COMPACT_FONT_SIZE : TYPOGRAPHY.monoDisplay.fontSize;
  const fontSize = fitFontSize(String(lengthFrames), digitsWidth, {
    ...LABEL_METRICS,
    maxFontSize,
  });
  return (
    <View accessible onLayout={handleLayout} style={{ height: maxFontSize + BASELINE_OFFSET }}>
      <Animated.View style={[styles.pulse, pulseStyle]} />
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.text, styles.frame, getTextBox(fontSize, frameWidth)]}
      >
        <Text testID="playhead-frame">
          <FrameText frame$={frame$} formatFrame={String} />
        </Text>
        <Text style={styles.length}>{lengthText}</Text>
      </Text>
      <Text
        testID="playhead-timecode"
        allowFontScaling={false}
        numberOfLines={1}
        style={[
          styles.text,
          styles.timecode,
          getTextBox(TYPOGRAPHY.monoTitle.fontSize, TIMECODE_WIDTH),
        ]}
      >
        <FrameText frame$={frame$} formatFrame={(frame) => formatTimecode(frame, fps)} />
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colours, getPaletteTone }) => ({
  pulse: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -SPACING.sm,
    right: -SPACING.sm,
    borderRadius: RADII.button,
    backgroundColor: getPaletteTone(MARKER_APPEARANCES.beat.colourName).solid,
  },
  text: {
    position: 'absolute',
    fontFamily: FONT_FAMILIES.monoBold,
    color: colours.strongText,
    pointerEvents: 'none',
  },
  frame: { left: 0 },
  length: {
    fontFamily: FONT_FAMILIES.mono,
    fontSize: LENGTH_FONT_SIZE,
  },
  timecode: { right: 0, textAlign: 'right' },
}));
