import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MARKER_APPEARANCES } from '@/constants/appearances';
import { RADII, SPACING } from '@/constants/tokens';
import type { Marker } from '@/domain/records';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useTheme } from './themeContext';

interface MarkerChipProps {
  marker: Marker;
  maxLineCount?: number;
  isLarge?: boolean;
}

export const MarkerChip = memo(function MarkerChip({
  marker,
  maxLineCount = 1,
  isLarge = false,
}: MarkerChipProps): ReactElement {
  const { icon, colourName } = MARKER_APPEARANCES[marker.kind];
  const tone = useTheme().getPaletteTone(colourName);
  return (
    <View style={[styles.chip, isLarge && styles.largeChip, { backgroundColor: tone.tint }]}>
      <Icon name={icon} size={isLarge ? 12 : 9} colour={tone.text} />
      <AppText
        variant={isLarge ? 'smallButton' : 'caption'}
        colour={tone.text}
        allowFontScaling={false}
        numberOfLines={maxLineCount}
        style={[styles.text, !isLarge && styles.smallText]}
      >
        {marker.text.replaceAll('\n', ' ')}
      </AppText>
    </View>
  );
});

/** The `+n` that stands for markers without a chip of their own. */
export function OverflowChip({ count }: { count: number }): ReactElement {
  const { colours } = useTheme();
  return (
    <View style={[styles.chip, styles.overflowChip, { backgroundColor: colours.divider }]}>
      <AppText
        variant="caption"
        colour={colours.text}
        allowFontScaling={false}
      >{`+${count}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADII.exposure,
  },
  largeChip: { minHeight: 26, gap: 6, paddingHorizontal: SPACING.sm },
  overflowChip: { flexShrink: 0, paddingHorizontal: 3 },
  text: { flexShrink: 1 },
  smallText: { lineHeight: 14 },
});
