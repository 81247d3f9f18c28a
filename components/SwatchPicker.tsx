import type { AccentName } from '@catppuccin/palette';
import capitalize from 'lodash/capitalize';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACCENT_NAMES } from '@/constants/palette';
import { RADII, SPACING } from '@/constants/tokens';

import { useScreenShape } from './hooks/useScreenShape';
import { Icon } from './Icon';
import { useTheme } from './themeContext';
import { Touchable } from './Touchable';

interface SwatchPickerProps {
  /** The accessible name of the group. */
  label: string;
  /** Undefined when the current colour is not in the palette. */
  value: AccentName | undefined;
  onChange: (value: AccentName) => void;
}

export function SwatchPicker({ label, value, onChange }: SwatchPickerProps): ReactElement {
  const { getPaletteTone } = useTheme();
  const { isNarrow } = useScreenShape();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {ACCENT_NAMES.map((name) => {
        const { solid, onSolid } = getPaletteTone(name);
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={capitalize(name)}
            aria-checked={name === value}
            onPress={() => onChange(name)}
            style={[styles.touchArea, { width: isNarrow ? '19.9%' : '14.28%' }]}
          >
            <View style={[styles.swatch, { backgroundColor: solid }]}>
              {name === value && <Icon name="check" size={14} colour={onSolid} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  touchArea: { padding: SPACING.xs },
  swatch: {
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
