import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useScreenShape } from '@/components/hooks/useScreenShape';
import { SPACING } from '@/constants/tokens';

import { FieldError } from './FieldError';

/** The width of the stepper or text box on the right of a row. */
export const FIELD_CONTROL_WIDTH = 148;
/** With less than this for the label at the default text size, the control wraps under it. */
const MIN_LABEL_WIDTH = 78;

interface FieldRowProps extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: string;
}

/** A row of a `RowCard`: a label, its control, and any error under both. */
export function FieldRow({ label, hint, error, children }: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { isNarrow } = useScreenShape();
  const hintText = hint !== undefined && (
    <AppText variant="secondary" style={isNarrow && styles.footnote}>
      {hint}
    </AppText>
  );
  return (
    <View>
      <View style={styles.row}>
        <View style={[styles.texts, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          <AppText variant="label">{label}</AppText>
          {!isNarrow && hintText}
        </View>
        {children}
      </View>
      {isNarrow && hintText}
      <FieldError message={error} style={styles.footnote} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 7,
  },
  texts: { flexGrow: 1 },
  footnote: { paddingBottom: 10 },
});
