import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { object } from 'yup';

import { RowCard } from '@/components/Card';
import { castIfValid } from '@/components/forms/castIfValid';
import { NumberField } from '@/components/forms/NumberField';
import { useStableCallback } from '@/components/hooks/useStableCallback';
import { SwitchRow } from '@/components/SwitchRow';
import type { ChangeSet } from '@/domain/changeSet';
import type { DiagnosticOptions } from '@/domain/diagnostics';
import { updateProject } from '@/domain/edits/projects';
import { LONG_HOLD_THRESHOLD_BOUNDS } from '@/domain/limits';
import type { Project } from '@/domain/records';
import { longHoldThresholdSchema } from '@/domain/schemas/fieldSchemas';
import { useStores } from '@/state/contexts';

const thresholdFormSchema = object({ longHoldThreshold: longHoldThresholdSchema });

/** The project's diagnostic options. Each is saved as soon as it is entered. */
export function DiagnosticOptionsCard({ project }: { project: Project }): ReactElement {
  const { libraryStore } = useStores();
  const savedValues = { longHoldThreshold: String(project.longHoldThreshold) };

  function saveOptions(options: Partial<DiagnosticOptions>): Promise<ChangeSet | null> {
    return libraryStore.editLibrary((library) => updateProject(library, project.id, options));
  }

  const form = useFormik({
    initialValues: savedValues,
    validationSchema: thresholdFormSchema,
    onSubmit: async (values, { resetForm }) => {
      const changeSet = await saveOptions(thresholdFormSchema.cast(values));
      if (!changeSet) resetForm({ values: savedValues });
    },
  });

  // Android's back button hides the keyboard, or leaves the screen, without blurring the input.
  const saveTypedThreshold = useStableCallback(() => {
    const options = castIfValid(thresholdFormSchema, form.values);
    if (options) void saveOptions(options);
  });
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => Keyboard.dismiss());
    return () => {
      subscription.remove();
      saveTypedThreshold();
    };
  }, [saveTypedThreshold]);

  return (
    <FormikProvider value={form}>
      <RowCard>
        <NumberField
          name="longHoldThreshold"
          label="Long-hold threshold"
          hint="Frames, for this project"
          bounds={LONG_HOLD_THRESHOLD_BOUNDS}
          onCommit={() => void form.submitForm()}
        />
        <SwitchRow
          title="Skip still columns"
          subtitle="One drawing only, like a background"
          value={project.skipStaticColumns}
          onChange={(skipStaticColumns) => void saveOptions({ skipStaticColumns })}
        />
      </RowCard>
    </FormikProvider>
  );
}
