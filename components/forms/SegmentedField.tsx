import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { type Option, SegmentedControl } from '@/components/SegmentedControl';

import { useFormField } from './useFormField';

interface SegmentedFieldProps<Value> {
  name: string;
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  optionsPerRow?: number;
  style?: StyleProp<ViewStyle>;
}

/** A `SegmentedControl` bound to the formik field `name`. */
export function SegmentedField<Value extends string | number>({
  name,
  ...controlProps
}: SegmentedFieldProps<Value>): ReactElement {
  const { value, setValue } = useFormField<Value>(name);
  return <SegmentedControl {...controlProps} value={value} onChange={setValue} />;
}
