import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/tokens';

import { useBottomPadding } from './hooks/useBottomPadding';
import { useScreenShape } from './hooks/useScreenShape';

/** Returns the bottom padding that lets scrolling content clear a `FloatingBar`. */
export function useFloatingBarInset(): number {
  return useBottomPadding() + SIZES.floatingButton + SPACING.md;
}

interface FloatingBarProps extends PropsWithChildren {
  /** Spans a wide screen instead of keeping to the content column. */
  isFullWidth?: boolean;
}

/** Floats its children over the bottom of a screen, aligned to the right. */
export function FloatingBar({ isFullWidth = false, children }: FloatingBarProps): ReactElement {
  const { isNarrow } = useScreenShape();
  const bottom = useBottomPadding();
  return (
    <View
      style={[styles.bar, isNarrow && styles.narrowBar, !isFullWidth && styles.column, { bottom }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: 14,
    pointerEvents: 'box-none',
  },
  narrowBar: { gap: 6, paddingHorizontal: SPACING.sm },
  column: { maxWidth: SIZES.maxContentWidth },
});
