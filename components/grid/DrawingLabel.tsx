import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { FONT_FAMILIES, RADII } from '@/constants/tokens';
import type { DrawingMark } from '@/domain/labels';

import { fitFontSize, LABEL_METRICS } from './fitFontSize';

/** At least Space Mono's own line height, below which iOS does not centre the text. */
const LINE_HEIGHT = 21;
const MAX_CIRCLE_DIAMETER = 24;
/** The border and padding on both sides of a key drawing's circle. */
const CIRCLE_INSET = 7;

interface DrawingLabelProps {
  label: string;
  mark: DrawingMark;
  colour: string;
  /** Hides a hold line that passes behind the label. */
  backgroundColour?: string;
  width: number;
  height: number;
}

/** A label centred in `height`: circled for a key drawing and underlined for a breakdown. */
export function DrawingLabel({
  label,
  mark,
  colour,
  backgroundColour,
  width,
  height,
}: DrawingLabelProps): ReactElement {
  const maxWidth = mark === 'key' ? width - CIRCLE_INSET : width;
  const boxSize = mark === 'key' ? Math.min(height, MAX_CIRCLE_DIAMETER) : LINE_HEIGHT;
  const marginTop = (height - boxSize) / 2;
  const text = (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.text,
        {
          color: colour,
          backgroundColor: backgroundColour,
          maxWidth,
          fontSize: fitFontSize(label, maxWidth, LABEL_METRICS),
          marginTop: mark === 'inbetween' ? marginTop : 0,
        },
      ]}
    >
      {label}
    </Text>
  );
  if (mark === 'inbetween') return text;
  const circleSize = mark === 'key' && { minWidth: boxSize, height: boxSize };
  return <View style={[styles[mark], { marginTop, borderColor: colour }, circleSize]}>{text}</View>;
}

/** True if `label` can be a line of `PlainLabels`: Space Mono has its glyphs, and it fits unscaled. */
export function isPlainLabel(label: string, width: number): boolean {
  return (
    /^[!-~]+$/.test(label) && fitFontSize(label, width, LABEL_METRICS) === LABEL_METRICS.maxFontSize
  );
}

interface PlainLabelsProps {
  labelsByRow: readonly string[];
  colour: string;
  left: number;
  width: number;
  rowHeight: number;
}

/** Unmarked labels of consecutive rows as one text, which is much cheaper than a text for each. */
export function PlainLabels({
  labelsByRow,
  colour,
  left,
  width,
  rowHeight,
}: PlainLabelsProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.text,
        styles.plainLabels,
        { color: colour, left, width, lineHeight: rowHeight },
      ]}
    >
      {labelsByRow.join('\n').trimEnd()}
    </Text>
  );
}

const styles = StyleSheet.create({
  plainLabels: {
    position: 'absolute',
    top: 0,
    fontSize: LABEL_METRICS.maxFontSize,
    textAlign: 'center',
  },
  text: {
    fontFamily: FONT_FAMILIES.monoBold,
    lineHeight: LINE_HEIGHT,
    includeFontPadding: false,
    borderRadius: 4,
  },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADII.pill,
    borderWidth: 1.25,
  },
  breakdown: { borderBottomWidth: 2 },
});
