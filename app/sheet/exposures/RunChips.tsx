import range from 'lodash/range';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useTheme } from '@/components/themeContext';
import { RADII, SPACING } from '@/constants/tokens';
import { countRunExposures, getRunLabel, type RunInput } from '@/domain/edits/runs';

const MAX_CHIP_COUNT = 6;

/** The first and last labels of `run`. Keeps its height without one, so that the form stays still. */
export function RunChips({ run, colour }: { run: RunInput | null; colour: string }): ReactElement {
  const tone = useTheme().getColumnTone(colour);
  return (
    <View style={styles.chips}>
      {(run ? listPreviewLabels(run) : ['…']).map((label, index) => (
        <View key={index} style={[styles.chip, { backgroundColor: tone.tint }]}>
          <AppText
            variant="monoValue"
            colour={tone.text}
            numberOfLines={1}
            ellipsizeMode="head"
            allowFontScaling={false}
            style={styles.chipLabel}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function listPreviewLabels(run: RunInput): string[] {
  const exposureCount = countRunExposures(run);
  const getLabel = (exposureIndex: number): string => getRunLabel(run, exposureIndex);
  if (exposureCount <= MAX_CHIP_COUNT) return range(exposureCount).map(getLabel);
  return [...range(MAX_CHIP_COUNT - 2).map(getLabel), '…', getLabel(exposureCount - 1)];
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: SPACING.xs },
  chip: {
    flex: 1,
    height: 32,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.exposure,
  },
  chipLabel: { fontSize: 14 },
});
