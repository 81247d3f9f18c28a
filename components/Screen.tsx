import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/tokens';

import { useTheme } from './themeContext';

/** The screen padding, and a centred column on wide screens. */
export const CONTENT_COLUMN_STYLE = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: SIZES.maxContentWidth,
  paddingHorizontal: SPACING.screen,
} as const satisfies ViewStyle;

/** Applies the top and side safe areas. Content scrolls under the bottom one, and pads for it. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const { colours } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colours.screen,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
