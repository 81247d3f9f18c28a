import { useField } from 'formik';

interface FormField<Value> {
  value: Value;
  /** Defined once the field has been visited or the form submitted. */
  error: string | undefined;
  /** `onValidated` runs once the form holds the new value. */
  setValue: (value: Value, onValidated?: () => void) => void;
  markVisited: () => void;
}

export function useFormField<Value = string>(name: string): FormField<Value> {
  const [{ value }, { touched, error, initialValue }, helpers] = useField<Value>(name);
  return {
    value,
    error: touched ? error : undefined,
    setValue: (nextValue, onValidated) => void helpers.setValue(nextValue).then(onValidated),
    // Leaving a field unchanged shows no error, which would shift the control being pressed.
    markVisited: () => {
      if (value !== initialValue) void helpers.setTouched(true);
    },
  };
}
