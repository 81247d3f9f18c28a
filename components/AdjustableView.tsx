import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableViewProps extends Pick<ViewProps, 'style' | 'children'> {
  /** The accessible name. */
  label: string;
  /** From 1 to `maxValue`. */
  value: number;
  maxValue: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  onStep: (step: 1 | -1) => void;
}

/** A view that screen readers step up and down. On iOS, `role="slider"` is not adjustable. */
export function AdjustableView({
  label,
  value,
  maxValue,
  valueText,
  onStep,
  ...viewProps
}: AdjustableViewProps): ReactElement {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...viewProps}
    />
  );
}
