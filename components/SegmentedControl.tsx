import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { createStylesHook, useTheme } from './themeContext';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Wraps the options in rows of equal widths. By default they share one row. */
  optionsPerRow?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  optionsPerRow,
  isDisabled,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const flexBasis = optionsPerRow ? (`${Math.floor(100 / optionsPerRow)}%` as const) : 'auto';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, optionsPerRow !== undefined && styles.wrappingTrack, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            disabled={isDisabled}
            style={[styles.touchArea, { flexBasis }]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="label"
                colour={isSelected ? colours.strongText : colours.text}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colours, shadows }) => ({
  track: {
    flexDirection: 'row',

    paddingHorizontal: 3,
    borderRadius: RADII.button,
    backgroundColor: colours.controlFill,
  },
  wrappingTrack: { flexWrap: 'wrap' },
  touchArea: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    paddingVertical: 3,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
  },
  selectedSegment: { backgroundColor: colours.selectedControl, boxShadow: shadows.control },
  label: { fontSize: 14 },
}));
