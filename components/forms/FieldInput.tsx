import type { ReactElement } from 'react';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { useFormField } from './useFormField';

/** An input bound to the formik field `name`. */
export function FieldInput({
  name,
  onBlur,
  ...inputProps
}: AppTextInputProps & { name: string }): ReactElement {
  const { value, setValue, markVisited } = useFormField(name);
  return (
    <AppTextInput
      value={value}
      onChangeText={setValue}
      onBlur={(event) => {
        markVisited();
        onBlur?.(event);
      }}
      {...inputProps}
    />
  );
}
