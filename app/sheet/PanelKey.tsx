import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ButtonVariant, getButtonColours } from '@/components/buttonColours';
import { useScreenShape } from '@/components/hooks/useScreenShape';
import { useTheme } from '@/components/themeContext';
import { Touchable } from '@/components/Touchable';
import { RADII } from '@/constants/tokens';

export function KeyRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.keyRow}>{children}</View>;
}

interface PanelKeyProps extends PropsWithChildren {
  /** The accessible name. */
  label: string;
  hint?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isTall?: boolean;
  isDisabled?: boolean;
}

export function PanelKey({
  label,
  hint,
  onPress,
  variant = 'secondary',
  isTall = false,
  isDisabled,
  children,
}: PanelKeyProps): ReactElement {
  const { backgroundColor } = getButtonColours(useTheme(), variant);
  const { isShort, isLandscape } = useScreenShape();
  const height = (isShort && !isLandscape ? 38 : 46) + (isTall ? 10 : 0);
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.key, { height, backgroundColor }]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  keyRow: { flexDirection: 'row', gap: 5 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: RADII.control,
  },
});
