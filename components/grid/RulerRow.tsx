import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import { createStylesHook } from '@/components/themeContext';
import { FONT_FAMILIES } from '@/constants/tokens';
import { getLineWeight } from '@/domain/ruling';
import { formatTimecode } from '@/domain/timecode';

import type { GridContextValue } from './gridContext';

const NO_BREAK_SPACE = '\u00a0';

interface RulerRowProps extends Pick<GridContextValue, 'fps' | 'rowActions' | 'onRowAction'> {
  frame: number;
  frameDigitCount: number;
  description: string;
}

/** A full-width row: its frame number, its timecode, the line under it, and its accessible element. */
export const RulerRow = memo(function RulerRow({
  frame,
  fps,
  frameDigitCount,
  description,
  rowActions,
  onRowAction,
}: RulerRowProps): ReactElement {
  const styles = useStyles();
  const isSecondStart = (frame - 1) % fps === 0;
  return (
    <View
      accessible
      role="group"
      aria-label={description}
      accessibilityActions={rowActions}
      onAccessibilityAction={({ nativeEvent }) => onRowAction?.(frame, nativeEvent.actionName)}
      style={[styles.row, styles[getLineWeight(frame, fps)]]}
    >
      <Text allowFontScaling={false} style={[styles.frameNumber, isSecondStart && styles.emphasis]}>
        {String(frame).padStart(frameDigitCount, NO_BREAK_SPACE)}
        <Text style={[styles.timecode, isSecondStart && styles.emphasis]}>
          {NO_BREAK_SPACE + formatTimecode(frame, fps)}
        </Text>
      </Text>
    </View>
  );
});

const useStyles = createStylesHook(({ colours }) => ({
  // A basis above the border width makes rows share the block's height equally.
  row: {
    flexGrow: 1,
    flexBasis: 8,
    justifyContent: 'center',
    paddingLeft: 4,
    borderBottomWidth: 1,
  },
  light: { borderColor: colours.lightLine },
  medium: { borderColor: colours.mediumLine },
  heavy: { borderBottomWidth: 2, borderColor: colours.heavyLine },
  frameNumber: { fontFamily: FONT_FAMILIES.mono, fontSize: 12, color: colours.strongText },
  timecode: { fontSize: 9.5, color: colours.secondaryText },
  emphasis: { fontFamily: FONT_FAMILIES.monoBold, color: colours.strongText },
}));
