import type { ReactElement } from 'react';

import { createStylesHook } from '@/components/themeContext';
import { RADII, SIZES, SPACING } from '@/constants/tokens';

import { FieldInput } from './FieldInput';
import { FIELD_CONTROL_WIDTH, FieldRow } from './FieldRow';
import { useFormField } from './formValues';

interface InlineTextFieldProps {
  name: string;
  label: string;
  hint?: string;
  placeholder?: string;
}

/** A row with a short monospaced input, for labels and patterns. */
export function InlineTextField({
  name,
  label,
  hint,
  placeholder,
}: InlineTextFieldProps): ReactElement {
  const styles = useStyles();
  const { error } = useFormField(name);
  return (
    <FieldRow label={label} hint={hint} error={error}>
      <FieldInput
        name={name}
        label={label}
        placeholder={placeholder}
        variant="monoValue"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        selectTextOnFocus
        style={styles.input}
      />
    </FieldRow>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  input: {
    flexShrink: 1,
    width: FIELD_CONTROL_WIDTH,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colours.controlFill,
    textAlign: 'center',
  },
}));
