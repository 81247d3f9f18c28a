// Worklets run on the UI thread. They capture only numbers, strings, arrays of numbers, shared
// values and functions for `scheduleOnRN`; worklets.test.tsx runs each with nothing else in scope.
import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  interpolate,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

type AnimatedViewStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

/** Maps `source` linearly from `inputRange` to `outputRange`, clamped, onto one style property. */
export function useInterpolatedStyle(
  source: SharedValue<number>,
  property: 'translateX' | 'translateY' | 'scale' | 'opacity',
  inputRange: readonly number[],
  outputRange: readonly number[],
): AnimatedViewStyle {
  return useAnimatedStyle<ViewStyle>(() => {
    const value = interpolate(source.get(), inputRange, outputRange, 'clamp');
    if (property === 'translateX') return { transform: [{ translateX: value }] };
    if (property === 'translateY') return { transform: [{ translateY: value }] };
    if (property === 'scale') return { transform: [{ scale: value }] };
    return { opacity: value };
  });
}

/** Moves a view to the left by `scrollX`. */
export function useHorizontalScrollStyle(scrollX: SharedValue<number>): AnimatedViewStyle {
  return useAnimatedStyle<ViewStyle>(() => ({ transform: [{ translateX: -scrollX.get() }] }));
}

/** Returns `ceil(source / stepSize)`, and re-renders only when that index changes. */
export function useStepIndex(source: SharedValue<number>, stepSize: number): number {
  const [stepIndex, setStepIndex] = useState(0);
  useAnimatedReaction(
    () => Math.ceil(source.get() / stepSize),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setStepIndex, index);
    },
  );
  return stepIndex;
}
