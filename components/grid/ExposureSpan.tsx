import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { Tone } from '@/constants/theme';
import { RADII } from '@/constants/tokens';
import { BLANK_LABEL, type DrawingMark } from '@/domain/labels';

import { DrawingLabel } from './DrawingLabel';

/** The space between a span and each side of its column. */
export const SPAN_INSET_X = 2.5;
const SPAN_INSET_Y = 1;
/** The part of the last row that the hold line leaves clear. */
const HOLD_LINE_END_RATIO = 0.25;
const WAVE_WIDTH = 8;
/** Divides every row height, so that the wave is continuous from block to block. */
const WAVE_PERIOD = 8;

interface ExposureSpanProps {
  /** Null if the column draws the label instead. */
  label: string | null;
  mark: DrawingMark;
  tone: Tone;
  labelBackgroundColour?: string;
  columnLeft: number;
  columnWidth: number;
  rowHeight: number;
  /** The bounds of the part of the exposure that lies in this block. */
  top: number;
  height: number;
  /** Whether that part includes the exposure's first frame, and its last. */
  hasStart: boolean;
  hasEnd: boolean;
}

function WavyLine({
  top,
  height,
  colour,
}: {
  top: number;
  height: number;
  colour: string;
}): ReactElement {
  const period = `q4 ${WAVE_PERIOD / 4} 0 ${WAVE_PERIOD / 2}t0 ${WAVE_PERIOD / 2}`;
  return (
    <View style={[styles.wavyLine, { top }]}>
      <Svg width={WAVE_WIDTH} height={height}>
        <Path
          d={`M${WAVE_WIDTH / 2} 0${period.repeat(Math.ceil(height / WAVE_PERIOD))}`}
          stroke={colour}
          strokeWidth={1.5}
          fill="none"
        />
      </Svg>
    </View>
  );
}

/** An exposure's label and hold line. A blank is untinted and has a wavy line. */
export const ExposureSpan = memo(function ExposureSpan({
  label,
  mark,
  tone,
  labelBackgroundColour,
  columnLeft,
  columnWidth,
  rowHeight,
  top,
  height,
  hasStart,
  hasEnd,
}: ExposureSpanProps): ReactElement {
  const isBlank = label === BLANK_LABEL;
  const spanWidth = columnWidth - 2 * SPAN_INSET_X;
  const topInset = hasStart ? SPAN_INSET_Y : 0;
  const spanHeight = height - topInset - (hasEnd ? SPAN_INSET_Y : 0);
  const lineTop = hasStart ? rowHeight - topInset : 0;
  const lineHeight = spanHeight - lineTop - (hasEnd ? rowHeight * HOLD_LINE_END_RATIO : 0);
  return (
    <View
      style={[
        styles.span,
        hasStart && styles.roundedTop,
        hasEnd && styles.roundedBottom,
        {
          left: columnLeft + SPAN_INSET_X,
          top: top + topInset,
          width: spanWidth,
          height: spanHeight,
          backgroundColor: isBlank ? undefined : tone.tint,
        },
      ]}
    >
      {hasStart && label !== null && (
        <DrawingLabel
          label={label}
          mark={mark}
          colour={tone.text}
          backgroundColour={labelBackgroundColour}
          width={spanWidth - 2}
          height={rowHeight - 2 * SPAN_INSET_Y}
        />
      )}
      {lineHeight > 0 &&
        (isBlank ? (
          <WavyLine top={lineTop} height={lineHeight} colour={tone.solid} />
        ) : (
          <View
            style={[
              styles.holdLine,
              { top: lineTop, height: lineHeight, backgroundColor: tone.solid },
            ]}
          />
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  span: { position: 'absolute', alignItems: 'center' },
  roundedTop: { borderTopLeftRadius: RADII.exposure, borderTopRightRadius: RADII.exposure },
  roundedBottom: {
    borderBottomLeftRadius: RADII.exposure,
    borderBottomRightRadius: RADII.exposure,
  },
  holdLine: { position: 'absolute', width: 2 },
  wavyLine: { position: 'absolute' },
});
