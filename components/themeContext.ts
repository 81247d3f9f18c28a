import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';
import { memoizeByReference } from '@/domain/memoizeByReference';
import { createRequiredContext } from '@/state/requiredContext';

export const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');

/** Returns a hook that gives the style sheet of the current theme, built once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoizeByReference((theme: Theme) => StyleSheet.create(createStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
