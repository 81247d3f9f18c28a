import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/tokens';

import { useBottomPadding } from './hooks/useBottomPadding';

/** Returns the bottom padding that lets scrolling content clear a `FloatingBar`. */
export function useFloatingBarInset(): number {
  return useBottomPadding() + SIZES.floatingButton + SPACING.md;
}

/** Floats its children over the bottom of a screen, aligned to the right. */
export function FloatingBar({ children }: PropsWithChildren): ReactElement {
  return <View style={[styles.bar, { bottom: useBottomPadding() }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: 14,
    pointerEvents: 'box-none',
  },
});
