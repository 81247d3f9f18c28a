import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';

import { Stepper } from '@/components/Stepper';
import { MAX_FONT_SCALE, SIZES } from '@/constants/tokens';
import type { Bounds } from '@/domain/schemas/baseSchemas';
import { FRAME_BOUNDS } from '@/domain/schemas/fieldSchemas';
import { parseFrameCount, parseInteger } from '@/domain/schemas/numberParsing';

import { FieldInput } from './FieldInput';
import { FIELD_CONTROL_WIDTH, FieldRow } from './FieldRow';
import { useFormField } from './useFormField';

const INPUT_WIDTH = FIELD_CONTROL_WIDTH - 2 * SIZES.touchTarget;
const KEYBOARD_WITH_PLUS = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

interface NumberFieldProps {
  name: string;
  label: string;
  hint?: string;
  /** Where the stepper stops. Typed values are checked by the form's schema. */
  bounds?: Bounds;
  /** The value of an empty field, shown as its placeholder. */
  defaultValue?: number;
  /** Set for a length that also accepts seconds+frames. */
  fps?: number;
  autoFocus?: boolean;
  /** Called after a step, and when the input loses focus. */
  onCommit?: () => void;
}

/** A row with an integer that can be typed or stepped. */
export function NumberField({
  name,
  label,
  hint,
  bounds = FRAME_BOUNDS,
  defaultValue,
  fps,
  autoFocus,
  onCommit,
}: NumberFieldProps): ReactElement {
  const { value, error, setValue } = useFormField(name);
  const fontScale = clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);

  function stepValue(step: number): void {
    const typedValue = fps ? parseFrameCount(value, fps) : parseInteger(value);
    const currentValue = Number.isNaN(typedValue) ? (defaultValue ?? 0) : typedValue;
    setValue(String(clamp(currentValue + step, bounds.min, bounds.max)), onCommit);
  }

  return (
    <FieldRow label={label} hint={hint} error={error}>
      <Stepper label={label} onStep={stepValue}>
        <FieldInput
          name={name}
          label={label}
          variant="monoValue"
          placeholder={defaultValue?.toString()}
          keyboardType={fps ? KEYBOARD_WITH_PLUS : 'number-pad'}
          autoCorrect={false}
          autoFocus={autoFocus}
          returnKeyType="done"
          selectTextOnFocus
          onBlur={onCommit}
          style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
        />
      </Stepper>
    </FieldRow>
  );
}

const styles = StyleSheet.create({ input: { minHeight: SIZES.touchTarget, textAlign: 'center' } });
