import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/tokens';

import { createStylesHook } from './themeContext';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ accent, colours }) => ({
  track: { alignSelf: 'stretch', borderRadius: RADII.pill, backgroundColor: colours.divider },
  fill: { height: 8, minWidth: 8, borderRadius: RADII.pill, backgroundColor: accent.solid },
}));
