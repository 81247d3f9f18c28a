import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { RADII, SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { useTheme } from './themeContext';

/** A read-only pill; neutral without `tone`. */
export function Badge({ label, tone }: { label: string; tone?: Tone }): ReactElement {
  const { colours } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tone?.tint ?? colours.controlFill }]}>
      <AppText variant="caption" colour={tone?.text ?? colours.text} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADII.pill },
});
