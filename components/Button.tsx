import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { type ButtonVariant, getButtonColours } from './buttonColours';
import { Icon } from './Icon';
import { useTheme } from './themeContext';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  /** Defaults to `label`. */
  accessibleName?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibleName = label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const { contentColour, ...fill } = getButtonColours(useTheme(), variant);
  return (
    <Touchable
      aria-label={accessibleName}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, fill, style]}
    >
      {icon !== undefined && <Icon name={icon} size={15} colour={contentColour} />}
      <AppText variant="button" colour={contentColour} isCentred style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
