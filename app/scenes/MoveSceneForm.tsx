import type { ReactElement } from 'react';
import { object } from 'yup';

import { RowCard } from '@/components/Card';
import { FormBottomSheet } from '@/components/forms/FormBottomSheet';
import { NumberField } from '@/components/forms/NumberField';
import type { ChangeSet } from '@/domain/changeSet';
import { createIntegerSchema } from '@/domain/schemas/baseSchemas';

interface MoveSceneFormProps {
  sceneIndex: number;
  sceneCount: number;
  onMove: (offset: number) => Promise<ChangeSet | null>;
}

export function MoveSceneForm({
  sceneIndex,
  sceneCount,
  onMove,
}: MoveSceneFormProps): ReactElement {
  const bounds = { min: 1, max: sceneCount };
  const currentPosition = sceneIndex + 1;
  return (
    <FormBottomSheet
      title="Move scene"
      initialValues={{ position: String(currentPosition) }}
      schema={object({ position: createIntegerSchema('The position', bounds) })}
      onSubmit={({ position }) => onMove(position - currentPosition)}
    >
      <RowCard>
        <NumberField
          name="position"
          label="Position"
          hint={`Now ${currentPosition} of ${sceneCount}`}
          bounds={bounds}
        />
      </RowCard>
    </FormBottomSheet>
  );
}
