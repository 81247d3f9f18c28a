import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useBackButton } from '@/components/hooks/useBackButton';
import { useTheme } from '@/components/themeContext';
import { useInterpolatedStyle } from '@/components/worklets/animatedStyles';

import { useCurrentOverlay } from './overlayContext';

/** Dims what is under an overlay. Pressing it, or Android's back button, calls `onDismiss`. */
export function Backdrop({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { colours } = useTheme();
  const { visibility, isClosing } = useCurrentOverlay();
  const opacityStyle = useInterpolatedStyle(visibility, 'opacity', [0, 1], [0, 1]);
  useBackButton(!isClosing, onDismiss);
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colours.backdrop }, opacityStyle]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isClosing}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
