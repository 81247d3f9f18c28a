import { useFormikContext } from 'formik';
import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { RowCard } from '@/components/Card';
import { InlineTextField } from '@/components/forms/InlineTextField';
import { NumberField } from '@/components/forms/NumberField';
import { type Option, SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { BLANK_LABEL, type DrawingMark, getDrawingMark } from '@/domain/labels';
import type { Column } from '@/domain/records';

import type { ExposureFormValues } from './exposureFormValues';

const MARK_OPTIONS: readonly Option<DrawingMark>[] = [
  { value: 'inbetween', label: 'In-between' },
  { value: 'breakdown', label: 'Breakdown' },
  { value: 'key', label: 'Key' },
];

export function HoldFields({ column, fps }: { column: Column; fps: number }): ReactElement {
  const { values, setFieldValue } = useFormikContext<ExposureFormValues>();
  const label = values.label.trim();
  const labelBeforeBlankRef = useRef('');

  function setBlank(isBlank: boolean): void {
    if (isBlank) labelBeforeBlankRef.current = values.label;
    void setFieldValue('label', isBlank ? BLANK_LABEL : labelBeforeBlankRef.current);
  }

  return (
    <RowCard>
      <InlineTextField name="label" label="Drawing label" />
      <NumberField name="startFrame" label="Start frame" />
      <NumberField name="length" label="Length in frames" fps={fps} />
      <SegmentedControl
        label="Drawing type"
        options={MARK_OPTIONS}
        value={values.mark ?? getDrawingMark(column, label)}
        onChange={(mark) => void setFieldValue('mark', mark)}
        style={styles.marks}
      />
      <SwitchRow
        title="Blank"
        subtitle="Deliberately empty frames"
        value={label === BLANK_LABEL}
        onChange={setBlank}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({ marks: { flexWrap: 'wrap', marginVertical: 8 } });
