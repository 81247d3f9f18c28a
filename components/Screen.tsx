import { type PropsWithChildren, type ReactElement, useContext } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/tokens';

import { IsCoveredContext } from './overlays/overlayContext';
import { useTheme } from './themeContext';

/** The screen padding, and a centred column on wide screens. */
export const CONTENT_COLUMN_STYLE = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: SIZES.maxContentWidth,
  paddingHorizontal: SPACING.screen,
} as const satisfies ViewStyle;

/**
 * Applies the top and side safe areas, and shrinks to stay above the keyboard. Content scrolls
 * under the bottom safe area, and pads for it.
 */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const { colours } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  // An open overlay avoids its own keyboard.
  const isCovered = useContext(IsCoveredContext);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isCovered}
      style={[styles.fill, { backgroundColor: colours.screen }]}
    >
      <View style={[styles.fill, { marginTop: top, marginLeft: left, marginRight: right }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
