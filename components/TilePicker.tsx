import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Option } from './SegmentedControl';
import { createStylesHook, useTheme } from './themeContext';
import { Touchable } from './Touchable';

interface TileOption<Value> extends Option<Value> {
  icon: string;
  /** The colour of the icon in every state, and of the outline when selected. */
  colour?: string;
}

interface TilePickerProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly TileOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  tilesPerRow?: number;
  /** For a selected option without its own colour. Defaults to the accent. */
  selectedColour?: string;
  isDisabled?: boolean;
}

export function TilePicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  tilesPerRow = 3,
  selectedColour,
  isDisabled,
}: TilePickerProps<Value>): ReactElement {
  const styles = useStyles();
  const { accent, colours } = useTheme();

  function renderTile(option: TileOption<Value>): ReactElement {
    const isSelected = option.value === value;
    const colour =
      option.colour ?? (isSelected ? (selectedColour ?? accent.solid) : colours.strongText);
    return (
      <Touchable
        key={option.value}
        role="radio"
        aria-label={option.label}
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        disabled={isDisabled}
        style={[styles.tile, isSelected && { borderColor: colour }]}
      >
        <Icon name={option.icon} colour={colour} />
        <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit>
          {option.label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.rows}>
      {chunk(options, tilesPerRow).map((rowOptions, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowOptions.map(renderTile)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  rows: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderRadius: RADII.button,
    borderWidth: 2,
    borderColor: colours.card,
    backgroundColor: colours.card,
  },
}));
