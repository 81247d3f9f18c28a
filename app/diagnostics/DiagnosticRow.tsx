import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowCardItem } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useTheme } from '@/components/themeContext';
import { DIAGNOSTIC_APPEARANCES } from '@/constants/appearances';
import type { Diagnostic } from '@/domain/diagnostics';
import { formatFrameRange } from '@/domain/text';

interface DiagnosticRowProps {
  diagnostic: Diagnostic;
  columnName: string;
  /** Position among the diagnostics of its type. The first carries the section's heading. */
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

export function DiagnosticRow({
  diagnostic,
  columnName,
  isFirst,
  isLast,
  onPress,
}: DiagnosticRowProps): ReactElement {
  const { getPaletteTone } = useTheme();
  const { label, icon, colourName } = DIAGNOSTIC_APPEARANCES[diagnostic.type];
  return (
    <>
      {isFirst && (
        <AppText role="heading" variant="cardTitle" style={styles.heading}>
          {label}
        </AppText>
      )}
      <RowCardItem isFirst={isFirst} isLast={isLast}>
        <ListRow
          icon={icon}
          tone={getPaletteTone(colourName)}
          title={`${columnName} · ${formatFrameRange(diagnostic)}`}
          subtitle={diagnostic.message}
          hasChevron
          onPress={onPress}
        />
      </RowCardItem>
    </>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 18, paddingBottom: 10 } });
