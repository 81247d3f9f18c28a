import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/overlays/BottomSheet';
import { BottomSheetScrollView } from '@/components/overlays/BottomSheetScrollView';
import { type Option, SegmentedControl } from '@/components/SegmentedControl';
import { useSetting, useStores } from '@/state/contexts';
import type { Settings } from '@/state/settingsStore';

import { RowHeightPreview } from './RowHeightPreview';

const ROW_HEIGHT_OPTIONS: readonly Option<Settings['rowHeight']>[] = [
  { value: 24, label: 'Compact' },
  { value: 32, label: 'Regular' },
  { value: 40, label: 'Large' },
];

export function getRowHeightLabel(rowHeight: Settings['rowHeight']): string | undefined {
  return ROW_HEIGHT_OPTIONS.find((option) => option.value === rowHeight)?.label;
}

export function RowHeightPicker(): ReactElement {
  const { settingsStore } = useStores();
  const rowHeight = useSetting('rowHeight');
  return (
    <BottomSheet title="Row height">
      <BottomSheetScrollView>
        <SegmentedControl
          label="Row height"
          options={ROW_HEIGHT_OPTIONS}
          value={rowHeight}
          onChange={(value) => settingsStore.updateSettings({ rowHeight: value })}
        />
        <RowHeightPreview rowHeight={rowHeight} />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
