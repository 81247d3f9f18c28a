import type { ReactElement } from 'react';
import { object, string } from 'yup';

import { RangePreview } from '@/app/sheet/RangePreview';
import { REPEAT_OPTIONS } from '@/app/sheet/repeatOptions';
import { RowCard } from '@/components/Card';
import { castIfValid } from '@/components/forms/castIfValid';
import { FormBottomSheet } from '@/components/forms/FormBottomSheet';
import { NumberField } from '@/components/forms/NumberField';
import { SegmentedField } from '@/components/forms/SegmentedField';
import { REPEAT_MODES } from '@/domain/edits/repeatPattern';
import { createFitCommand, createRepeatCommand } from '@/domain/edits/selectionCommands';
import { countFrames, getFrameRange } from '@/domain/frameRange';
import {
  createExposureLengthSchema,
  endFrameSchema,
  startFrameSchema,
} from '@/domain/schemas/fieldSchemas';
import { listSelectedExposures, type Selection } from '@/domain/selection';
import type { Sheet } from '@/domain/sheet';
import type { SelectionTool } from '@/state/selectionTool';

interface SelectionFormProps {
  sheet: Sheet;
  fps: number;
  selection: Selection;
  tool: SelectionTool;
}

export function RepeatForm({
  sheet,
  fps,
  selection: { range },
  tool,
}: SelectionFormProps): ReactElement {
  const { lengthFrames } = sheet.scene;
  const schema = object({
    mode: string().oneOf(REPEAT_MODES).defined(),
    endFrame: endFrameSchema
      .default(lengthFrames)
      .moreThan(
        range.endFrame,
        `Choose a frame after ${range.endFrame}, where the selection ends.`,
      ),
  });
  return (
    <FormBottomSheet
      title="Repeat"
      initialValues={{ mode: 'loop', endFrame: '' }}
      schema={schema}
      onSubmit={(repeat) =>
        tool.applyCommand(createRepeatCommand(repeat), `Repeated until frame ${repeat.endFrame}`)
      }
    >
      {({ values }) => {
        const repeat = castIfValid(schema, values);
        return (
          <>
            <SegmentedField name="mode" label="Repeat" options={REPEAT_OPTIONS} />
            <RowCard>
              <NumberField name="endFrame" label="Until frame" defaultValue={lengthFrames} />
            </RowCard>
            <RangePreview
              frameRange={repeat && { ...range, endFrame: repeat.endFrame }}
              fps={fps}
              sceneLengthFrames={lengthFrames}
            />
          </>
        );
      }}
    </FormBottomSheet>
  );
}

export function FitForm({ sheet, fps, selection, tool }: SelectionFormProps): ReactElement {
  const drawingCount = listSelectedExposures(sheet, selection).length;
  const schema = object({
    startFrame: startFrameSchema,
    length: createExposureLengthSchema(fps).min(
      drawingCount,
      `Every drawing keeps 1 frame, so enter ${drawingCount} or more.`,
    ),
  });
  const currentLength = countFrames(selection.range);
  return (
    <FormBottomSheet
      title="Fit to"
      initialValues={{ startFrame: selection.range.startFrame, length: String(currentLength) }}
      schema={schema}
      onSubmit={({ length }) => tool.applyCommand(createFitCommand(length))}
    >
      {({ values }) => {
        const span = castIfValid(schema, values);
        return (
          <>
            <RowCard>
              <NumberField
                name="length"
                label="Length in frames"
                hint={`Now ${currentLength}`}
                fps={fps}
                autoFocus
              />
            </RowCard>
            <RangePreview
              frameRange={span && getFrameRange(span)}
              fps={fps}
              sceneLengthFrames={sheet.scene.lengthFrames}
            />
          </>
        );
      }}
    </FormBottomSheet>
  );
}
