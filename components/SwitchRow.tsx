import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/tokens';

import { ListRow, type ListRowProps } from './ListRow';
import { createStylesHook } from './themeContext';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that toggles `value` wherever it is pressed. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <View style={[styles.thumb, value && styles.checkedThumb]} />
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      accessory={indicator}
      isChecked={value}
      onPress={() => onChange(!value)}
    />
  );
}

const useStyles = createStylesHook(({ accent, colours }) => ({
  track: {
    width: 44,
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colours.outline,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    borderColor: accent.solid,
    backgroundColor: accent.solid,
  },
  thumb: { width: 16, height: 16, borderRadius: RADII.pill, backgroundColor: colours.outline },
  checkedThumb: { backgroundColor: colours.card },
}));
