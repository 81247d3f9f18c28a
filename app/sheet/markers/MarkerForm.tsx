import type { ReactElement } from 'react';
import { object } from 'yup';

import { RowCard } from '@/components/Card';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { FormBottomSheet } from '@/components/forms/FormBottomSheet';
import { NumberField } from '@/components/forms/NumberField';
import { TextField } from '@/components/forms/TextField';
import { useTheme } from '@/components/themeContext';
import { TilePicker } from '@/components/TilePicker';
import { MARKER_APPEARANCES } from '@/constants/appearances';
import { addMarker, deleteMarker, updateMarker } from '@/domain/edits/markers';
import { MAX_TEXT_LENGTHS } from '@/domain/limits';
import { type Marker, MARKER_KINDS, type MarkerKind } from '@/domain/records';
import {
  createMarkerLengthSchema,
  frameSchema,
  markerKindSchema,
  markerTextSchema,
} from '@/domain/schemas/fieldSchemas';
import { useStores } from '@/state/contexts';

const PLACEHOLDERS: Record<MarkerKind, string> = {
  action: 'What happens',
  dialogue: 'What is said',
  sound: 'What is heard',
  camera: 'How the camera moves',
  beat: 'Which beat this is',
  note: 'Anything to remember',
};

interface MarkerFormProps {
  frame: number;
  fps: number;
  /** The marker to edit; omitted for a new one. */
  marker?: Marker;
}

export function MarkerForm({ frame, fps, marker }: MarkerFormProps): ReactElement {
  const { getPaletteTone } = useTheme();
  const { editSheet } = useStores().sheetStore;
  const kindOptions = MARKER_KINDS.map((kind) => {
    const { label, icon, colourName } = MARKER_APPEARANCES[kind];
    return { value: kind, label, icon, colour: getPaletteTone(colourName).solid };
  });
  return (
    <FormBottomSheet
      title={marker ? 'Edit marker' : 'New marker'}
      initialValues={{
        kind: marker?.kind ?? 'action',
        text: marker?.text ?? '',
        frame: String(frame),
        length: String(marker?.length ?? ''),
      }}
      schema={object({
        kind: markerKindSchema,
        text: markerTextSchema,
        frame: frameSchema,
        length: createMarkerLengthSchema(fps).default(1),
      })}
      onSubmit={(input) =>
        editSheet((sheet, createId) =>
          marker ? updateMarker(sheet, marker.id, input) : addMarker(sheet, input, createId),
        )
      }
    >
      {({ values, setFieldValue }) => (
        <>
          <TilePicker
            label="Kind"
            options={kindOptions}
            value={values.kind}
            onChange={(kind) => void setFieldValue('kind', kind)}
          />
          <TextField
            name="text"
            label="Text"
            maxLength={MAX_TEXT_LENGTHS.markerText}
            placeholder={PLACEHOLDERS[values.kind]}
            isMultiline
            autoFocus={!marker}
          />
          <RowCard>
            <NumberField name="frame" label="Frame" />
            <NumberField name="length" label="Length in frames" defaultValue={1} fps={fps} />
          </RowCard>
          {marker && (
            <DeleteButton
              label="Delete marker"
              onDelete={() =>
                editSheet((sheet) => deleteMarker(sheet, marker.id), 'Deleted marker')
              }
            />
          )}
        </>
      )}
    </FormBottomSheet>
  );
}
