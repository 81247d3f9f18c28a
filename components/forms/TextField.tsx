import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { createStylesHook, useTheme } from '@/components/themeContext';
import { SIZES, SPACING } from '@/constants/tokens';

import { FieldError } from './FieldError';
import { FieldInput } from './FieldInput';
import { useFormField } from './useFormField';

interface TextFieldProps {
  name: string;
  label: string;
  /** Shown in the character count. Longer text gets the schema's error instead of being cut. */
  maxLength: number;
  placeholder: string;
  autoFocus?: boolean;
  isMultiline?: boolean;
}

/** A card with a label, a character count and a full-width input. */
export function TextField({
  maxLength,
  isMultiline = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { submitForm } = useFormikContext();
  const { value, error } = useFormField(inputProps.name);
  return (
    <Card style={[styles.card, error !== undefined && styles.invalidCard]}>
      <View style={styles.header}>
        <AppText variant="label">{inputProps.label}</AppText>
        <AppText
          variant="secondary"
          colour={value.length > maxLength ? colours.dangerText : undefined}
        >{`${value.length}/${maxLength}`}</AppText>
      </View>
      <FieldInput
        {...inputProps}
        variant="input"
        multiline={isMultiline}
        returnKeyType={isMultiline ? 'default' : 'done'}
        onSubmitEditing={isMultiline ? undefined : () => void submitForm()}
        style={[styles.input, isMultiline && styles.multilineInput]}
      />
      <FieldError message={error} style={styles.error} />
    </Card>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  card: { paddingBottom: SPACING.xs },
  invalidCard: { borderColor: colours.dangerText },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  input: { minHeight: SIZES.touchTarget },
  multilineInput: {
    minHeight: 60,
    maxHeight: 132,
    paddingTop: SPACING.sm,
    textAlignVertical: 'top',
  },
  error: { paddingBottom: 10 },
}));
