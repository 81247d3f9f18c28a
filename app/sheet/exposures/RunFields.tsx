import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { REPEAT_OPTIONS } from '@/app/sheet/repeatOptions';
import { RowCard } from '@/components/Card';
import { FIELD_CONTROL_WIDTH, FieldRow } from '@/components/forms/FieldRow';
import { InlineTextField } from '@/components/forms/InlineTextField';
import { NumberField } from '@/components/forms/NumberField';
import { SegmentedField } from '@/components/forms/SegmentedField';
import { RUN_STEPS } from '@/domain/edits/runs';

import { DRAWING_COUNT_BOUNDS, FIRST_NUMBER_BOUNDS } from './exposureFormSchema';
import type { ExposureFormValues } from './exposureFormValues';

const STEP_OPTIONS = RUN_STEPS.map((step) => ({ value: step, label: `${step}s` }));

export function RunFields({ sceneLengthFrames }: { sceneLengthFrames: number }): ReactElement {
  const { values } = useFormikContext<ExposureFormValues>();
  return (
    <RowCard>
      <NumberField name="startFrame" label="Start frame" />
      <NumberField name="drawingCount" label="Drawings" bounds={DRAWING_COUNT_BOUNDS} />
      <NumberField name="firstNumber" label="First number" bounds={FIRST_NUMBER_BOUNDS} />
      <FieldRow label="Step">
        <SegmentedField name="step" label="Step" options={STEP_OPTIONS} style={styles.steps} />
      </FieldRow>
      <InlineTextField name="labelPrefix" label="Label prefix" placeholder="None" />
      <FieldRow label="Repeat">
        <SegmentedField
          name="repeatMode"
          label="Repeat"
          options={[{ value: 'off', label: 'Off' }, ...REPEAT_OPTIONS]}
          style={styles.repeatModes}
        />
      </FieldRow>
      {values.repeatMode !== 'off' && (
        <NumberField name="endFrame" label="Until frame" defaultValue={sceneLengthFrames} />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  steps: { width: FIELD_CONTROL_WIDTH },
  repeatModes: { flexGrow: 3, maxWidth: 260 },
});
