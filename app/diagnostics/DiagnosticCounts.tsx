import countBy from 'lodash/countBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useScreenShape } from '@/components/hooks/useScreenShape';
import { useTheme } from '@/components/themeContext';
import { DIAGNOSTIC_APPEARANCES } from '@/constants/appearances';
import { SPACING } from '@/constants/tokens';
import type { Diagnostic } from '@/domain/diagnostics';

export function DiagnosticCounts({
  diagnostics,
}: {
  diagnostics: readonly Diagnostic[];
}): ReactElement {
  const { colours, getPaletteTone } = useTheme();
  const { isNarrow } = useScreenShape();
  const countsByType = countBy(diagnostics, ({ type }) => type);
  return (
    <View style={styles.row}>
      {Object.entries(DIAGNOSTIC_APPEARANCES).map(([type, { label, colourName }]) => {
        const count = countsByType[type] ?? 0;
        return (
          <Card
            key={type}
            accessible
            role="group"
            aria-label={`${label}: ${count}`}
            style={[styles.tile, isNarrow && styles.halfWidthTile]}
          >
            <AppText
              variant="monoTitle"
              allowFontScaling={false}
              colour={count > 0 ? getPaletteTone(colourName).graphic : colours.secondaryText}
            >
              {count}
            </AppText>
            <AppText variant="caption" colour={colours.text} isCentred>
              {label}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    borderRadius: 16,
  },
  halfWidthTile: {
    flexBasis: '45%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
});
