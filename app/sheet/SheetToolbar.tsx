import { BlurView } from 'expo-blur';
import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useAppNavigation } from '@/app/navigation/routes';
import { AppText } from '@/components/AppText';
import { FloatingBar } from '@/components/FloatingBar';
import { FloatingButton } from '@/components/FloatingButton';
import { useScreenShape } from '@/components/hooks/useScreenShape';
import { Icon } from '@/components/Icon';
import { createStylesHook, useTheme } from '@/components/themeContext';
import { Touchable } from '@/components/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/tokens';

const MAX_BADGE_COUNT = 99;
/** Android's blur is a plain tint, and is slow on older versions. */
const HAS_BLUR = Platform.OS === 'ios';

interface ToolbarButtonProps {
  label: string;
  icon: string;
  onPress: () => void;
  reviewCount?: number;
}

function ToolbarButton({
  label,
  icon,
  onPress,
  reviewCount = 0,
}: ToolbarButtonProps): ReactElement {
  const styles = useStyles();
  const { colours, getPaletteTone } = useTheme();
  const { isNarrow } = useScreenShape();
  return (
    <Touchable
      aria-label={reviewCount > 0 ? `${label}, ${reviewCount} to review` : label}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={18} colour={colours.text} />
      <AppText
        variant="caption"
        colour={colours.text}
        allowFontScaling={false}
        numberOfLines={1}
        style={isNarrow && styles.narrowLabel}
      >
        {label}
      </AppText>
      {reviewCount > 0 && (
        <View style={styles.badgeAnchor}>
          <View style={styles.badge}>
            <AppText
              variant="caption"
              colour={getPaletteTone('yellow').onSolid}
              allowFontScaling={false}
              isCentred
            >
              {reviewCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : reviewCount}
            </AppText>
          </View>
        </View>
      )}
    </Touchable>
  );
}

interface SheetToolbarProps {
  projectId: string;
  sceneId: string;
  diagnosticCount: number;
  hasColumns: boolean;
  onOpenBeats: () => void;
  onOpenKeypad: () => void;
}

export const SheetToolbar = memo(function SheetToolbar({
  projectId,
  sceneId,
  diagnosticCount,
  hasColumns,
  onOpenBeats,
  onOpenKeypad,
}: SheetToolbarProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { isLandscape } = useScreenShape();
  const navigation = useAppNavigation();
  return (
    <FloatingBar isFullWidth={isLandscape}>
      <View
        role="toolbar"
        aria-label="Scene tools"
        style={[styles.pill, isLandscape && styles.cornerPill]}
      >
        <View style={styles.background}>
          {HAS_BLUR && (
            <BlurView
              tint={isDark ? 'dark' : 'light'}
              intensity={60}
              style={StyleSheet.absoluteFill}
            />
          )}
          <View style={styles.surface} />
        </View>
        <ToolbarButton
          label="Playhead"
          icon="play"
          onPress={() => navigation.navigate('Playhead', { sceneId })}
        />
        <ToolbarButton
          label="Diagnostics"
          icon="list-check"
          reviewCount={diagnosticCount}
          onPress={() => navigation.navigate('Diagnostics', { sceneId })}
        />
        <ToolbarButton label="Beats" icon="music" onPress={onOpenBeats} />
        <ToolbarButton
          label="Export"
          icon="arrow-up-from-bracket"
          onPress={() => navigation.navigate('Export', { projectId, sceneId })}
        />
      </View>
      <FloatingButton
        label="Quick entry"
        icon="keyboard"
        isDisabled={!hasColumns}
        onPress={onOpenKeypad}
      />
    </FloatingBar>
  );
});

const useStyles = createStylesHook(({ colours, shadows, getPaletteTone }) => ({
  pill: {
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    boxShadow: `0 0 0 1px ${colours.divider}, ${shadows.floating}`,
  },
  cornerPill: { maxWidth: 290 },
  background: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: RADII.pill },
  surface: { flex: 1, backgroundColor: colours.card, opacity: HAS_BLUR ? 0.8 : 1 },
  button: {
    flexGrow: 1,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  narrowLabel: { fontSize: 10 },
  badgeAnchor: { position: 'absolute', top: 5, left: '53%', width: 40, alignItems: 'flex-start' },
  badge: {
    minWidth: 17,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: getPaletteTone('yellow').solid,
  },
}));
