import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { useStores } from '@/state/contexts';

import { useBottomPadding } from './hooks/useBottomPadding';
import { useMeasuredSize } from './hooks/useMeasuredSize';
import { useScreenShape } from './hooks/useScreenShape';
import { useTheme } from './themeContext';

const SIDE_PANEL_WIDTH = 350;

/** Lays out a grid and its `DockedPanel`: stacked in portrait, side by side in landscape. */
export function DockLayout({ children }: PropsWithChildren): ReactElement {
  const { isLandscape } = useScreenShape();
  return <View style={[styles.layout, isLandscape && styles.sideBySide]}>{children}</View>;
}

export function DockedPanel({
  surface,
  children,
}: PropsWithChildren<{ surface: 'card' | 'bottomSheet' }>): ReactElement {
  const { colours, shadows } = useTheme();
  const { toastStore } = useStores();
  const { isLandscape, isShort } = useScreenShape();
  const paddingBottom = useBottomPadding();
  const [{ height }, handleLayout] = useMeasuredSize();

  useEffect(() => {
    toastStore.setPanelHeight(isLandscape ? 0 : height);
    return () => toastStore.setPanelHeight(0);
  }, [height, isLandscape, toastStore]);

  const surfaceStyle = {
    backgroundColor: colours[surface],
    boxShadow: `0 0 0 1px ${colours.divider}, ${shadows.floating}`,
  };
  return (
    <View
      onLayout={handleLayout}
      style={[styles.panel, isLandscape && styles.sidePanel, surfaceStyle]}
    >
      <ScrollView
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          isShort && styles.compactContent,
          { paddingBottom },
        ]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  sideBySide: { flexDirection: 'row', gap: SPACING.sm },
  panel: { flexShrink: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  sidePanel: { width: SIDE_PANEL_WIDTH, maxWidth: '54%' },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  compactContent: { justifyContent: 'space-around', gap: SPACING.xs, paddingTop: SPACING.sm },
});
