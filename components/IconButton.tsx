import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES } from '@/constants/tokens';

import { type ButtonVariant, getButtonColours } from './buttonColours';
import { Icon } from './Icon';
import { useTheme } from './themeContext';
import { Touchable } from './Touchable';

interface IconButtonProps {
  /** The accessible name. */
  label: string;
  icon: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** The diameter of the circle. The touch area is at least `SIZES.touchTarget`. */
  size?: number;
  isDisabled?: boolean;
  /** Makes the button a switch with this state. */
  isChecked?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'neutral',
  size = 38,
  isDisabled,
  isChecked,
}: IconButtonProps): ReactElement {
  const { contentColour, ...fill } = getButtonColours(useTheme(), variant);
  return (
    <Touchable
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.touchArea}
    >
      <View style={[styles.circle, fill, { width: size, height: size }]}>
        <Icon name={icon} size={Math.round(size * 0.38)} colour={contentColour} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
