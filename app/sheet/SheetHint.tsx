import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useFloatingBarInset } from '@/components/FloatingBar';
import { useScreenShape } from '@/components/hooks/useScreenShape';
import { Icon } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { createStylesHook, useTheme } from '@/components/themeContext';
import { SIZES, SPACING } from '@/constants/tokens';
import { useSetting, useStores } from '@/state/contexts';

const TIPS = [
  { icon: 'hand-pointer', text: 'Tap a cell to add a drawing' },
  { icon: 'up-down', text: 'Long-press to retime' },
  { icon: 'keyboard', text: 'Keypad: one tap per drawing' },
];

/** Explains the Sheet's three main inputs until the user dismisses it. */
export const SheetHint = memo(function SheetHint(): ReactElement | null {
  const styles = useStyles();
  const { accent } = useTheme();
  const { settingsStore } = useStores();
  const { isLandscape } = useScreenShape();
  const bottom = useFloatingBarInset();
  if (useSetting('hasSeenSheetHint')) return null;
  return (
    <View style={[styles.area, isLandscape && styles.cornerArea, { bottom }]}>
      <Card style={styles.card}>
        <View style={styles.tips}>
          {TIPS.map(({ icon, text }) => (
            <View key={icon} style={styles.tip}>
              <View style={styles.icon}>
                <Icon name={icon} size={13} colour={accent.text} />
              </View>
              <AppText variant="smallLabel" style={styles.text}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
        <PillButton
          label="Got it"
          variant="tinted"
          onPress={() => settingsStore.updateSettings({ hasSeenSheetHint: true })}
        />
      </Card>
    </View>
  );
});

const useStyles = createStylesHook(({ shadows }) => ({
  area: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    paddingHorizontal: 14,
  },
  cornerArea: { right: 0, maxWidth: 390 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    boxShadow: shadows.floating,
  },
  tips: { flex: 1, gap: SPACING.xs },
  tip: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  icon: { width: 18, alignItems: 'center' },
  text: { flex: 1 },
}));
