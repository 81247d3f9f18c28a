import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { object, string } from 'yup';

import { AppText } from '@/components/AppText';
import { RowCard } from '@/components/Card';
import { castIfValid } from '@/components/forms/castIfValid';
import { FormBottomSheet } from '@/components/forms/FormBottomSheet';
import { NumberField } from '@/components/forms/NumberField';
import { SegmentedField } from '@/components/forms/SegmentedField';
import { TitledCard } from '@/components/forms/TitledCard';
import { Notice } from '@/components/Notice';
import type { ChangeSet } from '@/domain/changeSet';
import {
  countContainedExposures,
  getFrameCountLimit,
  insertFrames,
  removeFrames,
} from '@/domain/edits/sceneFrames';
import { getFrameRange } from '@/domain/frameRange';
import { createFrameCountSchema } from '@/domain/schemas/fieldSchemas';
import type { Sheet } from '@/domain/sheet';
import { formatCount, formatFrameRange, formatInteger } from '@/domain/text';
import { useStores } from '@/state/contexts';

const MODE_OPTIONS = [
  { value: 'insert', label: 'Insert frames' },
  { value: 'remove', label: 'Remove frames' },
];

interface FrameEdit {
  mode: 'insert' | 'remove';
  frameCount: number;
}

interface FrameEditFormProps {
  sheet: Sheet;
  fps: number;
  frame: number;
}

function FrameEditPreview({
  sheet,
  frame,
  mode,
  frameCount,
}: FrameEdit & Omit<FrameEditFormProps, 'fps'>): ReactElement {
  const { lengthFrames } = sheet.scene;
  const describeLength = (verb: string, newLength: number): string =>
    frame > lengthFrames
      ? 'The scene keeps its length'
      : `Scene ${verb} from ${formatInteger(lengthFrames)} to ${formatCount(newLength, 'frame')}`;

  if (mode === 'insert') {
    return (
      <TitledCard title={describeLength('grows', lengthFrames + frameCount)}>
        <AppText variant="secondary">{`Frame ${frame} is held ${formatCount(frameCount, 'frame')} longer in every column. Later drawings and markers move down. Generated beats keep their tempo.`}</AppText>
      </TitledCard>
    );
  }
  const range = getFrameRange({ startFrame: frame, length: frameCount });
  const deletedCount = countContainedExposures(sheet, range);
  return (
    <TitledCard title={describeLength('shrinks', Math.max(lengthFrames - frameCount, frame - 1))}>
      <AppText variant="secondary">{`${upperFirst(formatFrameRange(range))} will be cut from every column. Later drawings and markers move up. Generated beats keep their tempo.`}</AppText>
      {deletedCount > 0 && (
        <Notice
          isWarning
          message={`This deletes ${formatCount(deletedCount, 'drawing')} entirely.`}
        />
      )}
    </TitledCard>
  );
}

export function FrameEditForm({ sheet, fps, frame }: FrameEditFormProps): ReactElement {
  const { editSheet } = useStores().sheetStore;
  const schema = object({
    mode: string<FrameEdit['mode']>().defined(),
    frameCount: createFrameCountSchema('This change', fps).when('mode', ([mode], countSchema) =>
      countSchema.max(...getFrameCountLimit(sheet, frame, mode as FrameEdit['mode'])),
    ),
  });

  function saveEdit({ mode, frameCount }: FrameEdit): Promise<ChangeSet | null> {
    const [editFrames, verb] =
      mode === 'insert' ? [insertFrames, 'Inserted'] : [removeFrames, 'Removed'];
    return editSheet(
      (currentSheet) => editFrames(currentSheet, frame, frameCount),
      `${verb} ${formatCount(frameCount, 'frame')}`,
    );
  }

  return (
    <FormBottomSheet
      title={`Frame ${frame}`}
      initialValues={{ mode: 'insert', frameCount: '1' }}
      schema={schema}
      onSubmit={saveEdit}
    >
      {({ values }) => {
        const edit = castIfValid(schema, values);
        return (
          <>
            <SegmentedField name="mode" label="Insert or remove frames" options={MODE_OPTIONS} />
            <RowCard>
              <NumberField name="frameCount" label="Frames" fps={fps} />
            </RowCard>
            {edit ? (
              <FrameEditPreview {...edit} sheet={sheet} frame={frame} />
            ) : (
              <TitledCard title="No change yet" detail="Check the number of frames" />
            )}
          </>
        );
      }}
    </FormBottomSheet>
  );
}
