import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { fitFontSize, LABEL_METRICS } from '@/components/grid/fitFontSize';
import { createStylesHook } from '@/components/themeContext';
import { RADII, SIZES, SPACING, TYPOGRAPHY } from '@/constants/tokens';

import { FieldInput } from './FieldInput';
import { FIELD_CONTROL_WIDTH, FieldRow } from './FieldRow';
import { useFormField } from './useFormField';

const TEXT_WIDTH = FIELD_CONTROL_WIDTH - 2 * SPACING.sm;
const TEXT_METRICS = { ...LABEL_METRICS, maxFontSize: TYPOGRAPHY.monoValue.fontSize };

interface InlineTextFieldProps {
  name: string;
  label: string;
  hint?: string;
  placeholder?: string;
}

/** A row with a short monospaced input, for labels and patterns. Long text shrinks to fit. */
export function InlineTextField({
  name,
  label,
  hint,
  placeholder,
}: InlineTextFieldProps): ReactElement {
  const styles = useStyles();
  const { value, error } = useFormField(name);
  const fontSize = fitFontSize(value, TEXT_WIDTH / useWindowDimensions().fontScale, TEXT_METRICS);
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
        style={[styles.input, { fontSize }]}
      />
    </FieldRow>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  input: {
    width: FIELD_CONTROL_WIDTH,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colours.controlFill,
    textAlign: 'center',
  },
}));
