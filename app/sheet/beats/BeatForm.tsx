import { useValue } from '@legendapp/state/react';
import { type ReactElement, useState } from 'react';
import { object } from 'yup';

import { RowCard } from '@/components/Card';
import { castIfValid } from '@/components/forms/castIfValid';
import { FormBottomSheet } from '@/components/forms/FormBottomSheet';
import { InlineTextField } from '@/components/forms/InlineTextField';
import { NumberField } from '@/components/forms/NumberField';
import { countBeats, needsBeatsPerBar } from '@/domain/beats';
import type { ChangeSet } from '@/domain/changeSet';
import { addBeatGroup, type BeatGroupInput } from '@/domain/edits/beatGroups';
import { type FrameRange, overlapsRange } from '@/domain/frameRange';
import { BEATS_PER_BAR_BOUNDS } from '@/domain/limits';
import {
  type BeatGroup,
  DEFAULT_BEAT_LABEL_PATTERN,
  DEFAULT_BEATS_PER_BAR,
} from '@/domain/records';
import {
  beatLabelPatternSchema,
  beatsPerBarSchema,
  bpmSchema,
  endFrameSchema,
  startFrameSchema,
} from '@/domain/schemas/fieldSchemas';
import { formatCount } from '@/domain/text';
import { useStores } from '@/state/contexts';

import { BeatGroupRow } from './BeatGroupRow';
import { BeatPreview } from './BeatPreview';
import { BpmField } from './BpmField';

const INITIAL_VALUES = {
  bpm: '120',
  startFrame: '1',
  endFrame: '',
  labelPattern: DEFAULT_BEAT_LABEL_PATTERN,
  beatsPerBar: String(DEFAULT_BEATS_PER_BAR),
};

export function BeatForm({ fps }: { fps: number }): ReactElement | null {
  const { sheet$, editSheet } = useStores().sheetStore;
  // The form deletes groups while it is open, so it follows the sheet.
  const sheet = useValue(sheet$.get);
  const [replaceChoices, setReplaceChoices] = useState<Record<string, boolean>>({});
  if (!sheet) return null;

  const { lengthFrames } = sheet.scene;
  const rangeSchema = object({
    startFrame: startFrameSchema,
    endFrame: endFrameSchema.default(lengthFrames),
  });
  const timingSchema = rangeSchema.shape({ bpm: bpmSchema });
  const schema = timingSchema.shape({
    labelPattern: beatLabelPatternSchema,
    beatsPerBar: beatsPerBarSchema,
  });

  function isGroupReplaced(group: BeatGroup, range: FrameRange | null): boolean {
    return replaceChoices[group.id] ?? (range !== null && overlapsRange(group, range));
  }

  function saveBeats(input: Omit<BeatGroupInput, 'replacedGroupIds'>): Promise<ChangeSet | null> {
    return editSheet(
      (currentSheet, createId) => {
        const replacedGroupIds = currentSheet.beatGroups
          .filter((group) => isGroupReplaced(group, input))
          .map(({ id }) => id);
        return addBeatGroup(currentSheet, { ...input, replacedGroupIds }, fps, createId);
      },
      `Added ${formatCount(countBeats(input, fps), 'beat')}`,
    );
  }

  return (
    <FormBottomSheet
      title="Beats"
      initialValues={INITIAL_VALUES}
      schema={schema}
      onSubmit={saveBeats}
    >
      {({ values, errors }) => (
        <>
          <BpmField />
          <RowCard>
            <NumberField name="startFrame" label="Start frame" />
            <NumberField name="endFrame" label="End frame" defaultValue={lengthFrames} />
            <InlineTextField name="labelPattern" label="Label pattern" hint="{n}, {bar}, {beat}" />
            {(needsBeatsPerBar(values.labelPattern) || errors.beatsPerBar !== undefined) && (
              <NumberField name="beatsPerBar" label="Beats per bar" bounds={BEATS_PER_BAR_BOUNDS} />
            )}
          </RowCard>
          <BeatPreview
            timing={castIfValid(timingSchema, values)}
            fps={fps}
            sceneLengthFrames={lengthFrames}
          />
          {sheet.beatGroups.length > 0 && (
            <RowCard>
              {sheet.beatGroups.map((group) => (
                <BeatGroupRow
                  key={group.id}
                  sheet={sheet}
                  group={group}
                  isReplaced={isGroupReplaced(group, castIfValid(rangeSchema, values))}
                  onChange={(isReplaced) =>
                    setReplaceChoices({ ...replaceChoices, [group.id]: isReplaced })
                  }
                />
              ))}
            </RowCard>
          )}
        </>
      )}
    </FormBottomSheet>
  );
}
