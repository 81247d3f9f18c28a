import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { PastEndHatching } from '@/components/grid/PastEndHatching';
import { useScreenShape } from '@/components/hooks/useScreenShape';
import { useTheme } from '@/components/themeContext';
import { RADII, SPACING } from '@/constants/tokens';
import { BLANK_LABEL } from '@/domain/labels';

import { type ColumnExample, EXAMPLE_COLUMN_WIDTH, ExampleColumn } from './ExampleColumn';

const FRAME_COUNT = 2;
const ROW_HEIGHT = 28;

interface LegendEntry extends ColumnExample {
  title: string;
  description: string;
  isPastEnd?: boolean;
  /** Drawn over the first row in the regular weight, as the grid draws it. */
  carriedLabel?: string;
}

const LEGEND_ENTRIES: readonly LegendEntry[] = [
  {
    title: 'Hold',
    description: 'Lasts as long as its line',
    colourName: 'peach',
    holds: [{ label: '2', startFrame: 1, length: 2 }],
  },
  {
    title: 'Carried over',
    description: 'The hold began further up',
    colourName: 'peach',
    holds: [{ label: '', startFrame: 1, length: 2 }],
    carriedLabel: '(2)',
  },
  {
    title: 'Key',
    description: 'Its label is circled',
    colourName: 'mauve',
    holds: [{ label: '1', startFrame: 1, length: 2, mark: 'key' }],
  },
  {
    title: 'Breakdown',
    description: 'Its label is underlined',
    colourName: 'mauve',
    holds: [{ label: '5', startFrame: 1, length: 2, mark: 'breakdown' }],
  },
  {
    title: 'Blank',
    description: 'Empty on purpose',
    colourName: 'teal',
    holds: [{ label: BLANK_LABEL, startFrame: 1, length: 2 }],
  },
  {
    title: 'Gap',
    description: 'Frames with no drawing yet',
    colourName: 'teal',
    // The holds on either side of the gap lie outside the drawn frames.
    holds: [
      { label: '1', startFrame: 0, length: 1 },
      { label: '2', startFrame: FRAME_COUNT + 1, length: 1 },
    ],
  },
  {
    title: 'Overlap',
    description: 'Drawings that share a frame',
    colourName: 'blue',
    holds: [
      { label: '3', startFrame: 1, length: 2 },
      { label: '4', startFrame: 2, length: 1 },
    ],
  },
  {
    title: 'Past the end',
    description: 'Kept, but not in the scene',
    colourName: 'blue',
    holds: [{ label: '9', startFrame: 1, length: 2 }],
    isPastEnd: true,
  },
];

export function NotationLegend(): ReactElement {
  const { getPaletteTone } = useTheme();
  const { isNarrow } = useScreenShape();
  return (
    <Card style={styles.card}>
      {LEGEND_ENTRIES.map((entry) => (
        <View
          key={entry.title}
          accessible
          style={[styles.entry, isNarrow && styles.fullWidthEntry]}
        >
          <View aria-hidden style={styles.example}>
            {entry.isPastEnd && (
              <PastEndHatching width={EXAMPLE_COLUMN_WIDTH} height={FRAME_COUNT * ROW_HEIGHT} />
            )}
            <ExampleColumn example={entry} frameCount={FRAME_COUNT} rowHeight={ROW_HEIGHT} />
            {entry.carriedLabel !== undefined && (
              <AppText
                variant="monoSecondary"
                colour={getPaletteTone(entry.colourName).text}
                isCentred
                allowFontScaling={false}
                style={styles.carriedLabel}
              >
                {entry.carriedLabel}
              </AppText>
            )}
          </View>
          <View style={styles.texts}>
            <AppText variant="label">{entry.title}</AppText>
            <AppText variant="secondary">{entry.description}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  entry: { width: '50%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fullWidthEntry: { width: '100%' },
  example: { borderRadius: RADII.exposure, overflow: 'hidden' },
  carriedLabel: { position: 'absolute', top: 0, width: '100%', lineHeight: ROW_HEIGHT },
  texts: { flex: 1, paddingRight: SPACING.sm },
});
