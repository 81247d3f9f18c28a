import clamp from 'lodash/clamp';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AdjustableView } from '@/components/AdjustableView';
import { createStylesHook } from '@/components/themeContext';
import { useInterpolatedStyle, useStepIndex } from '@/components/worklets/animatedStyles';

import type { GridContextValue } from './gridContext';
import { GRID_HEADER_HEIGHT } from './gridLayout';

const SHADOW_WIDTH = 14;
const THUMB_HEIGHT = 3;
const MIN_THUMB_WIDTH = 16;

/** Edge shadows and a scroll bar, which screen readers adjust to reach the other columns. */
export const ColumnScrollIndicators = memo(function ColumnScrollIndicators({
  layout,
  scrollX,
}: Pick<GridContextValue, 'layout' | 'scrollX'>): ReactElement {
  const styles = useStyles();
  const { rulerWidth, columnViewportWidth: width, columnWidth, columnCount, maxScrollX } = layout;
  const thumbWidth = Math.max((width * width) / (width + maxScrollX), MIN_THUMB_WIDTH);
  const fadeDistance = Math.min(SHADOW_WIDTH, maxScrollX);
  const leftShadowStyle = useInterpolatedStyle(scrollX, 'opacity', [0, fadeDistance], [0, 1]);
  const rightShadowStyle = useInterpolatedStyle(
    scrollX,
    'opacity',
    [maxScrollX - fadeDistance, maxScrollX],
    [1, 0],
  );
  const thumbStyle = useInterpolatedStyle(
    scrollX,
    'translateX',
    [0, maxScrollX],
    [0, width - thumbWidth],
  );
  const firstColumnNumber = useStepIndex(scrollX, columnWidth) + 1;

  function scrollByPages(pageCount: number): void {
    const pageWidth = Math.floor(width / columnWidth) * columnWidth;
    scrollX.set(clamp(scrollX.get() + pageCount * pageWidth, 0, maxScrollX));
  }

  return (
    <View style={[styles.indicators, { left: rulerWidth, width }]}>
      <Animated.View style={[styles.shadow, styles.leftShadow, leftShadowStyle]} />
      <Animated.View style={[styles.shadow, styles.rightShadow, rightShadowStyle]} />
      <AdjustableView
        label="Scroll columns"
        value={firstColumnNumber}
        maxValue={columnCount}
        valueText={`From column ${firstColumnNumber} of ${columnCount}`}
        onStep={scrollByPages}
        style={styles.track}
      >
        <Animated.View style={[styles.thumb, { width: thumbWidth }, thumbStyle]} />
      </AdjustableView>
    </View>
  );
});

const useStyles = createStylesHook(({ colours, isDark }) => ({
  indicators: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  // Each shadow is cast by a strip that lies just outside the clipped area.
  shadow: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: SHADOW_WIDTH,
    boxShadow: `0 0 ${SHADOW_WIDTH}px rgba(0, 0, 0, ${isDark ? 0.9 : 0.32})`,
  },
  leftShadow: { left: -SHADOW_WIDTH },
  rightShadow: { right: -SHADOW_WIDTH },
  track: { marginTop: GRID_HEADER_HEIGHT - THUMB_HEIGHT },
  thumb: { height: THUMB_HEIGHT, borderRadius: THUMB_HEIGHT, backgroundColor: colours.text },
}));
