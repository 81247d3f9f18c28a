import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useHorizontalScrollStyle } from '@/components/worklets/animatedStyles';

import { useGridContext } from './gridContext';

/** Fills its parent between the ruler and the gutter, and scrolls its children with the columns. */
export function ColumnViewport({ children }: PropsWithChildren): ReactElement {
  const { layout, scrollX } = useGridContext();
  const scrollStyle = useHorizontalScrollStyle(scrollX);
  return (
    <View style={[styles.viewport, { left: layout.rulerWidth, width: layout.columnViewportWidth }]}>
      <Animated.View
        pointerEvents="box-none"
        style={[styles.content, { width: layout.columnCount * layout.columnWidth }, scrollStyle]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  content: { flex: 1 },
});
