import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { useBottomPadding } from './hooks/useBottomPadding';
import { CONTENT_COLUMN_STYLE } from './Screen';

/** A row of buttons under a screen's scrolling content. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  return <View style={[styles.footer, { paddingBottom: useBottomPadding() }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { ...CONTENT_COLUMN_STYLE, flexDirection: 'row', gap: 10, paddingTop: SPACING.md },
});
