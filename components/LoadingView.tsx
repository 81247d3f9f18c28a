import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { DURATIONS_MS, SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { useDelayedFlag } from './hooks/useDelayedFlag';
import { useTheme } from './themeContext';

/** Fills its parent, and stays blank for loads that are too short to need an indicator. */
export function LoadingView({ label }: { label: string }): ReactElement {
  const { accent } = useTheme();
  const isVisible = useDelayedFlag(true, DURATIONS_MS.progressDelay);
  return (
    <View style={styles.view}>
      {isVisible && (
        <>
          <ActivityIndicator aria-label={label} size="large" color={accent.solid} />
          <AppText variant="body">{label}</AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
