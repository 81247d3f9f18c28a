import range from 'lodash/range';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { Text, type TextStyle, View } from 'react-native';

import { createStylesHook } from '@/components/themeContext';
import { FONT_FAMILIES } from '@/constants/tokens';
import type { FrameRange } from '@/domain/frameRange';
import { formatTimecode } from '@/domain/timecode';

const TIMECODE_WIDTH = 70;

/** The shaded strip at the left of the rows, which holds `RulerCells`. */
export function Ruler({ width, children }: PropsWithChildren<{ width: number }>): ReactElement {
  return <View style={[useStyles().ruler, { width }]}>{children}</View>;
}

interface RulerCellsProps extends FrameRange {
  fps: number;
  rowHeight: number;
}

/**
 * The frame numbers and timecodes of one block, as two texts with a line per row. A block is no
 * longer than a second, so at most one of its rows starts a second and is bold.
 */
export const RulerCells = memo(function RulerCells({
  startFrame,
  endFrame,
  fps,
  rowHeight,
}: RulerCellsProps): ReactElement {
  const styles = useStyles();
  const frames = range(startFrame, endFrame + 1);
  const boldIndex = frames.findIndex((frame) => (frame - 1) % fps === 0);

  function renderLines(texts: string[], style: TextStyle): ReactElement {
    const lines = texts.map((text, index) => (index === 0 ? text : `\n${text}`));
    return (
      <Text allowFontScaling={false} style={[styles.text, style, { lineHeight: rowHeight }]}>
        {boldIndex >= 0 && lines.slice(0, boldIndex).join('')}
        {boldIndex >= 0 && <Text style={styles.bold}>{lines[boldIndex]}</Text>}
        {lines.slice(boldIndex + 1).join('')}
      </Text>
    );
  }

  return (
    <>
      {renderLines(frames.map(String), styles.frameNumbers)}
      {renderLines(
        frames.map((frame) => formatTimecode(frame, fps)),
        styles.timecodes,
      )}
    </>
  );
});

const useStyles = createStylesHook(({ colours }) => ({
  ruler: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderRightWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.ruler,
  },
  text: { position: 'absolute', top: 0, fontFamily: FONT_FAMILIES.mono, includeFontPadding: false },
  frameNumbers: {
    left: 0,
    right: TIMECODE_WIDTH + 5,
    textAlign: 'right',
    fontSize: 12,
    color: colours.strongText,
  },
  timecodes: { right: 0, width: TIMECODE_WIDTH, fontSize: 9.5, color: colours.secondaryText },
  bold: { fontFamily: FONT_FAMILIES.monoBold, color: colours.strongText },
}));
