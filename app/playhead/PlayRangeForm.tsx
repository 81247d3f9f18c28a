import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';

import { RowCard } from '@/components/Card';
import { FormBottomSheet } from '@/components/forms/FormBottomSheet';
import { NumberField } from '@/components/forms/NumberField';
import { PillButton } from '@/components/PillButton';
import { SPACING } from '@/constants/tokens';
import { endFrameSchema, startFrameSchema } from '@/domain/schemas/fieldSchemas';
import type { Player } from '@/state/player';

export function PlayRangeForm({
  lengthFrames,
  player,
}: {
  lengthFrames: number;
  player: Player;
}): ReactElement {
  const { startFrame, endFrame } = player.options$.peek().range;
  const currentFrame = String(player.frame$.peek());
  const bounds = { min: 1, max: lengthFrames };
  const boundsMessage = `The scene runs from frame 1 to ${lengthFrames}.`;
  const schema = object({
    startFrame: startFrameSchema.min(1, boundsMessage).max(lengthFrames, boundsMessage),
    endFrame: endFrameSchema.min(1, boundsMessage).max(lengthFrames, boundsMessage),
  });
  return (
    <FormBottomSheet
      title="Play range"
      initialValues={{ startFrame: String(startFrame), endFrame: String(endFrame) }}
      schema={schema}
      onSubmit={(range) => player.updateOptions({ range })}
    >
      {({ setFieldValue, setValues }) => (
        <>
          <RowCard>
            <NumberField name="startFrame" label="Start frame" bounds={bounds} />
            <NumberField name="endFrame" label="End frame" bounds={bounds} />
          </RowCard>
          <View style={styles.shortcuts}>
            <PillButton
              label={`Start at ${currentFrame}`}
              variant="secondary"
              onPress={() => void setFieldValue('startFrame', currentFrame)}
            />
            <PillButton
              label={`End at ${currentFrame}`}
              variant="secondary"
              onPress={() => void setFieldValue('endFrame', currentFrame)}
            />
            <PillButton
              label="Whole scene"
              variant="secondary"
              onPress={() => void setValues({ startFrame: '1', endFrame: String(lengthFrames) })}
            />
          </View>
        </>
      )}
    </FormBottomSheet>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
