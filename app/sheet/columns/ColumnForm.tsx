import type { ReactElement } from 'react';
import { object } from 'yup';

import { FormBottomSheet } from '@/components/forms/FormBottomSheet';
import { TextField } from '@/components/forms/TextField';
import { TitledCard } from '@/components/forms/TitledCard';
import { SwatchPicker } from '@/components/SwatchPicker';
import { useTheme } from '@/components/themeContext';
import { TilePicker } from '@/components/TilePicker';
import { COLUMN_TYPE_APPEARANCES } from '@/constants/appearances';
import {
  findColourName,
  getDefaultColumnName,
  getNextColumnColour,
  getStoredColour,
} from '@/domain/columnDefaults';
import { addColumn, updateColumn } from '@/domain/edits/columns';
import { MAX_TEXT_LENGTHS } from '@/domain/limits';
import { type Column, COLUMN_TYPES } from '@/domain/records';
import { colourSchema, columnNameSchema, columnTypeSchema } from '@/domain/schemas/fieldSchemas';
import { useStores } from '@/state/contexts';

const TYPE_OPTIONS = COLUMN_TYPES.map((type) => ({
  value: type,
  ...COLUMN_TYPE_APPEARANCES[type],
}));

const columnFormSchema = object({
  type: columnTypeSchema,
  name: columnNameSchema.default('').when('type', {
    is: 'custom',
    then: (schema) => schema.required('A custom column needs a name.'),
  }),
  colour: colourSchema,
});

interface ColumnFormProps {
  columns: readonly Column[];
  /** The column to edit; omitted for a new one. */
  column?: Column;
}

export function ColumnForm({ columns, column }: ColumnFormProps): ReactElement {
  const { getColumnTone } = useTheme();
  const { sheetStore } = useStores();
  const otherColumns = columns.filter(({ id }) => id !== column?.id);
  return (
    <FormBottomSheet
      title={column ? 'Edit column' : 'New column'}
      initialValues={{
        type: column?.type ?? 'character',
        name: column?.name ?? '',
        colour: column?.colour ?? getNextColumnColour(columns),
      }}
      schema={columnFormSchema}
      onSubmit={(input) =>
        sheetStore.editSheet((sheet, createId) =>
          column ? updateColumn(sheet, column.id, input) : addColumn(sheet, input, createId),
        )
      }
    >
      {({ values, setFieldValue }) => (
        <>
          <TilePicker
            label="Type"
            options={TYPE_OPTIONS}
            value={values.type}
            selectedColour={getColumnTone(values.colour).solid}
            onChange={(type) => void setFieldValue('type', type)}
          />
          <TextField
            name="name"
            label="Name"
            maxLength={MAX_TEXT_LENGTHS.columnName}
            placeholder={
              values.type === 'custom'
                ? 'Name this column'
                : getDefaultColumnName(otherColumns, values.type)
            }
          />
          <TitledCard title="Colour">
            <SwatchPicker
              label="Colour"
              value={findColourName(values.colour)}
              onChange={(name) => void setFieldValue('colour', getStoredColour(name))}
            />
          </TitledCard>
        </>
      )}
    </FormBottomSheet>
  );
}
