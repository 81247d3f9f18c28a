import type { ReactElement } from 'react';
import { object } from 'yup';

import { RowCard } from '@/components/Card';
import { FormBottomSheet } from '@/components/forms/FormBottomSheet';
import { NumberField } from '@/components/forms/NumberField';
import { createIntegerSchema } from '@/domain/schemas/baseSchemas';
import { formatInteger } from '@/domain/text';

interface GoToFrameFormProps {
  currentFrame: number;
  lastFrame: number;
  onSelect: (frame: number) => void;
}

export function GoToFrameForm({
  currentFrame,
  lastFrame,
  onSelect,
}: GoToFrameFormProps): ReactElement {
  const bounds = { min: 1, max: lastFrame };
  return (
    <FormBottomSheet
      title="Go to frame"
      submitLabel="Go"
      initialValues={{ frame: String(currentFrame) }}
      schema={object({ frame: createIntegerSchema('The frame', bounds) })}
      onSubmit={({ frame }) => onSelect(frame)}
    >
      <RowCard>
        <NumberField
          name="frame"
          label="Frame"
          hint={`1 to ${formatInteger(lastFrame)}`}
          bounds={bounds}
          autoFocus
        />
      </RowCard>
    </FormBottomSheet>
  );
}
