import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADII, SIZES } from '@/constants/tokens';

import { Icon } from './Icon';
import { createStylesHook, useTheme } from './themeContext';
import { Touchable } from './Touchable';

interface StepperProps extends PropsWithChildren {
  /** Completes the buttons' accessible names, as in "Increase Start frame". */
  label: string;
  onStep: (step: 1 | -1) => void;
  style?: StyleProp<ViewStyle>;
}

/** Minus and plus buttons around a value. */
export function Stepper({ label, onStep, style, children }: StepperProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View style={[styles.stepper, style]}>
      <Touchable aria-label={`Decrease ${label}`} onPress={() => onStep(-1)} style={styles.button}>
        <Icon name="minus" size={12} colour={colours.text} />
      </Touchable>
      {children}
      <Touchable aria-label={`Increase ${label}`} onPress={() => onStep(1)} style={styles.button}>
        <Icon name="plus" size={12} colour={colours.text} />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control,
    backgroundColor: colours.controlFill,
  },
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
