import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES } from '@/constants/tokens';

import { AppText } from './AppText';
import { type ButtonVariant, getButtonColours } from './buttonColours';
import { Icon } from './Icon';
import { useTheme } from './themeContext';
import { Touchable } from './Touchable';

interface PillButtonProps {
  label: string;
  /** Defaults to `label`. */
  accessibleName?: string;
  onPress: () => void;
  onPressIn?: () => void;
  variant?: ButtonVariant;
  icon?: string;
  trailingIcon?: string;
  /** A smaller pill, of fixed text size, in the same touch area. */
  isCompact?: boolean;
  /** Makes the button a switch with this state. */
  isChecked?: boolean;
}

export function PillButton({
  label,
  accessibleName = label,
  onPress,
  onPressIn,
  variant = 'neutral',
  icon,
  trailingIcon,
  isCompact = false,
  isChecked,
}: PillButtonProps): ReactElement {
  const { contentColour, backgroundColor } = getButtonColours(useTheme(), variant);
  return (
    <Touchable
      aria-label={accessibleName}
      aria-checked={isChecked}
      onPress={onPress}
      onPressIn={onPressIn}
      style={styles.touchArea}
    >
      <View style={[styles.pill, isCompact && styles.compactPill, { backgroundColor }]}>
        {icon !== undefined && (
          <Icon name={icon} size={isCompact ? 11 : 13} colour={contentColour} />
        )}
        <AppText
          variant="smallButton"
          colour={contentColour}
          numberOfLines={1}
          allowFontScaling={!isCompact}
          style={isCompact && styles.compactLabel}
        >
          {label}
        </AppText>
        {trailingIcon !== undefined && (
          <Icon name={trailingIcon} size={10} colour={contentColour} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
  },
  compactPill: { minHeight: 26, gap: 4, paddingHorizontal: 9 },
  compactLabel: { fontSize: 12 },
});
