import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/tokens';

import { FieldError } from './FieldError';

/** The width of the stepper or text box on the right of a row. */
export const FIELD_CONTROL_WIDTH = 148;

interface FieldRowProps extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: string;
}

/** A row of a `RowCard`: a label, its control, and any error under both. */
export function FieldRow({ label, hint, error, children }: FieldRowProps): ReactElement {
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="label">{label}</AppText>
          {hint !== undefined && <AppText variant="secondary">{hint}</AppText>}
        </View>
        {children}
      </View>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: 7 },
  texts: { flex: 1, minWidth: 68 },
  error: { paddingBottom: 10 },
});
