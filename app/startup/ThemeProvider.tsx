import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeContext } from '@/components/themeContext';
import { getTheme } from '@/constants/theme';
import { useServices } from '@/state/contexts';
import type { Settings } from '@/state/settingsStore';

export function ThemeProvider({
  appearance,
  accent,
  children,
}: PropsWithChildren<Pick<Settings, 'appearance' | 'accent'>>): ReactElement {
  const systemAppearance = useColorScheme();
  const isDark = (appearance === 'system' ? systemAppearance : appearance) === 'dark';
  const theme = getTheme(isDark, accent);
  const { setNativeAppearance } = useServices();
  useEffect(() => setNativeAppearance(appearance), [appearance, setNativeAppearance]);

  // The root view shows behind the screens while the device rotates.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colours.screen);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
