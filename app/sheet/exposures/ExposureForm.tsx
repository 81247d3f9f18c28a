import type { ReactElement } from 'react';

import { RangePreview } from '@/app/sheet/RangePreview';
import { castIfValid } from '@/components/forms/castIfValid';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { FormBottomSheet } from '@/components/forms/FormBottomSheet';
import { SegmentedField } from '@/components/forms/SegmentedField';
import type { ChangeSet } from '@/domain/changeSet';
import { deleteExposure, getHoldTarget, saveHold } from '@/domain/edits/holds';
import { findCollisions } from '@/domain/edits/overwriteExposures';
import { getRunRange, getRunTarget, saveRun } from '@/domain/edits/runs';
import { containsRange, getFrameRange } from '@/domain/frameRange';
import type { Column } from '@/domain/records';
import { getColumnExposures, type Sheet } from '@/domain/sheet';
import { findTopExposure } from '@/domain/sheetQueries';
import { useSetting, useStores } from '@/state/contexts';

import {
  buildRunInput,
  createExposureFormSchema,
  type ExposureFormInput,
} from './exposureFormSchema';
import { getInitialExposureValues } from './exposureFormValues';
import { HoldFields } from './HoldFields';
import { RunChips } from './RunChips';
import { RunFields } from './RunFields';
import { useOverwriteConfirmation } from './useOverwriteConfirmation';

const MODE_OPTIONS = [
  { value: 'hold', label: 'Hold' },
  { value: 'run', label: 'Run' },
];

interface ExposureFormProps {
  sheet: Sheet;
  fps: number;
  column: Column;
  /** The tapped frame. If an exposure covers it, Hold edits that exposure. */
  frame: number;
}

export function ExposureForm({
  sheet: shownSheet,
  fps,
  column,
  frame,
}: ExposureFormProps): ReactElement {
  const { sheetStore, settingsStore } = useStores();
  const confirmOverwrite = useOverwriteConfirmation();
  const runStep = useSetting('runStep');
  const columnId = column.id;
  const exposures = getColumnExposures(shownSheet, columnId);
  const editedExposure = findTopExposure(exposures, frame);
  const sceneLengthFrames = shownSheet.scene.lengthFrames;
  const schema = createExposureFormSchema(fps, sceneLengthFrames);

  function saveExposures(input: ExposureFormInput): Promise<ChangeSet | null> {
    return sheetStore.runCommand(async (sheet, applyEdit) => {
      if (input.mode === 'hold') {
        const hold = { ...input, columnId, exposureId: editedExposure?.id };
        if (!(await confirmOverwrite(sheet, getHoldTarget(sheet, hold)))) return null;
        return applyEdit((_sheet, createId) => saveHold(sheet, hold, createId));
      }
      const run = buildRunInput(input, columnId);
      const target = getRunTarget(run);
      // A run that covers the tapped exposure is an edit of it, so only other exposures collide.
      const coversEdited =
        editedExposure && containsRange(target.range, getFrameRange(editedExposure));
      const hasCollision = findCollisions(sheet, target).some(
        ({ id }) => !coversEdited || id !== editedExposure.id,
      );
      if (hasCollision && !(await confirmOverwrite(sheet, target))) return null;
      if (run.step !== runStep) settingsStore.updateSettings({ runStep: run.step });
      return applyEdit((_sheet, createId) => saveRun(sheet, run, createId));
    });
  }

  function renderHold(input: ExposureFormInput | null): ReactElement {
    return (
      <>
        <HoldFields column={column} fps={fps} />
        <RangePreview
          frameRange={input?.mode === 'hold' ? getFrameRange(input) : null}
          fps={fps}
          sceneLengthFrames={sceneLengthFrames}
        />
        {editedExposure && (
          <DeleteButton
            label="Delete exposure"
            onDelete={() =>
              sheetStore.editSheet(
                (sheet) => deleteExposure(sheet, editedExposure),
                `Deleted exposure ${editedExposure.label}`,
              )
            }
          />
        )}
      </>
    );
  }

  function renderRun(input: ExposureFormInput | null): ReactElement {
    const run = input?.mode === 'run' ? buildRunInput(input, columnId) : null;
    return (
      <>
        <RunFields sceneLengthFrames={sceneLengthFrames} />
        <RangePreview
          frameRange={run && getRunRange(run)}
          fps={fps}
          sceneLengthFrames={sceneLengthFrames}
          graphic={<RunChips run={run} colour={column.colour} />}
        />
      </>
    );
  }

  return (
    <FormBottomSheet
      title={column.name}
      initialValues={getInitialExposureValues(exposures, frame, runStep)}
      schema={schema}
      onSubmit={saveExposures}
    >
      {({ values }) => {
        const input = castIfValid(schema, values);
        return (
          <>
            <SegmentedField name="mode" label="Mode" options={MODE_OPTIONS} />
            {values.mode === 'hold' ? renderHold(input) : renderRun(input)}
          </>
        );
      }}
    </FormBottomSheet>
  );
}
