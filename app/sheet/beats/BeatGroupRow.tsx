import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SwitchRow } from '@/components/SwitchRow';
import { deleteBeatGroups, listGroupMarkers } from '@/domain/edits/beatGroups';
import type { BeatGroup } from '@/domain/records';
import type { Sheet } from '@/domain/sheet';
import { formatCount, formatFrameRange } from '@/domain/text';
import { useStores } from '@/state/contexts';

interface BeatGroupRowProps {
  sheet: Sheet;
  group: BeatGroup;
  isReplaced: boolean;
  onChange: (isReplaced: boolean) => void;
}

/** An existing group, which the new beats can replace, or which can be deleted at once. */
export function BeatGroupRow({
  sheet,
  group,
  isReplaced,
  onChange,
}: BeatGroupRowProps): ReactElement {
  const { editSheet } = useStores().sheetStore;
  const name = `the ${group.bpm} BPM beats`;
  const beatCount = listGroupMarkers(sheet, [group.id]).length;
  return (
    <View style={styles.row}>
      <View style={styles.switch}>
        <SwitchRow
          title={`Replace ${name}`}
          subtitle={`${upperFirst(formatFrameRange(group))} · ${formatCount(beatCount, 'beat')}`}
          value={isReplaced}
          onChange={onChange}
        />
      </View>
      <IconButton
        label={`Delete ${name}`}
        icon="trash"
        variant="danger"
        onPress={() =>
          void editSheet(
            (currentSheet) => deleteBeatGroups(currentSheet, [group.id]),
            `Deleted ${name}`,
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  switch: { flex: 1 },
});
