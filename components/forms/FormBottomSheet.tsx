import { type FormikProps, FormikProvider, type FormikValues, useFormik } from 'formik';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { Keyboard } from 'react-native';

import { BottomSheet } from '@/components/overlays/BottomSheet';
import { BottomSheetScrollView } from '@/components/overlays/BottomSheetScrollView';
import { useConfirmation } from '@/components/overlays/ConfirmationDialog';
import { useCurrentOverlay } from '@/components/overlays/overlayContext';

interface FormBottomSheetProps<Values, Input> {
  title: string;
  /** The accessible name of the confirm button. */
  submitLabel?: string;
  /** Number fields hold the text that the user typed. */
  initialValues: Values;
  /** A yup schema that validates the values and casts them to the input of `onSubmit`. */
  schema: { validateSync: (values: unknown) => Input };
  /** Resolving with null, as a failed edit does, keeps the form open with its values. */
  onSubmit: (input: Input) => unknown;
  children: ReactNode | ((form: FormikProps<Values>) => ReactNode);
}

/** A formik form in a `BottomSheet`. It submits at most once at a time, and asks before discarding. */
export function FormBottomSheet<Values extends FormikValues, Input>({
  title,
  submitLabel = 'Save',
  initialValues,
  schema,
  onSubmit,
  children,
}: FormBottomSheetProps<Values, Input>): ReactElement {
  const { closeOverlay } = useCurrentOverlay();
  const requestConfirmation = useConfirmation();
  // A ref, because a second tap can arrive before formik's `isSubmitting` state has rendered.
  const isLockedRef = useRef(false);

  function closeForm(): void {
    Keyboard.dismiss();
    closeOverlay();
  }

  async function submitValues(values: Values): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    const result = await onSubmit(schema.validateSync(values));
    if (result === null) isLockedRef.current = false;
    else closeForm();
  }

  const form = useFormik({ initialValues, validationSchema: schema, onSubmit: submitValues });

  async function dismissForm(): Promise<void> {
    if (isLockedRef.current) return;
    const canClose =
      !form.dirty ||
      (await requestConfirmation({
        title: 'Discard changes?',
        message: 'What you entered isn’t saved yet.',
        cancelLabel: 'Keep editing',
        confirmLabel: 'Discard',
        isDestructive: true,
      }));
    if (canClose) closeForm();
  }

  return (
    <BottomSheet
      title={title}
      primaryAction={{ label: submitLabel, onPress: () => void form.submitForm() }}
      onDismiss={() => void dismissForm()}
    >
      <BottomSheetScrollView>
        <FormikProvider value={form}>
          {typeof children === 'function' ? children(form) : children}
        </FormikProvider>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
